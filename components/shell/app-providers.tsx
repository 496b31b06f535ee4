import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { showToast } from '@/components/ui/toast';
import { useAppQueryClient } from '@/hooks/use-app-query-client';
import { AppThemeProvider } from './app-theme-provider';

export function AppProviders({ children }: { children: ReactNode }): ReactElement {
  const queryClient = useAppQueryClient((message) => showToast('error', message));
  return (
    <GestureHandlerRootView>
      <StatusBar style="light" />
      <KeyboardProvider>
        <QueryClientProvider client={queryClient}>
          <AppThemeProvider>{children}</AppThemeProvider>
        </QueryClientProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
