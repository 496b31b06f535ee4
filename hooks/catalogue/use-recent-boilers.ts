import { useMutation, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { CATALOGUE_KEY } from '@/hooks/query-keys';
import { useServices } from '@/hooks/use-services';
import type { BoilerModel } from '@/utils/catalogue/boiler-model';
import { listRecentBoilers, recordRecentBoiler } from '@/utils/catalogue/recent-boilers-repository';

const RECENT_BOILERS_KEY = [CATALOGUE_KEY, 'recentBoilers'];

export function useRecentBoilers(): UseQueryResult<BoilerModel[]> {
  const { database } = useServices();
  return useQuery({ queryKey: RECENT_BOILERS_KEY, queryFn: () => listRecentBoilers(database) });
}

/** Puts the model first among the recent boilers when the calling screen opens. */
export function useRecordRecentBoiler(boilerModelId: string): void {
  const { database } = useServices();
  const queryClient = useQueryClient();
  const { mutate: recordBoiler } = useMutation({
    mutationFn: (id: string) => recordRecentBoiler(database, id),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: RECENT_BOILERS_KEY }),
    meta: { errorMessage: "Couldn't add this to your recent boilers – check the phone's free storage" },
  });

  useEffect(() => recordBoiler(boilerModelId), [boilerModelId, recordBoiler]);
}
