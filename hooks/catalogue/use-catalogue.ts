import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { CATALOGUE_KEY } from '@/hooks/query-keys';
import { useServices } from '@/hooks/use-services';
import type { BoilerModel } from '@/utils/catalogue/boiler-model';
import { findBoilerModel, listFdRules, listManufacturers } from '@/utils/catalogue/catalogue-repository';
import type { FdRule } from '@/utils/manufacture-date/fd-rule';

/** Null without an id, or when the catalogue has no such model. */
export function useBoilerModel(id: string | undefined): UseQueryResult<BoilerModel | null> {
  const { database } = useServices();
  return useQuery({
    queryKey: [CATALOGUE_KEY, 'boilerModel', id],
    queryFn: () => (id === undefined ? null : findBoilerModel(database, id)),
  });
}

export function useManufacturers(): UseQueryResult<string[]> {
  const { database } = useServices();
  return useQuery({ queryKey: [CATALOGUE_KEY, 'manufacturers'], queryFn: () => listManufacturers(database) });
}

export function useFdRules(): UseQueryResult<FdRule[]> {
  const { database } = useServices();
  return useQuery({ queryKey: [CATALOGUE_KEY, 'fdRules'], queryFn: () => listFdRules(database), staleTime: Infinity });
}
