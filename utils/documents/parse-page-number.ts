/** Returns null unless `text` is a whole number from 1 to `pageCount`. */
export function parsePageNumber(text: string, pageCount: number): number | null {
  const page = /^\d+$/.test(text.trim()) ? Number(text) : 0;
  return page >= 1 && page <= pageCount ? page : null;
}
