import type { ReactElement } from 'react';
import { View } from 'react-native';
import { BoilerDocumentsSection } from '@/components/documents/boiler-documents-section';
import { GuidesSection } from '@/components/guides/guides-section';
import { EarlierJobsSection } from '@/components/jobs/earlier-jobs-section';
import { navigateToGasRate } from '@/components/navigation';
import { Button } from '@/components/ui/button';
import { DiscardGuard } from '@/components/ui/discard-guard';
import { layoutStyles } from '@/components/ui/layout-styles';
import { Screen } from '@/components/ui/screen';
import { useRecordRecentBoiler } from '@/hooks/catalogue/use-recent-boilers';
import { useCacheScanRecord } from '@/hooks/scan/use-scan-record';
import { useUnitDetails } from '@/hooks/scan/use-unit-details';
import type { BoilerModel } from '@/utils/catalogue/boiler-model';
import type { ScanRecord } from '@/utils/scan/scan-record';
import { BoilerAgeSection } from './boiler-age-section';
import { BoilerFactsCard } from './boiler-facts-card';
import { StartJobButton } from './start-job-button';

interface BoilerDetailProps {
  boilerModel: BoilerModel;
  scanRecord: ScanRecord | null;
}

export function BoilerDetail({ boilerModel, scanRecord }: BoilerDetailProps): ReactElement {
  const { form, fields, editedRecord } = useUnitDetails(boilerModel.id, scanRecord);
  const cacheScanRecord = useCacheScanRecord();
  useRecordRecentBoiler(boilerModel.id);

  function openGasRateForUnit(): void {
    if (editedRecord) cacheScanRecord(editedRecord);
    navigateToGasRate({ boilerModelId: boilerModel.id, scanRecordId: editedRecord?.id });
  }

  return (
    <Screen
      title="Boiler Detail"
      footer={
        <View style={layoutStyles.wrappingRow}>
          <Button
            icon="meter-gas-outline"
            label="Gas Rate"
            style={layoutStyles.wrappingCell}
            onPress={openGasRateForUnit}
          />
          <StartJobButton
            boilerModel={boilerModel}
            scanRecord={editedRecord}
            onSaved={() => form.reset(form.getValues())}
          />
        </View>
      }
    >
      <BoilerFactsCard boilerModel={boilerModel} />
      <BoilerAgeSection form={form} fields={fields} boilerModel={boilerModel} />
      <BoilerDocumentsSection boilerModel={boilerModel} />
      <GuidesSection />
      <EarlierJobsSection serial={fields.serial} />
      <DiscardGuard
        isActive={form.formState.isDirty}
        title="Discard what you typed?"
        message="A serial number or FD code is kept only when you start a job on this boiler."
      />
    </Screen>
  );
}
