import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { navigateToBoiler, navigateToScanResult } from '@/components/navigation';
import { Button } from '@/components/ui/button';
import { layoutStyles } from '@/components/ui/layout-styles';
import { useCacheScanRecord, useScanRecord } from '@/hooks/scan/use-scan-record';
import type { Job } from '@/utils/jobs/job';

export function JobBoilerButtons({ job }: { job: Job }): ReactElement {
  const { id, boiler, boilerModelId, serial, fdCode } = job;
  const scanRecord = useScanRecord(job.scanRecordId ?? undefined).data;
  const cacheScanRecord = useCacheScanRecord();

  /** Gives the next screen the job's scan with the codes as corrected on the job, and returns its id. */
  function cacheCorrectedScan(): string | undefined {
    if (scanRecord) cacheScanRecord({ ...scanRecord, serial: serial || null, fdCode: fdCode || null });
    return scanRecord?.id;
  }

  return (
    <View style={layoutStyles.wrappingRow}>
      {boilerModelId !== null && (
        <Button
          icon="book-open-variant"
          label="Manuals"
          style={layoutStyles.grow}
          onPress={() => navigateToBoiler(boilerModelId, cacheCorrectedScan())}
        />
      )}
      {boiler && boilerModelId === null && (
        <Button
          icon="pencil-outline"
          label="Edit"
          aria-label="Edit boiler details"
          style={layoutStyles.grow}
          onPress={() => navigateToScanResult(cacheCorrectedScan())}
        />
      )}
      {!boiler && (
        <Button icon="line-scan" label="Scan badge" style={layoutStyles.grow} onPress={() => router.push('/scan')} />
      )}
      <Button
        icon={boiler ? 'swap-horizontal' : 'magnify'}
        label={boiler ? 'Change' : 'Search'}
        aria-label={boiler ? 'Change boiler' : 'Search for the boiler'}
        style={layoutStyles.grow}
        onPress={() => router.push({ pathname: '/jobs/[id]/boiler', params: { id } })}
      />
    </View>
  );
}
