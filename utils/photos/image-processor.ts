export interface Size {
  width: number;
  height: number;
}

export interface Photo extends Size {
  uri: string;
}

export interface CropRectangle extends Size {
  originX: number;
  originY: number;
}

/** Applied in the order of its members. */
export interface PhotoTransform {
  crop?: CropRectangle;
  resize?: Size;
  /** Clockwise. */
  rotationDegrees?: number;
  /** 0 to 1. */
  jpegQuality: number;
}

export interface ImageProcessor {
  /**
   * Writes a new temporary JPEG with no metadata, so with no location. `getTransform` receives the photo's size
   * after its EXIF orientation is applied.
   */
  transformPhoto: (uri: string, getTransform: (size: Size) => PhotoTransform) => Promise<Photo>;
  /** Returns the photo in a form that FormData accepts. */
  openPhoto: (uri: string) => Promise<Blob>;
  deletePhoto: (uri: string) => void;
  /** Deletes every temporary photo, including those left by a run that was killed. */
  deleteAllPhotos: () => void;
}
