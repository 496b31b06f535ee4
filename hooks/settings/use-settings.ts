import { useMutation, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useServices } from '@/hooks/use-services';
import { DEFAULT_SETTINGS, type Settings } from '@/utils/settings/settings';
import { loadSettings, saveSettings } from '@/utils/settings/settings-repository';

const SETTINGS_KEY = ['settings'];

export function useSettingsQuery(): UseQueryResult<Settings> {
  const { settingsStorage } = useServices();
  return useQuery({ queryKey: SETTINGS_KEY, queryFn: () => loadSettings(settingsStorage), staleTime: Infinity });
}

/** No screen renders before the settings have loaded; only the start-up states see the defaults. */
export function useSettings(): Settings {
  return useSettingsQuery().data ?? DEFAULT_SETTINGS;
}

/** The returned function applies `changes` at once, then stores them. */
export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  const { settingsStorage } = useServices();
  const queryClient = useQueryClient();
  const saveMutation = useMutation({
    mutationFn: (settings: Settings) => saveSettings(settingsStorage, settings),
    scope: { id: 'settings' },
  });

  return (changes) => {
    const settings = { ...DEFAULT_SETTINGS, ...queryClient.getQueryData<Settings>(SETTINGS_KEY), ...changes };
    queryClient.setQueryData(SETTINGS_KEY, settings);
    saveMutation.mutate(settings);
  };
}
