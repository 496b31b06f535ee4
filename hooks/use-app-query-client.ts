import { focusManager, MutationCache, onlineManager, QueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useServices } from './use-services';

declare module '@tanstack/react-query' {
  interface Register {
    /** `errorMessage` is shown when the mutation throws; null when its screen shows the failure itself. */
    mutationMeta: { errorMessage: string | null };
  }
}

const DEFAULT_ERROR_MESSAGE = "Couldn't save that – check the phone's free storage and try again";

function createQueryClient(showError: (message: string) => void): QueryClient {
  return new QueryClient({
    // Nearly all data is in SQLite. The default networkMode, 'online', would pause those reads and writes offline.
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, refetchOnWindowFocus: false },
      mutations: { networkMode: 'always' },
    },
    mutationCache: new MutationCache({
      onError: (_error, _variables, _context, { meta = { errorMessage: DEFAULT_ERROR_MESSAGE } }) => {
        if (meta.errorMessage !== null) showError(meta.errorMessage);
      },
    }),
  });
}

/** Creates the app's QueryClient, and feeds it the phone's network and foreground state. */
export function useAppQueryClient(showError: (message: string) => void): QueryClient {
  const { networkMonitor } = useServices();
  const [queryClient] = useState(() => createQueryClient(showError));

  useEffect(() => onlineManager.setEventListener(networkMonitor.subscribe), [networkMonitor]);
  useEffect(() => {
    // focusManager outlives React when Android recreates the activity, and may have missed the last change.
    focusManager.setFocused(AppState.currentState !== 'background');
    const subscription = AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
    return () => subscription.remove();
  }, []);

  return queryClient;
}
