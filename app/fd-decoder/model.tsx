import type { ReactElement } from 'react';
import { FdModelScreen } from '@/components/age/fd-model-screen';
import { useRouteParameter } from '@/hooks/use-route-parameter';

export default function FdModelRoute(): ReactElement {
  return <FdModelScreen manufacturer={useRouteParameter('manufacturer')} />;
}
