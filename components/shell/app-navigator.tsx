import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useAppTheme } from '@/components/ui/theme';

export function AppNavigator(): ReactElement {
  const { palette } = useAppTheme();
  // Each Screen draws its own app bar: the native one has no glove-size back button.
  return <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: palette.background } }} />;
}
