import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { BoilerAgeResult } from '@/components/age/boiler-age-result';
import { PhotoViewer } from '@/components/camera/photo-viewer';
import { openGasRate } from '@/components/gas-rate/open-gas-rate';
import { Button } from '@/components/ui/button';
import { DiscardGuard } from '@/components/ui/discard-guard';
import { layoutStyles } from '@/components/ui/layout-styles';
import { Screen } from '@/components/ui/screen';
import { showToast } from '@/components/ui/toast';
import { useBoilerMatchPreview, useMatchBoiler } from '@/hooks/scan/use-boiler-match';
import { useScanPhoto } from '@/hooks/scan/use-scan-photo';
import { useCacheScanRecord } from '@/hooks/scan/use-scan-record';
import { badgeFormSchema, toBadgeFields, toBadgeFormValues } from '@/utils/scan/badge-form';
import { hasAnyField, type ScanRecord } from '@/utils/scan/scan-record';
import { BadgeFormFields } from './badge-form-fields';
import { MatchButton } from './match-button';
import { MatchPreview } from './match-preview';
import type { ReviewedScan, SubmitScan } from './reviewed-scan';
import { SaveScanButton } from './save-scan-button';
import { ScanEngineNotice } from './scan-engine-notice';

function openGasRateForScan({ boilerModel, scanRecord }: ReviewedScan): void {
  openGasRate({ boilerModelId: boilerModel?.id, scanRecordId: scanRecord.id });
}

export function ScanResultForm({ scanRecord }: { scanRecord: ScanRecord }): ReactElement {
  const form = useForm({
    defaultValues: toBadgeFormValues(scanRecord),
    resolver: zodResolver(badgeFormSchema),
    mode: 'onTouched',
  });
  const fields = useWatch({ control: form.control, compute: toBadgeFields });
  const matchPreview = useBoilerMatchPreview({ ...fields, rawText: scanRecord.rawText }).data;
  const matchMutation = useMatchBoiler();
  const cacheScanRecord = useCacheScanRecord();
  const photo = useScanPhoto(scanRecord.id);

  const submitScan: SubmitScan = (onReviewed) =>
    void form.handleSubmit((values) => {
      const editedRecord = { ...scanRecord, ...toBadgeFields(values) };
      if (!hasAnyField(editedRecord)) return showToast('error', 'Fill in the GC number, or the make and model');
      matchMutation.mutate(editedRecord, {
        onSuccess: (match) => {
          const boilerModel = match.kind === 'EXACT' ? match.boilerModel : null;
          const matchedRecord = { ...editedRecord, matchedModelId: boilerModel?.id ?? null };
          cacheScanRecord(matchedRecord);
          onReviewed({ scanRecord: matchedRecord, match, boilerModel });
        },
      });
    })();
  const markSaved = (): void => form.reset(form.getValues());

  return (
    <Screen
      title={scanRecord.source === 'badge' ? 'Scan Result' : 'Enter boiler'}
      footer={
        <View style={layoutStyles.wrappingRow}>
          <MatchButton submitScan={submitScan} onSaved={markSaved} />
          <SaveScanButton submitScan={submitScan} onSaved={markSaved} />
        </View>
      }
    >
      {photo && <PhotoViewer photo={photo} label="Your photo of the data badge" />}
      {scanRecord.source === 'badge' && <ScanEngineNotice scanRecord={scanRecord} />}
      <BadgeFormFields control={form.control} />
      {hasAnyField(fields) && matchPreview && <MatchPreview match={matchPreview} />}
      <BoilerAgeResult
        evidence={{ ...fields, boilerModel: matchPreview?.kind === 'EXACT' ? matchPreview.boilerModel : null }}
        onAcceptFdCode={(fdCode) => form.setValue('fdCode', fdCode, { shouldDirty: true, shouldValidate: true })}
      />
      <Button icon="meter-gas-outline" label="Gas Rate" onPress={() => submitScan(openGasRateForScan)} />
      <DiscardGuard
        isActive={form.formState.isDirty}
        title="Discard these details?"
        message="What you typed about this boiler has not been saved."
      />
    </Screen>
  );
}
