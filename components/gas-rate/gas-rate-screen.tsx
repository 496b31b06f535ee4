import type { ReactElement } from 'react';
import { QueryFallback } from '@/components/ui/query-fallback';
import { Screen } from '@/components/ui/screen';
import { useBoilerModel } from '@/hooks/catalogue/use-catalogue';
import { useScanRecord } from '@/hooks/scan/use-scan-record';
import { toDraftBoiler } from '@/utils/gas-rate/draft-boiler';
import type { GasRateSubject } from '@/utils/gas-rate/gas-rate-draft';
import { DraftOpener } from './draft-opener';

export function GasRateScreen(subject: GasRateSubject): ReactElement {
  const modelQuery = useBoilerModel(subject.boilerModelId);
  const scanRecordQuery = useScanRecord(subject.scanRecordId);

  if (!modelQuery.isSuccess || !scanRecordQuery.isSuccess) {
    return (
      <Screen title="Gas Rate">
        <QueryFallback
          query={modelQuery.isSuccess ? scanRecordQuery : modelQuery}
          errorTitle="Couldn't load this boiler"
        />
      </Screen>
    );
  }
  const boiler = toDraftBoiler(modelQuery.data, scanRecordQuery.data);
  return <DraftOpener key={JSON.stringify(subject)} context={{ subject, boiler }} />;
}
