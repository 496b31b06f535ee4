import { compact, maxBy, sortBy, uniq, uniqBy } from 'es-toolkit';
import type { GasType } from '@/utils/catalogue/boiler-model';
import { findGcNumbers, matchGcNumberFormat, type GcNumberMatch } from '@/utils/catalogue/gc-number';
import { findRowNeighbor, findValueCells, isSameColumn, type BadgeCell } from './badge-cells';
import { repairDigits } from './ocr-text';
import { findGasTypes, findSoleGasType, readGasSetting } from './read-gas-setting';

interface GcCandidate {
  gcNumber: string;
  cell: BadgeCell;
  /** The cell's text between this number and the one before it, and the one after it. */
  prefix: string;
  suffix: string;
}

/** Returns the badge's GC number; of several, the one for the gas that the boiler is set for. */
export function readGcNumber(cells: BadgeCell[]): string | null {
  const candidates = findCandidates(cells);
  const gasTypes = findCandidateGasTypes(cells, candidates);
  if (gasTypes.every((gasType) => gasType === null)) return getSoleGcNumber(candidates);

  const gasSetting = readGasSetting(cells);
  if (gasSetting === null) return null;
  // When only the other gas's name was legible, the number without a name is the one left.
  const expectedGasType = gasTypes.includes(gasSetting) ? gasSetting : null;
  return getSoleGcNumber(candidates.filter((_, index) => gasTypes[index] === expectedGasType));
}

function getSoleGcNumber(candidates: GcCandidate[]): string | null {
  const [gcNumber, otherGcNumber] = uniq(candidates.map((candidate) => candidate.gcNumber));
  return gcNumber && !otherGcNumber ? gcNumber : null;
}

function findCandidates(cells: BadgeCell[]): GcCandidate[] {
  const labelledCells = findValueCells(cells, 'gcNumber');
  const labelledCandidates = uniq(labelledCells).flatMap((cell) => createCandidates(cell, matchWithRepair(cell.value)));
  const otherNumberCells = [...findValueCells(cells, 'otherNumber'), ...findValueCells(cells, 'serial')];
  const unlabelledCandidates = cells
    .filter((cell) => !labelledCells.includes(cell))
    .flatMap((cell) => {
      const matches = matchGcNumberFormat(cell.value).filter((match) =>
        labelledCandidates.length > 0
          ? labelledCandidates.some(({ gcNumber }) => isSameSeries(gcNumber, match.gcNumber)) ||
            (!otherNumberCells.includes(cell) && isUnmistakable(cell, match))
          : !otherNumberCells.includes(cell) && isUnmistakable(cell, match),
      );
      return createCandidates(cell, matches);
    });
  return [...labelledCandidates, ...unlabelledCandidates];
}

function matchWithRepair(text: string): GcNumberMatch[] {
  const matches = [...matchGcNumberFormat(text), ...matchGcNumberFormat(repairDigits(text).replace(/[,:]/g, '.'))];
  return sortBy(
    uniqBy(matches, (match) => match.startIndex),
    ['startIndex'],
  );
}

/** The natural gas and LPG versions of a model usually differ only in the last two digits. */
function isSameSeries(firstGcNumber: string, secondGcNumber: string): boolean {
  return firstGcNumber.slice(0, -2) === secondGcNumber.slice(0, -2);
}

/** Without a label, seven digits in a row could be any number; only the 2-3-2 grouping marks a GC number. */
function isUnmistakable(cell: BadgeCell, { gcNumber, startIndex, endIndex }: GcNumberMatch): boolean {
  return /\D/.test(cell.value.slice(startIndex, endIndex)) && findGcNumbers(cell.text).includes(gcNumber);
}

function createCandidates(cell: BadgeCell, matches: GcNumberMatch[]): GcCandidate[] {
  return matches.map(({ gcNumber, startIndex, endIndex }, index) => ({
    gcNumber,
    cell,
    prefix: cell.value.slice(matches[index - 1]?.endIndex ?? 0, startIndex),
    suffix: cell.value.slice(endIndex, matches[index + 1]?.startIndex),
  }));
}

/** A badge names the gas on the same side of each number, so the side that tells most numbers apart is used for all. */
function findCandidateGasTypes(cells: BadgeCell[], candidates: GcCandidate[]): (GasType | null)[] {
  const gasTypesBySide = [findGasTypeBefore, findGasTypeAfter, findGasTypeInColumn].map((findGasType) =>
    candidates.map((candidate) => findGasType(cells, candidate) ?? null),
  );
  return maxBy(gasTypesBySide, (gasTypes) => uniq(compact(gasTypes)).length) ?? [];
}

function findGasTypeBefore(cells: BadgeCell[], { cell, prefix }: GcCandidate): GasType | undefined {
  const leftCell = findRowNeighbor(cells, cell, 'left');
  return findGasTypes(prefix || (canQualifyNumber(leftCell) ? leftCell.value : '')).at(-1);
}

function findGasTypeAfter(cells: BadgeCell[], { cell, suffix }: GcCandidate): GasType | undefined {
  const rightCell = findRowNeighbor(cells, cell, 'right');
  return findGasTypes(suffix || (rightCell?.labelKind === null ? rightCell.value : ''))[0];
}

/** Reads the nearest GC label in the column, or the heading of a table that has a column for each gas. */
function findGasTypeInColumn(cells: BadgeCell[], { cell }: GcCandidate): GasType | undefined {
  const gasCells = cells.filter((other) => canQualifyNumber(other) && findSoleGasType(other.value) !== null);
  const isHeading = (heading: BadgeCell): boolean =>
    gasCells.some(
      (other) => other.rowIndex === heading.rowIndex && findSoleGasType(other.value) !== findSoleGasType(heading.value),
    );
  const headingCells = gasCells.filter(
    (other) =>
      isSameColumn(cell, other) &&
      matchGcNumberFormat(other.value).length === 0 &&
      (other.labelKind === 'gcNumber' || isHeading(other)),
  );
  const [nearestCell] = sortBy(headingCells, [(other) => Math.abs(other.centerY - cell.centerY)]);
  return findGasTypes(nearestCell?.value ?? '')[0];
}

function canQualifyNumber(cell: BadgeCell | undefined): cell is BadgeCell {
  return cell?.labelKind === null || cell?.labelKind === 'gcNumber';
}
