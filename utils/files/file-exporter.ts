/**
 * Each share call opens the share sheet with a file named `fileName`, which comes from createFileName. It resolves
 * when the sheet closes: neither platform reports whether the file was sent.
 */
export interface FileExporter {
  shareJson: (json: string, fileName: string) => Promise<void>;
  /** Prints `html` on A4 pages. */
  shareHtmlAsPdf: (html: string, fileName: string) => Promise<void>;
  /** Shares a copy of the PDF at `uri`. */
  sharePdf: (uri: string, fileName: string) => Promise<void>;
  deleteExportedFiles: () => void;
}

/** Android takes a PDF's margins from its HTML's `@page` rule, and iOS from the print options. Both use this. */
export const PAGE_MARGIN_PT = 40;
