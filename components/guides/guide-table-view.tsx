import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { FactGrid } from '@/components/ui/fact-grid';
import { FONTS, SPACING, useAppTheme, type ColorName } from '@/components/ui/theme';
import type { GuideTable } from '@/utils/guides/guide';
import type { Fact } from '@/utils/text/fact';

/** In dp at a font scale of 1. In a narrower window a figure would break across lines. */
const MIN_WINDOW_WIDTH = 290;

interface GuideTableViewProps {
  table: GuideTable;
  /** Aligns the cells to the right. */
  isNumeric?: boolean;
}

/** At a large font scale, each row becomes a block of labelled values. */
export function GuideTableView({ table: { columns, rows }, isNumeric }: GuideTableViewProps): ReactElement {
  const { palette } = useAppTheme();
  const { width, fontScale } = useWindowDimensions();
  const hasColumns = width / fontScale >= MIN_WINDOW_WIDTH;

  function renderCells(cells: string[], color: ColorName, boldCount: number): ReactElement[] {
    return cells.map((cell, index) => (
      <AppText
        key={index}
        variant="caption"
        color={color}
        style={[styles.cell, index < boldCount && FONTS.bold, isNumeric && styles.numericCell]}
      >
        {cell}
      </AppText>
    ));
  }

  function renderRow(cells: string[], rowIndex: number): ReactElement {
    const facts = columns.map((label, index): Fact => ({ label, value: cells[index] ?? null }));
    return (
      <View
        key={rowIndex}
        accessible
        role="group"
        aria-label={facts.map(({ label, value }) => `${label}: ${value}`).join(', ')}
        style={[
          styles.row,
          hasColumns && styles.columns,
          rowIndex % 2 === 1 && { backgroundColor: palette.background },
        ]}
      >
        {hasColumns ? renderCells(cells, 'text', 1) : <FactGrid facts={facts} />}
      </View>
    );
  }

  return (
    <Card style={styles.table}>
      {hasColumns && (
        <View aria-hidden style={[styles.row, styles.columns, { backgroundColor: palette.primary }]}>
          {renderCells(columns, 'onPrimary', columns.length)}
        </View>
      )}
      {rows.map(renderRow)}
    </Card>
  );
}

const styles = StyleSheet.create({
  table: { padding: 0, gap: 0, overflow: 'hidden' },
  row: { padding: SPACING.small },
  columns: { flexDirection: 'row', gap: SPACING.small },
  cell: { flex: 1 },
  numericCell: { textAlign: 'right', fontVariant: ['tabular-nums'] },
});
