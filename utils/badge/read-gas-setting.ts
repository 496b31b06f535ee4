import { compact, takeWhile } from 'es-toolkit';
import type { GasType } from '@/utils/catalogue/boiler-model';
import { matchGcNumberFormat } from '@/utils/catalogue/gc-number';
import { getSoleValue } from '@/utils/get-sole-value';
import { arrangeRows } from '@/utils/ocr/arrange-rows';
import { findColumnNeighbor, splitIntoCells, type BadgeCell } from './badge-cells';

/** The first group matches natural gas. */
const GAS_NAME =
  /(G ?2[0O]|(?<![a-z])N\.? ?G(?![a-z])|natura|nat\.? ?gas|methane)|G ?3[01Il]|L[. ]{0,2}P[. ]{0,2}[G6]|propan/gi;
/** The test gases of EN 437. Unlike "LPG", they seldom appear in notes about conversion kits. */
const TEST_GAS_CODE = /G ?(?:20|3[01])/;
const CONVERSION_NOTE = /conver|\bkit\b/i;

/** Returns each gas that `text` names, in order. */
export function findGasTypes(text: string): GasType[] {
  return Array.from(text.matchAll(GAS_NAME), (match) => (match[1] === undefined ? 'LPG' : 'natural gas'));
}

/** Returns the gas that the boiler is set for, or null when the badge does not show it. */
export function readGasSetting(cells: BadgeCell[]): GasType | null {
  const statedGasTypes = compact(
    cells.filter((cell) => cell.labelKind === 'gasSetting').map((cell) => readStatement(cells, cell)),
  );
  if (statedGasTypes.length > 0) return getSoleValue(statedGasTypes);
  const supplyCells = cells.filter((cell) => TEST_GAS_CODE.test(cell.value) && !isAboutGcNumber(cell));
  return findSoleGasType(supplyCells) ?? findSoleGasType(cells.filter((cell) => !CONVERSION_NOTE.test(cell.value)));
}

/** readGasSetting for the `rawText` of a reading. */
export function parseGasSetting(rawText: string): GasType | null {
  const lines = rawText.split('\n').map((text) => ({ text, corners: null }));
  return readGasSetting(splitIntoCells(arrangeRows(lines)));
}

export function findSoleGasType(cells: BadgeCell[]): GasType | null {
  return getSoleValue(cells.flatMap((cell) => findGasTypes(cell.value)));
}

export function hasGcNumberFormat(cell: BadgeCell): boolean {
  return matchGcNumberFormat(cell.value).length > 0;
}

function isAboutGcNumber(cell: BadgeCell): boolean {
  return cell.labelKind === 'gcNumber' || hasGcNumberFormat(cell);
}

/** A row that names both gases is a table heading or a pair of tick boxes, and gives null. */
function readStatement(cells: BadgeCell[], labelCell: BadgeCell): GasType | null {
  const isValue = (cell: BadgeCell): boolean =>
    cell === labelCell || (cell.labelKind === null && !isAboutGcNumber(cell));
  const [gasTypes = []] = compact([labelCell, findColumnNeighbor(cells, labelCell, 'below')])
    .map((first) =>
      takeWhile(cells.slice(cells.indexOf(first)), (cell) => cell.rowIndex === first.rowIndex && isValue(cell)),
    )
    .map((valueCells) => valueCells.flatMap(({ value }) => [...findGasTypes(value), ...findGasTypesByPressure(value)]))
    .filter((rowGasTypes) => rowGasTypes.length > 0);
  return getSoleValue(gasTypes);
}

function findGasTypesByPressure(text: string): GasType[] {
  return Array.from(text.matchAll(/(20|37) ?mb/gi), (match) => (match[1] === '37' ? 'LPG' : 'natural gas'));
}
