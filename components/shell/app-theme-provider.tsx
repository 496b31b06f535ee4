import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider, ThemeProvider } from 'react-native-paper';
import { createAppTheme } from '@/components/ui/theme';
import { ToastHost } from '@/components/ui/toast';
import { useSettings } from '@/hooks/settings/use-settings';

export function AppThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const isDark = useColorScheme() === 'dark';
  const { highContrast } = useSettings();
  const theme = useMemo(() => createAppTheme(isDark, highContrast), [isDark, highContrast]);

  // ToastHost follows PaperProvider, whose portals would otherwise draw a sheet over the toast.
  return (
    <ThemeProvider theme={theme}>
      <PaperProvider theme={theme}>{children}</PaperProvider>
      <ToastHost />
    </ThemeProvider>
  );
}
