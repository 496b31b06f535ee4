import { useState } from 'react';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import { useServices } from '@/hooks/use-services';
import type { BadgeFields } from '@/utils/badge/badge-fields';
import { toBadgeFields, toBadgeFormValues, type BadgeFormValues } from '@/utils/scan/badge-form';
import { createScanRecord, hasAnyField, type ScanRecord } from '@/utils/scan/scan-record';

interface UnitDetails {
  form: UseFormReturn<BadgeFormValues>;
  fields: BadgeFields;
  /** The scan with the typed details, unsaved; null when there is neither. */
  editedRecord: ScanRecord | null;
}

/** The serial number and FD code of the unit in front of the engineer: scanned, typed, or both. */
export function useUnitDetails(boilerModelId: string, scanRecord: ScanRecord | null): UnitDetails {
  const services = useServices();
  const [initialRecord] = useState(() => scanRecord ?? createScanRecord(services));
  const form = useForm({ defaultValues: toBadgeFormValues(initialRecord) });
  const fields = useWatch({ control: form.control, compute: toBadgeFields });
  const editedRecord = { ...initialRecord, ...fields, matchedModelId: boilerModelId };
  return { form, fields, editedRecord: scanRecord || hasAnyField(fields) ? editedRecord : null };
}
