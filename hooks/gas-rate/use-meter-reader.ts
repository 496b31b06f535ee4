import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useServices } from '@/hooks/use-services';
import { readMeterPhoto, type MeterPhotoSource, type MeterScan } from '@/utils/gas-rate/read-meter-photo';

/** Reads meter photos, and deletes them all when the calling screen closes, including one still being read. */
export function useMeterReader(startReading: string | null): UseMutationResult<MeterScan, Error, MeterPhotoSource> {
  const services = useServices();
  const [scanPromises] = useState(() => new Set<Promise<MeterScan>>());

  useEffect(() => {
    async function deletePhotos(): Promise<void> {
      for (const scan of await Promise.allSettled(scanPromises)) {
        if (scan.status === 'fulfilled') services.imageProcessor.deletePhoto(scan.value.photo.uri);
      }
    }
    return () => void deletePhotos();
  }, [scanPromises, services]);

  return useMutation({
    mutationFn: (source) => {
      const scanPromise = readMeterPhoto(services, source, startReading);
      scanPromises.add(scanPromise);
      return scanPromise;
    },
    meta: { errorMessage: "Couldn't open that photo – try again, or type the reading" },
  });
}
