import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';
import { ServicesContext } from '@/hooks/use-services';
import type { Services } from '@/utils/services';

// StartupGate hides the splash screen once there is something to show.
void preventAutoHideAsync();

const routeModules = require.context('../../app', true, /\.tsx$/);

/** The whole app, on the services that an entry point hands in. */
export function AppRoot({ services }: { services: Services }): ReactElement {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routeModules} />
    </ServicesContext>
  );
}
