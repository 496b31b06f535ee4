import {
  keepPreviousData,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { CATALOGUE_KEY } from '@/hooks/query-keys';
import { useServices } from '@/hooks/use-services';
import type { BadgeReading } from '@/utils/badge/badge-fields';
import { matchBoiler, type BoilerMatch } from '@/utils/match/match-boiler';

/** The match to display while the engineer edits. It can lag the fields, so actions call useMatchBoiler. */
export function useBoilerMatchPreview(reading: BadgeReading): UseQueryResult<BoilerMatch> {
  const { database } = useServices();
  return useQuery({
    queryKey: [CATALOGUE_KEY, 'match', reading],
    queryFn: () => matchBoiler(database, reading),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}

export function useMatchBoiler(): UseMutationResult<BoilerMatch, Error, BadgeReading> {
  const { database } = useServices();
  return useMutation({
    mutationFn: (reading) => matchBoiler(database, reading),
    meta: { errorMessage: "Couldn't search the catalogue – try again" },
  });
}
