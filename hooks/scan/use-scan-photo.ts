import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useServices } from '@/hooks/use-services';
import type { Photo } from '@/utils/photos/image-processor';

const getScanPhotoKey = (scanRecordId: string): unknown[] => ['scanPhotos', scanRecordId];

/** The returned function hands a temporary photo to the screen that calls useScanPhoto with the same id. */
export function useCacheScanPhoto(): (scanRecordId: string, photo: Photo) => void {
  const queryClient = useQueryClient();
  return (scanRecordId, photo) => void queryClient.setQueryData(getScanPhotoKey(scanRecordId), photo);
}

/** Returns the scan's photo, if it has one, and deletes the file when the calling screen closes. */
export function useScanPhoto(scanRecordId: string): Photo | undefined {
  const { imageProcessor } = useServices();
  const queryClient = useQueryClient();
  const [photo] = useState(() => queryClient.getQueryData<Photo>(getScanPhotoKey(scanRecordId)));

  useEffect(() => {
    if (photo) return () => imageProcessor.deletePhoto(photo.uri);
  }, [imageProcessor, photo]);

  return photo;
}
