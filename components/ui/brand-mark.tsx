import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';
import markImage from '@/assets/icons/mark.png';
import { SPACING } from './theme';

export function BrandMark(): ReactElement {
  return <Image aria-hidden source={markImage} style={styles.mark} />;
}

const styles = StyleSheet.create({
  mark: { width: 40, height: 40, marginVertical: SPACING.small },
});
