import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useServices } from '@/hooks/use-services';
import type { GasRateDraft } from '@/utils/gas-rate/gas-rate-draft';
import { loadGasRateDraft, saveGasRateDraft } from '@/utils/gas-rate/gas-rate-draft-repository';

/** The draft as the last run of the app left it. */
export function useDraftAtLaunch(): UseQueryResult<GasRateDraft | null> {
  const { settingsStorage } = useServices();
  return useQuery({
    queryKey: ['gasRateDraft'],
    queryFn: () => loadGasRateDraft(settingsStorage),
    staleTime: 'static',
  });
}

/** Creates the draft's form, which stores itself on every change. */
export function useStoredGasRateForm(initialDraft: GasRateDraft): UseFormReturn<GasRateDraft> {
  const { settingsStorage } = useServices();
  const form = useForm({ defaultValues: initialDraft });
  const { subscribe } = form;
  const { mutate: saveDraft } = useMutation({
    mutationFn: (draft: GasRateDraft) => saveGasRateDraft(settingsStorage, draft),
    scope: { id: 'gasRateDraft' },
    meta: {
      errorMessage: "Couldn't store this test – it will be lost if the app closes. Check the phone's free storage",
    },
  });

  useEffect(
    () => subscribe({ formState: { values: true }, callback: ({ values }) => saveDraft(values) }),
    [subscribe, saveDraft],
  );
  return form;
}
