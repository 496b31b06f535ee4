import { onlineManager, useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { useServices } from '@/hooks/use-services';
import { readBadgePhoto, resizeBadgePhoto } from '@/utils/scan/read-badge-photo';
import { createScanRecord } from '@/utils/scan/scan-record';
import { useCacheScanPhoto } from './use-scan-photo';
import { useCacheScanRecord } from './use-scan-record';

interface BadgeReader {
  isReading: boolean;
  isWaitingForCloud: boolean;
  readPhoto: (sourceUri: string) => void;
  skipCloud: () => void;
  cancelReading: () => void;
}

interface ReadAttempt {
  sourceUri: string;
  cloudController: AbortController;
  isCancelled: boolean;
}

function cancelAttempt(attempt: ReadAttempt | null): void {
  if (!attempt) return;
  attempt.isCancelled = true;
  attempt.cloudController.abort();
}

/** Reads badge photos. `onRead` receives the id of the unsaved scan record; a cancelled reading never calls it. */
export function useBadgeReader(onRead: (scanRecordId: string) => void): BadgeReader {
  const services = useServices();
  const cacheScanRecord = useCacheScanRecord();
  const cacheScanPhoto = useCacheScanPhoto();
  const attemptRef = useRef<ReadAttempt>(null);
  const [isCloudSkipped, setIsCloudSkipped] = useState(false);

  const readMutation = useMutation({
    mutationFn: async (attempt: ReadAttempt) => {
      const photo = await resizeBadgePhoto(services.imageProcessor, attempt.sourceUri);
      const reading = await readBadgePhoto(services, photo.uri, attempt.cloudController.signal).catch(
        (error: unknown) => {
          services.imageProcessor.deletePhoto(photo.uri);
          throw error;
        },
      );
      if (attempt.isCancelled) return services.imageProcessor.deletePhoto(photo.uri);

      const scanRecord = createScanRecord(services, { ...reading, source: 'badge' });
      cacheScanRecord(scanRecord);
      cacheScanPhoto(scanRecord.id, photo);
      onRead(scanRecord.id);
    },
    meta: { errorMessage: "Couldn't read that photo – try again, or use Search" },
  });

  useEffect(() => () => cancelAttempt(attemptRef.current), []);

  function skipCloud(): void {
    attemptRef.current?.cloudController.abort();
    setIsCloudSkipped(true);
  }

  return {
    isReading: readMutation.isPending,
    isWaitingForCloud: readMutation.isPending && !isCloudSkipped,
    readPhoto: (sourceUri) => {
      attemptRef.current = { sourceUri, cloudController: new AbortController(), isCancelled: false };
      setIsCloudSkipped(false);
      if (!services.apiClient || !onlineManager.isOnline()) skipCloud();
      readMutation.mutate(attemptRef.current);
    },
    skipCloud,
    cancelReading: () => {
      cancelAttempt(attemptRef.current);
      readMutation.reset();
    },
  };
}
