import type { Size } from './image-processor';

/** Scales `size` down, never up, so that its longer side is at most `maxSidePx`. */
export function fitSize({ width, height }: Size, maxSidePx: number): Size {
  const scale = Math.min(1, maxSidePx / Math.max(width, height));
  return { width: Math.round(width * scale), height: Math.round(height * scale) };
}
