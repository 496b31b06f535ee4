export interface FileExporter {
  /** Writes a JSON file and opens the share sheet with it. */
  shareJson: (fileName: string, json: string) => Promise<void>;
}
