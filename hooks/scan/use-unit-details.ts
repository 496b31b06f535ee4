import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import { useServices } from '@/hooks/use-services';
import type { BadgeFields } from '@/utils/badge/badge-fields';
import type { BoilerModel } from '@/utils/catalogue/boiler-model';
import { toBadgeFields, toBadgeFormValues, type BadgeFormValues } from '@/utils/scan/badge-form';
import { createScanRecord, EMPTY_BADGE_READING, hasAnyField, type ScanRecord } from '@/utils/scan/scan-record';
import { useCacheScanRecord } from './use-scan-record';

interface UnitDetails {
  form: UseFormReturn<BadgeFormValues>;
  fields: BadgeFields;
  /** Returns the scan with the typed details, cached for the next screen; null when there is neither. */
  submitScanRecord: () => ScanRecord | null;
}

/** The serial number and FD code of the unit in front of the engineer: scanned, typed, or both. */
export function useUnitDetails(boilerModel: BoilerModel, scanRecord: ScanRecord | null): UnitDetails {
  const services = useServices();
  const cacheScanRecord = useCacheScanRecord();
  const form = useForm({ defaultValues: toBadgeFormValues(scanRecord ?? EMPTY_BADGE_READING) });
  const fields = useWatch({ control: form.control, compute: toBadgeFields });

  function submitScanRecord(): ScanRecord | null {
    if (!scanRecord && !hasAnyField(fields)) return null;
    const editedRecord = { ...(scanRecord ?? createScanRecord(services)), ...fields, matchedModelId: boilerModel.id };
    cacheScanRecord(editedRecord);
    form.reset(form.getValues());
    return editedRecord;
  }

  return { form, fields, submitScanRecord };
}
