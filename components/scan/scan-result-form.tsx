import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { BoilerAgeResult } from '@/components/age/boiler-age-result';
import { PhotoViewer } from '@/components/camera/photo-viewer';
import { DiscardGuard } from '@/components/ui/discard-guard';
import { Screen } from '@/components/ui/screen';
import { showToast } from '@/components/ui/toast';
import { useBoilerMatchPreview, useMatchBoiler } from '@/hooks/scan/use-boiler-match';
import { useScanPhoto } from '@/hooks/scan/use-scan-photo';
import { badgeFormSchema, toBadgeFields, toBadgeFormValues } from '@/utils/scan/badge-form';
import { hasAnyField, type ScanRecord } from '@/utils/scan/scan-record';
import { BadgeFormFields } from './badge-form-fields';
import { MatchButton } from './match-button';
import { MatchPreview } from './match-preview';
import type { SubmitScan } from './reviewed-scan';
import { ScanEngineNotice } from './scan-engine-notice';

export function ScanResultForm({ scanRecord }: { scanRecord: ScanRecord }): ReactElement {
  const form = useForm({
    defaultValues: toBadgeFormValues(scanRecord),
    resolver: zodResolver(badgeFormSchema),
    mode: 'onTouched',
  });
  const fields = useWatch({ control: form.control, compute: toBadgeFields });
  const matchPreview = useBoilerMatchPreview({ ...fields, rawText: scanRecord.rawText }).data;
  const matchMutation = useMatchBoiler();
  const photo = useScanPhoto(scanRecord.id);

  const submitScan: SubmitScan = (onReviewed) =>
    void form.handleSubmit((values) => {
      const editedRecord = { ...scanRecord, ...toBadgeFields(values) };
      if (!hasAnyField(editedRecord)) return showToast('error', 'Fill in the GC number, or the make and model');
      matchMutation.mutate(editedRecord, {
        onSuccess: (match) => {
          const boilerModel = match.kind === 'EXACT' ? match.boilerModel : null;
          onReviewed({ scanRecord: { ...editedRecord, matchedModelId: boilerModel?.id ?? null }, match, boilerModel });
        },
      });
    })();
  const markSaved = (): void => form.reset(form.getValues());

  return (
    <Screen
      title={scanRecord.source === 'badge' ? 'Scan Result' : 'Enter boiler'}
      footer={<MatchButton submitScan={submitScan} onSaved={markSaved} />}
    >
      {photo && <PhotoViewer photo={photo} label="Your photo of the data badge" />}
      {scanRecord.source === 'badge' && <ScanEngineNotice scanRecord={scanRecord} />}
      <BadgeFormFields control={form.control} />
      {hasAnyField(fields) && matchPreview && <MatchPreview match={matchPreview} />}
      <BoilerAgeResult
        evidence={{ ...fields, boilerModel: matchPreview?.kind === 'EXACT' ? matchPreview.boilerModel : null }}
        onAcceptFdCode={(fdCode) => form.setValue('fdCode', fdCode, { shouldDirty: true, shouldValidate: true })}
      />
      <DiscardGuard
        isActive={form.formState.isDirty}
        title="Discard these details?"
        message="What you typed about this boiler has not been saved."
      />
    </Screen>
  );
}
