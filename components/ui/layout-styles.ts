import { StyleSheet } from 'react-native';
import { SPACING } from './theme';

export const layoutStyles = StyleSheet.create({
  fill: { flex: 1 },
  /** Fills its line of a wrapping row, at any width. */
  grow: { flexGrow: 1, maxWidth: '100%' },
  /** Lets text in a row wrap instead of overflowing. */
  shrink: { flexShrink: 1 },
  column: { gap: SPACING.small },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.small },
  /** Its `wrappingCell` children share a line while they fit, and stack at a large font scale. */
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.small },
  /** Half of a 320 dp phone's row, less the gap. */
  wrappingCell: { flexGrow: 1, minWidth: '48.5%', maxWidth: '100%' },
  page: { flexGrow: 1, padding: SPACING.medium, gap: SPACING.medium },
});
