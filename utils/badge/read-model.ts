import { clamp, maxBy, medianBy } from 'es-toolkit';
import { repairDigits } from '@/utils/ocr/ocr-text';
import { findColumnNeighbor, findRowNeighbor, findValueCells, type BadgeCell } from './badge-cells';
import { findRangeManufacturer } from './boiler-ranges';
import { hasOnlyModelWords } from './manufacturer-conventions';
import { removeManufacturer } from './read-manufacturer';

const MAX_NAME_LENGTH = 60;
const SCORES = { rangeName: 3, label: 2.5, modelWords: 2, besideLogo: 1.5, size: 1.5, largePrint: 1.25 };
const MIN_SCORE = 2.5;
/** Print that exceeds the median height by this share gets the full score for large print. */
const LARGE_PRINT_EXCESS = 0.3;

const NOT_A_NAME_PATTERNS = [
  // Ratings
  /\d ?(?:m?bar|Hz|MPa|l\/min|kg|°)|\d[.,]\d+ ?kW|2[234]0 ?V|^IP ?[X\d]|^[QP] ?(?:n|m[ai])|PM[SW]|NOx|G ?(?:20|31)\b/i,
  /input|output|pressure|supply|temp\b|temperat|categor|class\b|weight|rating|protection/i,
  // Flue types, gas categories and countries of destination
  /[BC]\d[23]x?\W{0,2}[BC]\d[23]|I ?2H|^GB\b/i,
  // Long numbers and dates
  /^[^a-z]{5,}$|\d{6}|\d{3} \d{3} \d|\d\d[./-]\d{2,3}[./-]\d\d/i,
  // Addresses and notices
  /ltd|limited|gmbh|road|street|made ?in|www|must|instruction|install|warning|this|data ?(?:badge|plate)/i,
  // A description of any boiler
  /^(?:\W|gas|fired|wall|hung|mounted|high|efficiency|condensing|combination|combi|boilers?|room|sealed|central|heating|group)+$/i,
];

/** Badges often print the model without a label, so each cell is scored on all the signs of being the name. */
export function readModel(cells: BadgeCell[], manufacturer: string | null): string | null {
  const getName = ({ value }: BadgeCell): string =>
    (manufacturer === null ? value : removeManufacturer(value, manufacturer)).replace(/ ?(?:[;|]|, |[,.:/-]$).*/, '');
  const labelledCell = findValueCells(cells, 'model').find((cell) => isPlausibleName(getName(cell)));
  const logoCell = cells.find((cell) => cell.labelKind === null && getName(cell) === '');
  const medianHeight = medianBy(cells, (cell) => cell.height);

  function scoreCell(cell: BadgeCell): number {
    const name = getName(cell);
    const isBesideLogo = logoCell !== undefined && Math.abs(cell.rowIndex - logoCell.rowIndex) <= 1;
    const followsManufacturer = !cell.value.startsWith(name);
    return (
      SCORES.rangeName * Number(findRangeManufacturer(name) !== null) +
      SCORES.label * Number(cell === labelledCell) +
      SCORES.modelWords * Number(hasOnlyModelWords(name, manufacturer)) +
      SCORES.besideLogo * Number(isBesideLogo || followsManufacturer) +
      SCORES.size * Number(/\d/.test(name)) +
      SCORES.largePrint * clamp((cell.height / medianHeight - 1) / LARGE_PRINT_EXCESS, 0, 1)
    );
  }

  const candidateCells = cells.filter(
    (cell) => (cell.labelKind === null || cell.labelKind === 'model') && isPlausibleName(getName(cell)),
  );
  const nameCell = maxBy(candidateCells, scoreCell);
  if (!nameCell || !(scoreCell(nameCell) >= MIN_SCORE)) return null;
  const sizeCell = /\d/.test(getName(nameCell)) ? undefined : findContinuation(cells, nameCell);
  return repairName(sizeCell ? `${getName(nameCell)} ${sizeCell.value}` : getName(nameCell));
}

/** Repairs a zero inside a word, and a letter inside a size. OF and OV stand for open flue and open vent. */
function repairName(name: string): string {
  return name
    .replace(/(?<=[a-z])0(?=[a-z])/g, 'o')
    .replace(/(?<![\d.O])0(?=[a-z])|(?<=[a-z]{2})0\b/gi, 'O')
    .replace(/(?<=\d)(?:O+(?![FV])|[Il](?= ?kW))/gi, repairDigits);
}

function isPlausibleName(text: string): boolean {
  return (
    text.length >= 3 && text.length <= MAX_NAME_LENGTH && !NOT_A_NAME_PATTERNS.some((pattern) => pattern.test(text))
  );
}

/** Finds the size of a model whose range name is printed on its own. */
function findContinuation(cells: BadgeCell[], nameCell: BadgeCell): BadgeCell | undefined {
  return [findRowNeighbor(cells, nameCell, 'right'), findColumnNeighbor(cells, nameCell, 'below')].find(
    (cell) =>
      cell?.labelKind === null && /\d/.test(cell.value) && (cell.value.length < 3 || isPlausibleName(cell.value)),
  );
}
