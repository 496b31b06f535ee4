import type { ReactElement } from 'react';
import { View } from 'react-native';
import { BoilerDocumentsSection } from '@/components/documents/boiler-documents-section';
import { openGasRate } from '@/components/gas-rate/open-gas-rate';
import { GuidesSection } from '@/components/guides/guides-section';
import { EarlierJobsSection } from '@/components/jobs/earlier-jobs-section';
import { openJob } from '@/components/jobs/open-job';
import { Button } from '@/components/ui/button';
import { DiscardGuard } from '@/components/ui/discard-guard';
import { layoutStyles } from '@/components/ui/layout-styles';
import { Screen } from '@/components/ui/screen';
import { useRecordRecentBoiler } from '@/hooks/catalogue/use-recent-boilers';
import { useStartJob } from '@/hooks/jobs/use-job-mutations';
import { useUnitDetails } from '@/hooks/scan/use-unit-details';
import type { BoilerModel } from '@/utils/catalogue/boiler-model';
import type { ScanRecord } from '@/utils/scan/scan-record';
import { BoilerAgeSection } from './boiler-age-section';
import { BoilerFactsCard } from './boiler-facts-card';

interface BoilerDetailProps {
  boilerModel: BoilerModel;
  scanRecord: ScanRecord | null;
}

export function BoilerDetail({ boilerModel, scanRecord }: BoilerDetailProps): ReactElement {
  const { form, fields, submitScanRecord } = useUnitDetails(boilerModel, scanRecord);
  const startMutation = useStartJob();
  useRecordRecentBoiler(boilerModel.id);

  return (
    <Screen
      title="Boiler Detail"
      footer={
        <View style={layoutStyles.wrappingRow}>
          <Button
            icon="meter-gas-outline"
            label="Gas Rate"
            style={layoutStyles.wrappingCell}
            onPress={() => openGasRate({ boilerModelId: boilerModel.id, scanRecordId: submitScanRecord()?.id })}
          />
          <Button
            variant="main"
            label="Start job"
            isBusy={startMutation.isPending}
            style={layoutStyles.wrappingCell}
            onPress={() =>
              startMutation.mutate({ boilerModel, scanRecord: submitScanRecord() }, { onSuccess: openJob })
            }
          />
        </View>
      }
    >
      <BoilerFactsCard boilerModel={boilerModel} />
      <BoilerAgeSection form={form} evidence={{ ...fields, manufacturer: boilerModel.manufacturer, boilerModel }} />
      <BoilerDocumentsSection boilerModel={boilerModel} />
      <GuidesSection />
      <EarlierJobsSection serial={fields.serial} />
      <DiscardGuard
        isActive={form.formState.dirtyFields.serial === true}
        title="Discard the serial number?"
        message="It is kept only when you start a job on this boiler."
      />
    </Screen>
  );
}
