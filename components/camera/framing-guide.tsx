import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/app-text';
import { SPACING, useAppTheme } from '@/components/ui/theme';
import type { Size } from '@/utils/photos/image-processor';

/** Dims the camera view outside a centred frame. */
export function FramingGuide({ size, hint }: { size: Size; hint: string }): ReactElement {
  const { palette } = useAppTheme();
  const scrimStyle = { flex: 1, backgroundColor: palette.scrim };

  return (
    <View style={StyleSheet.absoluteFill}>
      <View style={scrimStyle} />
      <View style={styles.frameRow}>
        <View style={scrimStyle} />
        <View style={[styles.frame, size, { borderColor: palette.onHeader }]} />
        <View style={scrimStyle} />
      </View>
      <View style={scrimStyle} />
      <AppText
        variant="label"
        color="onHeader"
        isCentered
        maxFontSizeMultiplier={1.3}
        style={[styles.hint, { backgroundColor: palette.header }]}
      >
        {hint}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  frameRow: { flexDirection: 'row' },
  frame: { borderWidth: 3 },
  hint: { position: 'absolute', left: 0, right: 0, paddingHorizontal: SPACING.small, paddingBottom: SPACING.small },
});
