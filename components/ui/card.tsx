import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACING, useAppTheme } from './theme';

export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  const { palette, cardOutline } = useAppTheme();
  return <View style={[styles.card, cardOutline, { backgroundColor: palette.surface }, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  card: { padding: SPACING.medium, gap: SPACING.medium },
});
