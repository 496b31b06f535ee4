import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { AtkinsonHyperlegibleNext_400Regular } from '@expo-google-fonts/atkinson-hyperlegible-next/400Regular';
import { AtkinsonHyperlegibleNext_700Bold } from '@expo-google-fonts/atkinson-hyperlegible-next/700Bold';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { useDraftAtLaunch } from '@/hooks/gas-rate/use-stored-gas-rate-form';
import { useSettingsQuery } from '@/hooks/settings/use-settings';
import { useStartup } from '@/hooks/use-startup';
import { FatalErrorScreen } from './fatal-error-screen';

const FONT_FILES = {
  AtkinsonHyperlegibleNext_400Regular,
  AtkinsonHyperlegibleNext_700Bold,
  ...MaterialCommunityIcons.font,
};

/** Keeps the splash screen up until the fonts and everything stored are ready. */
export function StartupGate({ children }: { children: ReactNode }): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  const startupQuery = useStartup();
  const launchQueries = [startupQuery, useSettingsQuery(), useDraftAtLaunch()];
  const isSettled = (areFontsLoaded || fontError !== null) && launchQueries.every((query) => query.isFetched);

  useEffect(() => {
    if (isSettled) hideSplashScreen();
  }, [isSettled]);

  if (!isSettled) return null;
  if (startupQuery.data === 'DATABASE_TOO_NEW') {
    return (
      <FatalErrorScreen
        title="Update Flueprint to open your records"
        detail="They were saved by a newer version of the app. Nothing has been changed or deleted."
      />
    );
  }
  if (launchQueries.every((query) => query.data !== undefined)) return children;
  return (
    <FatalErrorScreen
      title="Couldn't open your records"
      detail="Nothing has been deleted. Check that the phone has free storage, then try again."
      onRetry={() => launchQueries.forEach((query) => void query.refetch())}
    />
  );
}
