import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { SCAN_RECORDS_KEY } from '@/hooks/query-keys';
import { useServices } from '@/hooks/use-services';
import type { ScanRecord } from '@/utils/scan/scan-record';
import { findScanRecord, saveScanRecord } from '@/utils/scan/scan-record-repository';

// Screens pass a scan to each other by its id, which keeps the serial number out of route parameters.
// Until the engineer confirms it, a scan exists only in the query cache.

const getScanRecordKey = (id: string | undefined): unknown[] => [SCAN_RECORDS_KEY, id];

/** The cached record with this id, else the stored one. Null without an id, or when there is no such record. */
export function useScanRecord(id: string | undefined): UseQueryResult<ScanRecord | null> {
  const { database } = useServices();
  return useQuery({
    queryKey: getScanRecordKey(id),
    queryFn: () => (id === undefined ? null : findScanRecord(database, id)),
    // A refetch would replace an unsaved record with null.
    staleTime: 'static',
  });
}

/** The returned function keeps a record in memory for the next screen, and stores nothing. */
export function useCacheScanRecord(): (scanRecord: ScanRecord) => void {
  const queryClient = useQueryClient();
  return (scanRecord) => void queryClient.setQueryData(getScanRecordKey(scanRecord.id), scanRecord);
}

export function useSaveScanRecord(): UseMutationResult<void, Error, ScanRecord> {
  const { database } = useServices();
  const cacheScanRecord = useCacheScanRecord();
  return useMutation({
    mutationFn: (scanRecord) => saveScanRecord(database, scanRecord),
    onSuccess: (_result, scanRecord) => cacheScanRecord(scanRecord),
  });
}
