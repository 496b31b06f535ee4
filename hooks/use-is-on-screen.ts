import { focusManager } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useSyncExternalStore } from 'react';

const subscribeToFocus = (listener: () => void): (() => void) => focusManager.subscribe(listener);

/** Whether the calling screen is the top one, and the app is in the foreground. */
export function useIsOnScreen(): boolean {
  const isAppActive = useSyncExternalStore(subscribeToFocus, () => focusManager.isFocused());
  return useIsFocused() && isAppActive;
}
