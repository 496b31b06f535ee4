import { uniq } from 'es-toolkit';
import type { GasType } from '@/utils/catalogue/boiler-model';
import { arrangeRows } from './arrange-rows';
import { findValueCells, splitIntoCells, type BadgeCell } from './badge-cells';

const GAS_NAME = /(G ?2[0O]|(?<![a-z])N\.? ?G(?![a-z])|natural|nat\.? ?gas|methane)|G ?3[01Il]|L\.?P\.?G|propane/gi;
/** The test gases of EN 437. Unlike "LPG", they do not appear in notes about conversion kits. */
const TEST_GAS_CODE = /G ?(?:20|3[01])/;

/** Returns each gas that `text` names, in order. */
export function findGasTypes(text: string): GasType[] {
  return Array.from(text.matchAll(GAS_NAME), (match) => (match[1] === undefined ? 'LPG' : 'natural gas'));
}

/** Returns the gas that `text` names, or null when it names none or both. */
export function findSoleGasType(text: string): GasType | null {
  const [gasType, otherGasType] = uniq(findGasTypes(text));
  return gasType && !otherGasType ? gasType : null;
}

/** Returns the gas that the boiler is set for, or null when the badge does not show it. */
export function readGasSetting(cells: BadgeCell[]): GasType | null {
  const conversionCells = cells.filter((cell) => /^converted/i.test(cell.text) && !isAfterModalVerb(cells, cell));
  const statementCells = findValueCells(cells, 'gasSetting').filter((cell) => !isAfterModalVerb(cells, cell));
  const statedGasType = [...conversionCells, ...statementCells]
    .filter((cell) => !/\d{2}\D?\d{3}\D?\d{2}/.test(cell.value))
    .map((cell) => findSoleGasType(cell.value))
    .find((gasType) => gasType !== null);
  const values = cells.map((cell) => cell.value);
  return (
    statedGasType ??
    findSoleGasType(values.filter((value) => TEST_GAS_CODE.test(value)).join('\n')) ??
    findSoleGasType(values.join('\n'))
  );
}

/** readGasSetting for the `rawText` of a reading. */
export function parseGasSetting(rawText: string): GasType | null {
  const lines = rawText.split(/\n| {2}/).map((text) => ({ text, corners: null }));
  return readGasSetting(splitIntoCells(arrangeRows(lines)));
}

/** "Can be converted to LPG" says nothing about the present setting. */
function isAfterModalVerb(cells: BadgeCell[], cell: BadgeCell): boolean {
  return /(?:can|may|must) ?be$/i.test(cells[cells.indexOf(cell) - 1]?.text ?? '');
}
