import prettyBytes from 'pretty-bytes';
import type { ReactElement } from 'react';
import { Notice } from '@/components/ui/notice';
import { useFreeBytes } from '@/hooks/documents/use-documents';
import { LOW_STORAGE_BYTES } from '@/utils/documents/document-storage';

/** Warns when free storage is low, or would be after downloading `plannedBytes`. */
export function LowStorageNotice({ plannedBytes = 0 }: { plannedBytes?: number }): ReactElement | null {
  const freeBytes = useFreeBytes();
  if (freeBytes === null || freeBytes - plannedBytes >= LOW_STORAGE_BYTES) return null;

  const limit = prettyBytes(LOW_STORAGE_BYTES);
  return (
    <Notice
      tone="warning"
      message={freeBytes < LOW_STORAGE_BYTES ? `Less than ${limit} free` : `This would leave less than ${limit} free`}
      detail={`This phone has ${prettyBytes(freeBytes)} left. Delete manuals or other files that you don't need.`}
    />
  );
}
