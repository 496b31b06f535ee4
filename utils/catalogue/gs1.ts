/** The elements of a GS1 barcode that identify a boiler. */
export interface Gs1Elements {
  /** Application identifier 01. */
  gtin: string | null;
  /** Application identifier 21. */
  serial: string | null;
  /** Application identifier 240: the maker's own product number. */
  productNumber: string | null;
}

/** `(01)05012345678900(21)AB123` */
const BRACKETED_ELEMENT = /\((\d{2,4})\)([^(]*)/g;
/** `https://example.com/01/05012345678900/21/AB123?240=7733600373` */
const DIGITAL_LINK_ELEMENT = /[/?&](\d{2,4})[/=]([^/?&#]*)/g;
const DIGITAL_LINK_START = /\/01\/\d{8,14}(?!\d)/;
/** In a scanned element string, a GTIN, date and weight have a fixed length; other values end at a group separator. */
const SCANNED_ELEMENT = /\x1d?(?:(01)(\d{14})|(1[1-7]|3[1-6]\d\d)(\d{6})|(10|2[12]|24[01]|25[01]|422|9\d)([^\x1d]+))/gy;
/** Some scanners put the symbology in front: `]C1`, `]d2`, `]Q3`. */
const SYMBOLOGY_IDENTIFIER = /^\][A-Za-z]\d/;

function matchElements(payload: string): RegExpMatchArray[] {
  const text = payload.replace(SYMBOLOGY_IDENTIFIER, '');
  if (text.startsWith('(')) return Array.from(text.matchAll(BRACKETED_ELEMENT));

  const linkIndex = text.search(DIGITAL_LINK_START);
  if (linkIndex !== -1) return Array.from(text.slice(linkIndex).matchAll(DIGITAL_LINK_ELEMENT));

  // A plain serial number can start like an element, so the text must start with a GTIN and parse to its end.
  const matches = /^\x1d?01/.test(text) ? Array.from(text.matchAll(SCANNED_ELEMENT)) : [];
  return matches.map(([element]) => element).join('') === text ? matches : [];
}

/** Reads an element string or a Digital Link. Returns null for any other payload. */
export function parseGs1Elements(payload: string): Gs1Elements | null {
  const valueByIdentifier = new Map(
    matchElements(payload.trim()).map((match) => {
      const [identifier, value] = match.slice(1).filter(Boolean);
      return [identifier, value?.trim()];
    }),
  );
  if (!valueByIdentifier.has('01') && !valueByIdentifier.has('21')) return null;
  return {
    gtin: valueByIdentifier.get('01') || null,
    serial: valueByIdentifier.get('21') || null,
    productNumber: valueByIdentifier.get('240') || null,
  };
}
