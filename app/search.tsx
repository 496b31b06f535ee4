import type { ReactElement } from 'react';
import { SearchScreen } from '@/components/search/search-screen';
import { useRouteParameter } from '@/hooks/use-route-parameter';

export default function SearchRoute(): ReactElement {
  return <SearchScreen scanRecordId={useRouteParameter('scanRecordId')} />;
}
