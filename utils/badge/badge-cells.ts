import { compact, minBy, uniq } from 'es-toolkit';
import type { TextBox } from '@/utils/ocr/straighten-lines';
import { findLabels, type LabelKind } from './badge-labels';

/** A phrase that holds at most one label, at its start. */
export interface BadgeCell extends TextBox {
  rowIndex: number;
  labelKind: LabelKind | null;
  /** `text` without the label. */
  value: string;
}

/** Several times what a badge holds. Pairing compares every cell with every other. */
const MAX_CELL_COUNT = 500;
/** In text heights. It leaves room for a barcode between a label and its value. */
const MAX_VERTICAL_DISTANCE = 5;
/** In text heights, for a label that is printed under its value. */
const MAX_CAPTION_DISTANCE = 2;

/** Returns the cells in reading order. */
export function splitIntoCells(rows: TextBox[][]): BadgeCell[] {
  return rows.flatMap((row, rowIndex) => row.flatMap((box) => splitAtLabels(box, rowIndex))).slice(0, MAX_CELL_COUNT);
}

function splitAtLabels(box: TextBox, rowIndex: number): BadgeCell[] {
  const labels = [{ kind: null, startIndex: 0, endIndex: 0 }, ...findLabels(box.text)];
  const getX = (index: number): number => box.left + ((box.right - box.left) * index) / box.text.length;
  return labels
    .map((label, labelIndex) => {
      const cellEndIndex = labels[labelIndex + 1]?.startIndex ?? box.text.length;
      return {
        ...box,
        rowIndex,
        left: getX(label.startIndex),
        right: getX(cellEndIndex),
        labelKind: label.kind,
        text: box.text.slice(label.startIndex, cellEndIndex).trim(),
        value: box.text
          .slice(label.endIndex, cellEndIndex)
          .replace(/^[ .,:;#=°-]+/, '')
          .trim(),
      };
    })
    .filter((cell) => /[a-z0-9]/i.test(cell.text));
}

export function findRowNeighbor(cells: BadgeCell[], cell: BadgeCell, side: 'left' | 'right'): BadgeCell | undefined {
  const neighbor = cells[cells.indexOf(cell) + (side === 'left' ? -1 : 1)];
  return neighbor?.rowIndex === cell.rowIndex ? neighbor : undefined;
}

export function isSameColumn(first: BadgeCell, second: BadgeCell): boolean {
  return first.left < second.right && second.left < first.right;
}

function getVerticalDistance(first: BadgeCell, second: BadgeCell): number {
  return Math.abs(first.centerY - second.centerY);
}

/** A column is taken to reach as far as the next cell of the row, since a value may be centred under its label. */
export function findColumnNeighbor(
  cells: BadgeCell[],
  cell: BadgeCell,
  side: 'above' | 'below',
): BadgeCell | undefined {
  const nextLeft = findRowNeighbor(cells, cell, 'right')?.left ?? cell.right;
  const column = { ...cell, right: Math.max(cell.right, (cell.right + nextLeft) / 2) };
  const columnCells = cells.filter(
    (other) =>
      (side === 'above' ? other.rowIndex < cell.rowIndex : other.rowIndex > cell.rowIndex) &&
      isSameColumn(column, other) &&
      getVerticalDistance(cell, other) < MAX_VERTICAL_DISTANCE * cell.height,
  );
  const nearestRowIndex = minBy(columnCells, (other) => getVerticalDistance(cell, other))?.rowIndex;
  return minBy(
    columnCells.filter((other) => other.rowIndex === nearestRowIndex),
    (other) => Math.abs(other.left - cell.left),
  );
}

/** Returns the cells that may hold the value of a label of `kind`, likeliest first. The caller checks the format. */
export function findValueCells(cells: BadgeCell[], kind: LabelKind): BadgeCell[] {
  const labelCells = cells.filter((cell) => cell.labelKind === kind);
  return uniq([...labelCells, ...labelCells.flatMap((labelCell) => listValueCells(cells, labelCell))]);
}

/** findValueCells for one label. */
export function listValueCells(cells: BadgeCell[], labelCell: BadgeCell): BadgeCell[] {
  if (!isBareLabel(labelCell)) return [labelCell];
  const aboveCell = findColumnNeighbor(cells, labelCell, 'above');
  const belowCell = findColumnNeighbor(cells, labelCell, 'below');
  const getDistance = (cell?: BadgeCell): number => (cell ? getVerticalDistance(cell, labelCell) : Infinity);
  const isCaption = getDistance(aboveCell) < Math.min(getDistance(belowCell), MAX_CAPTION_DISTANCE * labelCell.height);
  const columnCells = compact([isCaption && aboveCell, belowCell]).filter(
    (cell) => !isBareLabel(findRowNeighbor(cells, cell, 'left')),
  );
  const adjacentCells = compact([findCellToRight(cells, labelCell), ...columnCells]);
  return [labelCell, ...adjacentCells.filter((cell) => cell.labelKind === null)];
}

/** A bare label may carry a qualifier, as "GC No. (G20)" does, but no number of its own. */
function isBareLabel(cell: BadgeCell | undefined): boolean {
  return cell !== undefined && cell.labelKind !== null && !/(?<![G\d])\d{2}/.test(cell.value);
}

/** Allows for a value that was printed into a form a little above or below its label's row. */
function findCellToRight(cells: BadgeCell[], labelCell: BadgeCell): BadgeCell | undefined {
  const nearbyCells = cells.filter(
    (cell) =>
      cell.left > labelCell.right && getVerticalDistance(cell, labelCell) < Math.max(cell.height, labelCell.height),
  );
  return (
    findRowNeighbor(cells, labelCell, 'right') ?? minBy(nearbyCells, (cell) => getVerticalDistance(cell, labelCell))
  );
}
