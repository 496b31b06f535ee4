import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/icon-button';
import { SPACING } from '@/components/ui/theme';

/** Android's zoom is linear in the camera's maximum, with no effect below 1 / maximum. iOS's is exponential. */
const ZOOM_LEVELS = Platform.OS === 'ios' ? [0, 0.1, 0.2, 0.3] : [0, 0.3, 0.45, 0.6];

interface ZoomButtonsProps {
  /** 0 to 1. It is not a magnification factor. */
  zoom: number;
  onChange: (zoom: number) => void;
}

export function ZoomButtons({ zoom, onChange }: ZoomButtonsProps): ReactElement {
  const levelIndex = ZOOM_LEVELS.indexOf(zoom);
  const changeZoom = (step: number): void => onChange(ZOOM_LEVELS[levelIndex + step] ?? zoom);
  return (
    <View style={styles.buttons}>
      <IconButton icon="minus" label="Zoom out" isRepeatable isDisabled={zoom === 0} onPress={() => changeZoom(-1)} />
      <IconButton
        icon="plus"
        label="Zoom in"
        isRepeatable
        isDisabled={zoom === ZOOM_LEVELS.at(-1)}
        onPress={() => changeZoom(1)}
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
