/** Worcester's current badges name the range by a type code: `GR4700iW 30 C` is a Greenstar 4000 30kW Combi. */
const RANGE_BY_WORCESTER_CODE: Record<string, string> = {
  GC2000W: '2000',
  GR2300W: 'Greenstar 2000',
  GR4700W: 'Greenstar 4000',
  GR8300W: 'Greenstar 8000 Life',
  GR8700W: 'Greenstar 8000 Style',
  GR8700F: 'Greenstar 8000 F',
  GR8701W: 'Greenstar 8000+',
};
const TYPE_BY_WORCESTER_LETTER: Record<string, string> = { C: 'Combi', S: 'System', R: 'Regular' };

/** Series, mounting, then the size in kW, the type letter and B for a black case. */
const WORCESTER_TYPE_CODE = /(G[RC] ?\d{4}) ?[I1L] ?([WF])(?: ?(\d\d) ?([CSR])(B?)(?=NG|LPG|[^A-Z]|$))?/;

/** `VUW GB 246/5-5 A R4`, `VU 186/6-5 OVZ`, `VUW 20/26CS/1-5` */
export const VAILLANT_TYPE_CODE = /VU[WI]? ?(?:GB ?)?(?:\d{2,3}6|[\d/]{2,5} ?CS) ?\/ ?\d-\d(?: ?(?:OVZ?|A|R\d))*/i;

/** Vaillant and Glow-worm end a name with its gas and country: `(H-GB)` or `(N-GB)`, and `(P-GB)` for propane. */
const GAS_SUFFIX = /([HNP])-GB(?:\)? ?R\d)?/g;

/** Rewrites the codes in a model name, upper-cased, as the words that are printed on the boiler's case. */
export function expandTypeCodes(name: string): string {
  const text = name.toUpperCase().replace(GAS_SUFFIX, (_suffix, gas: string) => (gas === 'P' ? ' LPG ' : ' NG '));
  const match = WORCESTER_TYPE_CODE.exec(text);
  if (!match) return text;

  const [code, series = '', mounting = '', sizeKw = '', typeLetter = '', blackLetter] = match;
  const rangeName = RANGE_BY_WORCESTER_CODE[series.replace(' ', '') + mounting];
  if (!rangeName) return text;
  const hasRangeName = /\d000/.test(text.replace(code, ' '));
  const words = [hasRangeName ? '' : rangeName, sizeKw, TYPE_BY_WORCESTER_LETTER[typeLetter], blackLetter && 'black'];
  return text.replace(code, ` ${words.join(' ')} `);
}
