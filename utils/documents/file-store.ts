export interface DownloadOptions {
  signal: AbortSignal;
  onProgress: (receivedBytes: number) => void;
}

/**
 * The app's permanent files. Paths are relative to its documents directory, whose absolute path changes when iOS
 * updates the app. A call that writes a file creates its directory and replaces any file at that path.
 */
export interface FileStore {
  getFreeBytes: () => number;
  getUri: (localPath: string) => string;
  /** Returns the files' local paths; none for a missing directory. */
  listFiles: (directoryName: string) => string[];
  readFirstBytes: (localPath: string, byteCount: number) => Uint8Array;
  /** Resolves to the file's SHA-256, in hexadecimal. */
  hashFile: (localPath: string) => Promise<string>;
  /** Rejects on an abort, a network or write error, or a status outside 2xx, and may leave a partial file. */
  downloadFile: (url: string, localPath: string, options: DownloadOptions) => Promise<void>;
  /** Moves in a temporary file from outside the store. */
  importFile: (sourceUri: string, localPath: string) => Promise<void>;
  moveFile: (sourcePath: string, targetPath: string) => Promise<void>;
  /** Does nothing for a missing file. */
  deleteFile: (localPath: string) => void;
}
