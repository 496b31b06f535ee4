import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { CATALOGUE_KEY } from '@/hooks/query-keys';
import { useDebouncedText } from '@/hooks/use-debounced-text';
import { useServices } from '@/hooks/use-services';
import { searchBoilers, type BoilerSearchResult } from '@/utils/search/search-boilers';

export function useBoilerSearch(typedQuery: string, manufacturer: string | null): UseQueryResult<BoilerSearchResult> {
  const { database } = useServices();
  const query = useDebouncedText(typedQuery);
  return useQuery({
    queryKey: [CATALOGUE_KEY, 'search', query, manufacturer],
    queryFn: () => searchBoilers(database, { query, manufacturer }),
    placeholderData: keepPreviousData,
  });
}
