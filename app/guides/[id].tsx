import type { ReactElement } from 'react';
import { GuideScreen } from '@/components/guides/guide-screen';
import { useRouteParameter } from '@/hooks/use-route-parameter';

export default function GuideRoute(): ReactElement {
  return <GuideScreen guideId={useRouteParameter('id')} isFromGasRate={useRouteParameter('from') === 'gas-rate'} />;
}
