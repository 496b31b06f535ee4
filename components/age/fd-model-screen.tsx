import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { BoilerSearch } from '@/components/search/boiler-search';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';

function returnToDecoder(boilerModelId: string): void {
  router.dismissTo({ pathname: '/fd-decoder', params: { boilerModelId } });
}

export function FdModelScreen({ manufacturer }: { manufacturer: string | undefined }): ReactElement {
  return (
    <Screen
      title="Choose model"
      isScrollable={false}
      footer={<Button label="Any model" onPress={() => returnToDecoder('')} />}
    >
      <BoilerSearch fixedManufacturer={manufacturer} onSelect={({ id }) => returnToDecoder(id)} />
    </Screen>
  );
}
