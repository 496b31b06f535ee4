import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { FD_CODE_FIELD_PROPS, SERIAL_FIELD_PROPS } from '@/components/age/age-field-props';
import { FormTextField } from '@/components/ui/form-text-field';
import { MAX_BADGE_FIELD_LENGTH, type BadgeFormValues } from '@/utils/scan/badge-form';

export function BadgeFormFields({ control }: { control: Control<BadgeFormValues> }): ReactElement {
  const fieldProps = { control, maxLength: MAX_BADGE_FIELD_LENGTH };
  return (
    <>
      <FormTextField {...fieldProps} name="manufacturer" label="Manufacturer" autoCapitalize="words" />
      <FormTextField {...fieldProps} name="model" label="Model" autoCapitalize="words" />
      <FormTextField {...fieldProps} name="gcNumber" label="GC number" inputMode="numeric" />
      <FormTextField control={control} name="serial" {...SERIAL_FIELD_PROPS} />
      <FormTextField control={control} name="fdCode" {...FD_CODE_FIELD_PROPS} hint="Worcester Bosch only" />
    </>
  );
}
