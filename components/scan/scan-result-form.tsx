import type { ReactElement } from 'react';
import { View } from 'react-native';
import { BoilerAgeResult } from '@/components/age/boiler-age-result';
import { PhotoViewer } from '@/components/camera/photo-viewer';
import { GuidesSection } from '@/components/guides/guides-section';
import { navigateToGasRate } from '@/components/navigation';
import { Button } from '@/components/ui/button';
import { DiscardGuard } from '@/components/ui/discard-guard';
import { layoutStyles } from '@/components/ui/layout-styles';
import { Screen } from '@/components/ui/screen';
import { useScanPhoto } from '@/hooks/scan/use-scan-photo';
import { useScanReview, type ReviewedScan } from '@/hooks/scan/use-scan-review';
import { hasAnyField, type ScanRecord } from '@/utils/scan/scan-record';
import { BadgeFormFields } from './badge-form-fields';
import { MatchButton } from './match-button';
import { MatchPreview } from './match-preview';
import { SaveScanButton } from './save-scan-button';
import { ScanEngineNotice } from './scan-engine-notice';

function openGasRateForScan({ boilerModel, scanRecord }: ReviewedScan): void {
  navigateToGasRate({ boilerModelId: boilerModel?.id, scanRecordId: scanRecord.id });
}

export function ScanResultForm({ scanRecord }: { scanRecord: ScanRecord }): ReactElement {
  const { form, fields, preview, ...actions } = useScanReview(scanRecord);
  const photo = useScanPhoto(scanRecord.id);
  const boilerModel = preview?.boilerModel ?? null;

  return (
    <Screen
      title={scanRecord.source === 'badge' ? 'Scan Result' : 'Enter boiler'}
      footer={
        <View style={layoutStyles.wrappingRow}>
          <MatchButton {...actions} />
          <SaveScanButton {...actions} />
        </View>
      }
    >
      {photo && <PhotoViewer photo={photo} label="Your photo of the data badge" />}
      {scanRecord.source === 'badge' && <ScanEngineNotice scanRecord={scanRecord} />}
      <BadgeFormFields control={form.control} />
      {hasAnyField(fields) && preview && <MatchPreview {...preview} />}
      <BoilerAgeResult
        evidence={{ ...fields, boilerModel, manufacturer: boilerModel?.manufacturer ?? fields.manufacturer }}
        onAcceptFdCode={(fdCode) => form.setValue('fdCode', fdCode, { shouldDirty: true, shouldValidate: true })}
      />
      <Button icon="meter-gas-outline" label="Gas Rate" onPress={() => actions.submitScan(openGasRateForScan)} />
      {hasAnyField(fields) && preview && !boilerModel && <GuidesSection />}
      <DiscardGuard
        isActive={form.formState.isDirty}
        title="Discard these details?"
        message="What you typed about this boiler has not been saved."
      />
    </Screen>
  );
}
