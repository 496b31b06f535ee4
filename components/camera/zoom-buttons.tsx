import { clamp, round } from 'es-toolkit/math';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/icon-button';
import { SPACING } from '@/components/ui/theme';

const ZOOM_STEP = 0.1;

interface ZoomButtonsProps {
  /** 0 to 1. It is not a magnification factor, and its scale differs between iOS and Android. */
  zoom: number;
  onChange: (zoom: number) => void;
}

export function ZoomButtons({ zoom, onChange }: ZoomButtonsProps): ReactElement {
  const changeZoom = (step: number): void => onChange(clamp(round(zoom + step, 1), 0, 1));
  return (
    <View style={styles.buttons}>
      <IconButton
        icon="minus"
        label="Zoom out"
        isRepeatable
        isDisabled={zoom === 0}
        onPress={() => changeZoom(-ZOOM_STEP)}
      />
      <IconButton
        icon="plus"
        label="Zoom in"
        isRepeatable
        isDisabled={zoom === 1}
        onPress={() => changeZoom(ZOOM_STEP)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: {
    position: 'absolute',
    left: SPACING.medium,
    right: SPACING.medium,
    bottom: SPACING.small,
    flexDirection: 'row',
    justifyContent: 'space-between',
  },
});
