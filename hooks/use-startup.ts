import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { applySeedCatalogue } from '@/utils/catalogue/apply-seed-catalogue';
import { getSeedCatalogue } from '@/utils/catalogue/seed-catalogue';
import { migrateDatabase, type MigrationOutcome } from '@/utils/database/migrate-database';
import { replayJobJournals } from '@/utils/jobs/job-journal-repository';
import { useServices } from './use-services';

/** The work that precedes the first screen. It runs once a launch: 'static' also exempts it from invalidation. */
export function useStartup(): UseQueryResult<MigrationOutcome> {
  const services = useServices();
  return useQuery({
    queryKey: ['startup'],
    staleTime: 'static',
    queryFn: async () => {
      const outcome = await migrateDatabase(services.database);
      if (outcome !== 'UP_TO_DATE') return outcome;
      await applySeedCatalogue(services.database, getSeedCatalogue());
      await replayJobJournals(services);
      services.imageProcessor.deleteAllPhotos();
      return outcome;
    },
  });
}
