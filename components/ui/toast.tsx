import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { Notice } from './notice';
import { MAIN_ACTION_HEIGHT, SPACING } from './theme';

type ToastTone = 'success' | 'error';

export function showToast(tone: ToastTone, message: string): void {
  Toast.show({ type: tone, text1: message, visibilityTime: tone === 'error' ? 8000 : 3000 });
}

function renderToast({ type, text1, isVisible }: ToastConfigParams<unknown>): ReactElement {
  return <View style={styles.toast}>{isVisible && <Notice tone={type as ToastTone} message={text1 ?? ''} />}</View>;
}

/** Shows toasts below the app bar, clear of the back button and the main action. */
export function ToastHost(): ReactElement {
  const topOffset = useSafeAreaInsets().top + MAIN_ACTION_HEIGHT + SPACING.small;
  return <Toast config={{ success: renderToast, error: renderToast }} topOffset={topOffset} swipeable={false} />;
}

const styles = StyleSheet.create({
  toast: { alignSelf: 'stretch', marginHorizontal: SPACING.medium, pointerEvents: 'none' },
});
