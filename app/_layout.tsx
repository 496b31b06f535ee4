import type { ReactElement } from 'react';
import { DownloadQueueProvider } from '@/components/documents/download-queue-provider';
import { GasRateDraftProvider } from '@/components/gas-rate/gas-rate-draft-provider';
import { AppNavigator } from '@/components/shell/app-navigator';
import { AppProviders } from '@/components/shell/app-providers';
import { StartupGate } from '@/components/shell/startup-gate';

export { AppErrorBoundary as ErrorBoundary } from '@/components/shell/app-error-boundary';

/** Puts Home under a screen that a link opens, so that Back has somewhere to go. */
export const unstable_settings = { anchor: 'index' };

export default function RootLayout(): ReactElement {
  return (
    <AppProviders>
      <StartupGate>
        <GasRateDraftProvider>
          <DownloadQueueProvider>
            <AppNavigator />
          </DownloadQueueProvider>
        </GasRateDraftProvider>
      </StartupGate>
    </AppProviders>
  );
}
