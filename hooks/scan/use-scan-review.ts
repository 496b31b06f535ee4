import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import { useBoilerModel } from '@/hooks/catalogue/use-catalogue';
import type { BadgeFields } from '@/utils/badge/badge-fields';
import type { BoilerModel } from '@/utils/catalogue/boiler-model';
import type { BoilerMatch } from '@/utils/match/match-boiler';
import { badgeFormSchema, toBadgeFields, toBadgeFormValues, type BadgeFormValues } from '@/utils/scan/badge-form';
import { hasAnyField, type ScanRecord } from '@/utils/scan/scan-record';
import { useBoilerMatchPreview, useMatchBoiler } from './use-boiler-match';
import { useCacheScanRecord } from './use-scan-record';

/** A scan with the engineer's edits, matched against the catalogue and not yet saved. */
export interface ReviewedScan {
  scanRecord: ScanRecord;
  match: BoilerMatch;
  /** The exact match, or the model that the engineer has already picked for these fields. */
  boilerModel: BoilerModel | null;
}

export interface ScanReview {
  form: UseFormReturn<BadgeFormValues>;
  fields: BadgeFields;
  /** For display. Undefined until the first match has run. */
  preview: Omit<ReviewedScan, 'scanRecord'> | undefined;
  /** Validates and matches the fields. It calls `onReviewed` only when they are valid. */
  submitScan: (onReviewed: (scan: ReviewedScan) => void) => void;
  /** Call once the fields are stored, so that the form is no longer dirty. */
  markSaved: () => void;
}

const IDENTIFYING_FIELDS = ['manufacturer', 'model', 'gcNumber', 'serial'] as const;

export function useScanReview(scanRecord: ScanRecord): ScanReview {
  const form = useForm({
    defaultValues: toBadgeFormValues(scanRecord),
    resolver: zodResolver(badgeFormSchema),
    mode: 'onTouched',
  });
  const fields = useWatch({ control: form.control, compute: toBadgeFields });
  const previewMatch = useBoilerMatchPreview({ ...fields, rawText: scanRecord.rawText }).data;
  const matchMutation = useMatchBoiler();
  const cacheScanRecord = useCacheScanRecord();
  const pickedModel = useBoilerModel(scanRecord.matchedModelId ?? undefined).data ?? null;

  function getBoilerModel(match: BoilerMatch): BoilerModel | null {
    if (match.kind === 'EXACT') return match.boilerModel;
    return IDENTIFYING_FIELDS.every((name) => fields[name] === scanRecord[name]) ? pickedModel : null;
  }

  function matchFields(onReviewed: (scan: ReviewedScan) => void): void {
    if (!hasAnyField(fields)) {
      return form.setError(
        'gcNumber',
        { message: 'Fill in the GC number, or the make and model' },
        { shouldFocus: true },
      );
    }
    matchMutation.mutate(
      { ...scanRecord, ...fields },
      {
        onSuccess: (match) => {
          const boilerModel = getBoilerModel(match);
          const matchedRecord = { ...scanRecord, ...fields, matchedModelId: boilerModel?.id ?? null };
          cacheScanRecord(matchedRecord);
          onReviewed({ scanRecord: matchedRecord, match, boilerModel });
        },
      },
    );
  }

  return {
    form,
    fields,
    preview: previewMatch && { match: previewMatch, boilerModel: getBoilerModel(previewMatch) },
    submitScan: (onReviewed) => void form.handleSubmit(() => matchFields(onReviewed))(),
    markSaved: () => form.reset(form.getValues()),
  };
}
