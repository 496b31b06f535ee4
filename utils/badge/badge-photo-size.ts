/** The phone scales a badge photo down to this before reading it. The server reads no more detail than this. */
export const BADGE_PHOTO_MAX_SIDE_PX = 1600;

/** From 0 to 1. */
export const BADGE_PHOTO_JPEG_QUALITY = 0.7;
