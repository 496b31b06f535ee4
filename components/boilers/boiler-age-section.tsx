import type { ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { FD_CODE_FIELD_PROPS, SERIAL_FIELD_PROPS } from '@/components/age/age-field-props';
import { BoilerAgeResult } from '@/components/age/boiler-age-result';
import { FormTextField } from '@/components/ui/form-text-field';
import { Section } from '@/components/ui/section';
import type { AgeEvidence } from '@/utils/manufacture-date/get-boiler-age';
import type { BadgeFormValues } from '@/utils/scan/badge-form';

interface BoilerAgeSectionProps {
  form: UseFormReturn<BadgeFormValues>;
  evidence: AgeEvidence;
}

export function BoilerAgeSection({ form, evidence }: BoilerAgeSectionProps): ReactElement {
  return (
    <Section title="Age">
      <FormTextField control={form.control} name="serial" {...SERIAL_FIELD_PROPS} />
      {Boolean(evidence.boilerModel?.fdRuleId) && (
        <FormTextField control={form.control} name="fdCode" {...FD_CODE_FIELD_PROPS} />
      )}
      <BoilerAgeResult evidence={evidence} onAcceptFdCode={(fdCode) => form.setValue('fdCode', fdCode)} />
    </Section>
  );
}
