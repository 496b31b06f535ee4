import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { EnterByHandButton } from '@/components/scan/enter-by-hand-button';
import { Button } from '@/components/ui/button';

export function FindBoilerButtons(): ReactElement {
  return (
    <>
      <Button icon="line-scan" label="Scan a data badge" onPress={() => router.push('/scan')} />
      <Button icon="magnify" label="Search for the boiler" onPress={() => router.push('/search')} />
      <EnterByHandButton />
    </>
  );
}
