import type { ReactElement } from 'react';
import { ManualViewerScreen } from '@/components/documents/manual-viewer-screen';
import { useRouteParameter } from '@/hooks/use-route-parameter';

export default function ManualViewerRoute(): ReactElement {
  return <ManualViewerScreen documentId={useRouteParameter('id')} />;
}
