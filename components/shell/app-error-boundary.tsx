import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { AppProviders } from './app-providers';
import { FatalErrorScreen } from './fatal-error-screen';

/** Replaces the root layout after a render error, so it needs its own providers. */
export function AppErrorBoundary({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <AppProviders>
      <FatalErrorScreen
        title="Something went wrong"
        detail="Your jobs and readings are saved. Try again, or restart the app."
        onRetry={() => void retry()}
      />
    </AppProviders>
  );
}
