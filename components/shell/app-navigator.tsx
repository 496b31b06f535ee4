import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { SheetHost } from '@/components/ui/sheet-host';
import { useAppTheme } from '@/components/ui/theme';

export function AppNavigator(): ReactElement {
  const { palette } = useAppTheme();
  const screenOptions = {
    // Each Screen draws its own app bar: the native one has no glove-size back button.
    headerShown: false,
    // From iOS 26 a drag anywhere, such as across a manual, would go back.
    fullScreenGestureEnabled: false,
    contentStyle: { backgroundColor: palette.background },
  };
  return (
    <SheetHost>
      <Stack screenOptions={screenOptions} />
    </SheetHost>
  );
}
