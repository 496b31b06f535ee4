import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '@/hooks/use-announcement';
import { AppText } from './app-text';
import { Button } from './button';
import { layoutStyles } from './layout-styles';
import { useRegisterSheet } from './sheet-host';
import { SPACING, TOUCH_TARGET_SIZE, useAppTheme } from './theme';

export interface SheetProps {
  title: string;
  message?: string;
  dismissLabel?: string;
  onDismiss: () => void;
  /** Buttons or choices. Never a text field: a Portal delays its value and does not avoid the keyboard. */
  children?: ReactNode;
}

/** A question or a short list, in thumb reach. It is open for as long as it is rendered. */
export function Sheet({ title, message, dismissLabel = 'Cancel', onDismiss, children }: SheetProps): ReactElement {
  const { palette } = useAppTheme();
  const insets = useSafeAreaInsets();
  const paddingBottom = insets.bottom + SPACING.medium;
  // Not a percentage: on iOS, Paper applies it to an inner view, where it would be a fraction of the sheet itself.
  const maxHeight = useSafeAreaFrame().height - insets.top - TOUCH_TARGET_SIZE;
  useRegisterSheet();
  useAnnouncement(title);
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Portal>
      <Modal
        visible
        // The second tap of a double tap lands on the backdrop, and must not close what the first opened.
        dismissable={false}
        dismissableBackButton
        style={styles.wrapper}
        contentContainerStyle={[styles.sheet, { backgroundColor: palette.surface, paddingBottom, maxHeight }]}
        onDismiss={onDismiss}
      >
        <ScrollView role="dialog" aria-label={title} contentContainerStyle={layoutStyles.column}>
          <AppText variant="heading" role="heading">
            {title}
          </AppText>
          {message !== undefined && <AppText style={styles.message}>{message}</AppText>}
          {children}
        </ScrollView>
        <Button label={dismissLabel} style={styles.dismissButton} onPress={onDismiss} />
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  wrapper: { justifyContent: 'flex-end', marginBottom: 0 },
  sheet: {
    flexShrink: 1,
    paddingTop: SPACING.large,
    paddingHorizontal: SPACING.medium,
    borderTopLeftRadius: SPACING.large,
    borderTopRightRadius: SPACING.large,
  },
  message: { marginBottom: SPACING.small },
  dismissButton: { marginTop: SPACING.medium },
});
