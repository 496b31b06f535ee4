import type { ReactElement, ReactNode } from 'react';
import { ProcessDownloadsContext, useDownloadQueue } from '@/hooks/documents/use-download-queue';

/** Keeps downloads running whichever screen is open. It needs a migrated database. */
export function DownloadQueueProvider({ children }: { children: ReactNode }): ReactElement {
  return <ProcessDownloadsContext value={useDownloadQueue()}>{children}</ProcessDownloadsContext>;
}
