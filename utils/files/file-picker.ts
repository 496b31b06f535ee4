/** The app's own temporary copy of a file that the user chose. */
export interface PickedFile {
  uri: string;
  name: string;
  sizeBytes: number;
  readText: () => Promise<string>;
  /** Deletes the copy if it is still there; never the user's original. */
  deleteCopy: () => void;
}

/** Each call resolves to null when the user cancels. */
export interface FilePicker {
  /** Resolves to the URI of a temporary copy of the photo. */
  pickPhoto: () => Promise<string | null>;
  pickFile: (mimeType: string) => Promise<PickedFile | null>;
}
