import { compact, escapeRegExp, orderBy } from 'es-toolkit';
import { OWNER_BY_MANUFACTURER, COMMON_MANUFACTURERS, normalizeManufacturer } from '@/utils/catalogue/manufacturers';
import { buildTolerantPattern } from '@/utils/ocr/ocr-text';
import { findValueCells, type BadgeCell } from './badge-cells';
import { findRangeManufacturer } from './boiler-ranges';

/** Makes that are printed in several ways, or whose name is also an ordinary word ("mains", "main burner"). */
const NAME_PATTERN_OVERRIDES: Record<string, string> = {
  'Worcester Bosch': `${buildTolerantPattern('worcester')}(?:[ ,]*bosch)?(?: ?group)?|b[o0]sch(?: ?group)?`,
  Main: '^ma[il1]n(?=$| ?(?:heating|(?:gas )?boiler|combi|eco|system|\\d))',
};

const NAME_PATTERNS = COMMON_MANUFACTURERS.map((manufacturer) => ({
  manufacturer,
  pattern: new RegExp(
    `(?<![a-z])(?:${NAME_PATTERN_OVERRIDES[manufacturer] ?? buildTolerantPattern(manufacturer)})`,
    'i',
  ),
}));

const COMPANY_NAME =
  /^([a-z][a-z &-]{1,29}?) ?(?:(?:heating|boilers|group|\(?uk\)?) ?){0,3}(?:ltd|limited|gmbh|plc|s\.p\.a)/i;

export function readManufacturer(cells: BadgeCell[]): string | null {
  const values = orderBy(cells, ['height'], ['desc']).map((cell) => cell.value);
  const printedNames = values.flatMap((value) =>
    NAME_PATTERNS.filter(({ pattern }) => pattern.test(value)).map(({ manufacturer }) => manufacturer),
  );
  const candidates = compact([...printedNames, readUncommonManufacturer(cells), ...values.map(findRangeManufacturer)]);
  const [likeliestName = null] = candidates;
  return candidates.find((name) => OWNER_BY_MANUFACTURER.get(name) === likeliestName) ?? likeliestName;
}

/** Takes a known make that is printed on its own, a company's name that is also printed so, or a labelled name. */
function readUncommonManufacturer(cells: BadgeCell[]): string | null {
  // normalizeManufacturer restores the capitals only of a make that it knows.
  const knownNames = cells
    .map(({ value }) => value.toLowerCase())
    .filter((name) => normalizeManufacturer(name) !== name);
  const logoTexts = compact(cells.map((cell) => COMPANY_NAME.exec(cell.value)?.[1])).filter((companyName) =>
    cells.some((cell) => cell.value.toLowerCase() === companyName.toLowerCase()),
  );
  const labelledNames = findValueCells(cells, 'manufacturer').map(
    ({ value }) => COMPANY_NAME.exec(value)?.[1] ?? /^[A-Z][A-Za-z-]{2,19}$/.exec(value)?.[0],
  );
  const [name] = compact([...knownNames, ...logoTexts, ...labelledNames]);
  return name === undefined ? null : normalizeManufacturer(name);
}

/** Returns `text` without the name of `manufacturer` at its start or end. */
export function removeManufacturer(text: string, manufacturer: string): string {
  const commonName = NAME_PATTERNS.find((entry) => entry.manufacturer === manufacturer)?.pattern.exec(text)?.[0];
  const name = escapeRegExp(commonName ?? manufacturer);
  return text.replace(new RegExp(`^\\W*${name}[ .,:-]*| ${name}$`, 'i'), '');
}
