import { sortBy, uniqBy } from 'es-toolkit';
import { findGcNumbers, matchGcNumberFormat } from '@/utils/catalogue/gc-number';
import { repairDigits } from '@/utils/ocr/ocr-text';
import { findValueCells, listValueCells, type BadgeCell } from './badge-cells';
import { getGcSeries, listGcSeries } from './manufacturer-conventions';
import { findGasTypes } from './read-gas-setting';

export interface GcCandidate {
  gcNumber: string;
  printedNumber: string;
  cell: BadgeCell;
  /** The cell's text between this number and the one before it, and the one after it. */
  prefix: string;
  suffix: string;
}

/**
 * Seven digits could be any number. They count as a GC number when they are the first after a GC label or, with no
 * other label, when they are grouped 2-3-2, stand beside the name of a gas, or begin as expected for the make.
 */
export function findGcCandidates(cells: BadgeCell[], manufacturer: string | null): GcCandidate[] {
  const labelledCandidates = cells
    .filter((cell) => cell.labelKind === 'gcNumber')
    .flatMap((labelCell) => listValueCells(cells, labelCell).flatMap(findNumbersInCell).slice(0, 1));
  const labelledSeries = labelledCandidates.map(({ gcNumber }) => getGcSeries(gcNumber));
  const expectedSeries = labelledSeries.length > 0 ? labelledSeries : listGcSeries(manufacturer);
  const claimedCells = new Set([...findValueCells(cells, 'otherNumber'), ...findValueCells(cells, 'serial')]);

  function isGcNumber({ gcNumber, printedNumber, cell, prefix, suffix }: GcCandidate): boolean {
    const isGrouped = /^\d\d\W+\d{3}\W+\d\d$/.test(printedNumber);
    const hasExpectedSeries = expectedSeries.includes(getGcSeries(gcNumber));
    if (claimedCells.has(cell)) return hasExpectedSeries && (isGrouped || cell.labelKind === null);
    const isBesideGas = labelledCandidates.length > 0 && findGasTypes(`${prefix} ${suffix}`).length > 0;
    return hasExpectedSeries || ((isGrouped || isBesideGas) && findGcNumbers(cell.text).includes(gcNumber));
  }

  return [...labelledCandidates, ...cells.flatMap(findNumbersInCell).filter(isGcNumber)];
}

function findNumbersInCell(cell: BadgeCell): GcCandidate[] {
  const { value } = cell;
  // The text is also searched unrepaired, since repair would turn the suffix of 47-047-06B into an eighth digit.
  const allMatches = [value, repairDigits(value).replace(/[,:]/g, '.')].flatMap(matchGcNumberFormat);
  const matches = sortBy(
    uniqBy(allMatches, (match) => match.startIndex),
    ['startIndex'],
  );
  return matches.map(({ gcNumber, startIndex, endIndex }, index) => ({
    gcNumber,
    printedNumber: value.slice(startIndex, endIndex),
    cell,
    prefix: value.slice(matches[index - 1]?.endIndex ?? 0, startIndex),
    suffix: value.slice(endIndex, matches[index + 1]?.startIndex),
  }));
}
