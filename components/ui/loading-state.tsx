import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText } from './app-text';
import { SPACING, useAppTheme } from './theme';

interface LoadingStateProps {
  /** For a wait that the engineer will notice. */
  message?: string;
  /** Buttons. */
  children?: ReactNode;
}

export function LoadingState({ message, children }: LoadingStateProps): ReactElement {
  const { palette } = useAppTheme();
  return (
    <View style={styles.state}>
      <ActivityIndicator aria-label={message ?? 'Loading'} size="large" color={palette.primary} />
      {message !== undefined && (
        <AppText variant="heading" isCentered style={styles.message}>
          {message}
        </AppText>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, justifyContent: 'center', gap: SPACING.small, paddingVertical: SPACING.large },
  message: { marginBottom: SPACING.medium },
});
