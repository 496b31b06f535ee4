import type { ReactElement } from 'react';
import { DownloadsScreen } from '@/components/documents/downloads-screen';

export default function DownloadsRoute(): ReactElement {
  return <DownloadsScreen />;
}
