import type { ReactElement } from 'react';
import { FdDecoderScreen } from '@/components/age/fd-decoder-screen';
import { useRouteParameter } from '@/hooks/use-route-parameter';

export default function FdDecoderRoute(): ReactElement {
  return <FdDecoderScreen boilerModelId={useRouteParameter('boilerModelId')} />;
}
