export interface Point {
  x: number;
  y: number;
}

/** One line of recognised text, from either OCR engine. */
export interface TextLine {
  text: string;
  /** Image pixels, clockwise from the text's top left corner. Null when the engine gave no box. */
  corners: readonly [Point, Point, Point, Point] | null;
}
