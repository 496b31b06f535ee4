import type { ReactElement } from 'react';
import { NotFoundScreen } from '@/components/shell/not-found-screen';
import { QueryFallback } from '@/components/ui/query-fallback';
import { Screen } from '@/components/ui/screen';
import { useBoilerModel } from '@/hooks/catalogue/use-catalogue';
import { useScanRecord } from '@/hooks/scan/use-scan-record';
import { BoilerDetail } from './boiler-detail';

interface BoilerDetailScreenProps {
  boilerModelId: string | undefined;
  scanRecordId: string | undefined;
}

export function BoilerDetailScreen({ boilerModelId, scanRecordId }: BoilerDetailScreenProps): ReactElement {
  const modelQuery = useBoilerModel(boilerModelId);
  const scanRecordQuery = useScanRecord(scanRecordId);

  if (!modelQuery.isSuccess || !scanRecordQuery.isSuccess) {
    return (
      <Screen title="Boiler Detail">
        <QueryFallback
          query={modelQuery.isSuccess ? scanRecordQuery : modelQuery}
          errorTitle="Couldn't load this boiler"
        />
      </Screen>
    );
  }
  if (!modelQuery.data) {
    return (
      <NotFoundScreen title="Boiler not found" detail="It isn't in this phone's catalogue. Try Search from Home." />
    );
  }
  return <BoilerDetail key={boilerModelId} boilerModel={modelQuery.data} scanRecord={scanRecordQuery.data} />;
}
