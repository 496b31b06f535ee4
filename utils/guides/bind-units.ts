const NO_BREAK_SPACE = '\u00a0';

/** Keeps each figure on the same line as its unit. */
export function bindUnits(text: string): string {
  return text.replace(/(\d) (%|Ω|V AC|m?bar|ppm|m³|ft³|MJ|minute)/g, `$1${NO_BREAK_SPACE}$2`);
}
