import { compact, groupBy, maxBy, minBy, takeRightWhile, uniq } from 'es-toolkit';
import type { GasType } from '@/utils/catalogue/boiler-model';
import { getSoleValue } from '@/utils/get-sole-value';
import { findRowNeighbor, isSameColumn, type BadgeCell } from './badge-cells';
import { findGcCandidates, type GcCandidate } from './find-gc-candidates';
import { findGasTypes, findSoleGasType, hasGcNumberFormat, readGasSetting } from './read-gas-setting';

/** Returns the badge's GC number; of several, the one for the gas that the boiler is set for. */
export function readGcNumber(cells: BadgeCell[], manufacturer: string | null): string | null {
  const candidates = findGcCandidates(cells, manufacturer);
  const gasTypes = findCandidateGasTypes(cells, candidates);
  if (gasTypes.every((gasType) => gasType === null)) return getSoleGcNumber(candidates);

  const gasSetting = readGasSetting(cells);
  if (gasSetting === null) return null;
  // When only the other gas's name was legible, the number without a name is the one left.
  const expectedGasType = gasTypes.includes(gasSetting) ? gasSetting : null;
  return getSoleGcNumber(candidates.filter((_, index) => gasTypes[index] === expectedGasType));
}

function getSoleGcNumber(candidates: GcCandidate[]): string | null {
  return getSoleValue(candidates.map((candidate) => candidate.gcNumber));
}

/** A badge names the gas on the same side of each number, so the side that tells most numbers apart is used for all. */
function findCandidateGasTypes(cells: BadgeCell[], candidates: GcCandidate[]): (GasType | null)[] {
  const headingCells = findGasHeadings(cells);
  const gasTypesBySide = [
    candidates.map((candidate) => findGasTypeBefore(cells, candidate) ?? null),
    candidates.map((candidate) => findGasTypeAfter(cells, candidate) ?? null),
    candidates.map((candidate) => findGasTypeInColumn(headingCells, candidate) ?? null),
  ];
  return maxBy(gasTypesBySide, (gasTypes) => uniq(compact(gasTypes)).length) ?? [];
}

/** Looks along the row, as far as a cell that belongs to another label or another GC number. */
function findGasTypeBefore(cells: BadgeCell[], { cell, prefix }: GcCandidate): GasType | undefined {
  const leftCells = cells.slice(0, cells.indexOf(cell)).filter((other) => other.rowIndex === cell.rowIndex);
  const qualifierCells = takeRightWhile(leftCells, (other) => canQualifyNumber(other) && !hasGcNumberFormat(other));
  return findGasTypes([...qualifierCells.map(({ value }) => value), prefix].join(' ')).at(-1);
}

function findGasTypeAfter(cells: BadgeCell[], { cell, suffix }: GcCandidate): GasType | undefined {
  const rightCell = findRowNeighbor(cells, cell, 'right');
  return findGasTypes(suffix || (rightCell?.labelKind === null ? rightCell.value : ''))[0];
}

function findGasTypeInColumn(headingCells: BadgeCell[], { cell }: GcCandidate): GasType | undefined {
  const columnHeadings = headingCells.filter((heading) => isSameColumn(cell, heading));
  const nearestHeading = minBy(columnHeadings, (heading) => Math.abs(heading.centerY - cell.centerY));
  return findGasTypes(nearestHeading?.value ?? '')[0];
}

/** Finds the GC labels that name a gas, and the headings of a table that has a column for each gas. */
function findGasHeadings(cells: BadgeCell[]): BadgeCell[] {
  const gasCells = cells.filter(
    (cell) => canQualifyNumber(cell) && findSoleGasType([cell]) !== null && !hasGcNumberFormat(cell),
  );
  return Object.values(groupBy(gasCells, (cell) => cell.rowIndex)).flatMap((rowCells) =>
    findSoleGasType(rowCells) === null ? rowCells : rowCells.filter((cell) => cell.labelKind === 'gcNumber'),
  );
}

function canQualifyNumber({ labelKind }: BadgeCell): boolean {
  return labelKind === null || labelKind === 'gcNumber';
}
