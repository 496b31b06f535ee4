import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/app-text';
import { IconButton } from '@/components/ui/icon-button';
import { layoutStyles } from '@/components/ui/layout-styles';
import { MAIN_ACTION_HEIGHT, SPACING } from '@/components/ui/theme';

interface CameraControlsProps {
  isShutterDisabled: boolean;
  isTorchOn: boolean;
  /** Null while the camera scans by itself. */
  onShutter: (() => void) | null;
  onToggleTorch: () => void;
  onChoosePhoto: () => void;
  children?: ReactNode;
}

export function CameraControls(props: CameraControlsProps): ReactElement {
  const { isShutterDisabled, isTorchOn, onShutter, onToggleTorch, onChoosePhoto, children } = props;
  return (
    <View style={[layoutStyles.column, styles.controls]}>
      {children}
      <View style={layoutStyles.row}>
        <IconButton icon="image-outline" label="Choose a photo" style={styles.button} onPress={onChoosePhoto} />
        {onShutter ? (
          <IconButton
            icon="camera"
            label="Take photo"
            tone="primary"
            isDisabled={isShutterDisabled}
            style={[styles.button, layoutStyles.fill]}
            onPress={onShutter}
          />
        ) : (
          <AppText variant="strong" isCentered maxFontSizeMultiplier={1.3} style={layoutStyles.fill}>
            Scanning…
          </AppText>
        )}
        <IconButton
          role="switch"
          aria-checked={isTorchOn}
          icon={isTorchOn ? 'flashlight' : 'flashlight-off'}
          label="Torch"
          tone={isTorchOn ? 'primary' : 'neutral'}
          style={styles.button}
          onPress={onToggleTorch}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: SPACING.medium, paddingVertical: SPACING.small },
  button: { minWidth: MAIN_ACTION_HEIGHT, minHeight: MAIN_ACTION_HEIGHT },
});
