import { useIsFocused, useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type ReactElement } from 'react';
import { ConfirmDeleteSheet } from './confirm-delete-sheet';

interface DiscardGuardProps {
  /** Whether leaving now would lose something. */
  isActive: boolean;
  title: string;
  message: string;
  onDiscard?: () => void;
}

/** Asks before the screen closes, whether by its back button, Android's Back or a swipe. */
export function DiscardGuard({ isActive, title, message, onDiscard }: DiscardGuardProps): ReactElement | null {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isActive && isFocused, ({ data }) => setBlockedAction(data.action));

  if (!blockedAction) return null;
  return (
    <ConfirmDeleteSheet
      title={title}
      message={message}
      confirmLabel="Discard"
      dismissLabel="Stay here"
      onDismiss={() => setBlockedAction(null)}
      onConfirm={() => {
        setBlockedAction(null);
        onDiscard?.();
        navigation.dispatch(blockedAction);
      }}
    />
  );
}
