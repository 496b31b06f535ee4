import type { ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { FD_CODE_FIELD_PROPS, SERIAL_FIELD_PROPS } from '@/components/age/age-field-props';
import { BoilerAgeResult } from '@/components/age/boiler-age-result';
import { FormTextField } from '@/components/ui/form-text-field';
import { Notice } from '@/components/ui/notice';
import { Section } from '@/components/ui/section';
import type { BadgeFields } from '@/utils/badge/badge-fields';
import type { BoilerModel } from '@/utils/catalogue/boiler-model';
import { isOtherProductSerial } from '@/utils/catalogue/product-code';
import type { BadgeFormValues } from '@/utils/scan/badge-form';

interface BoilerAgeSectionProps {
  form: UseFormReturn<BadgeFormValues>;
  fields: BadgeFields;
  boilerModel: BoilerModel;
}

export function BoilerAgeSection({ form, fields, boilerModel }: BoilerAgeSectionProps): ReactElement {
  return (
    <Section title="Age">
      <FormTextField control={form.control} name="serial" {...SERIAL_FIELD_PROPS} />
      {isOtherProductSerial(fields.serial ?? '', boilerModel.barcodeCodes) && (
        <Notice tone="warning" message="This serial number has another model's product number – check the badge" />
      )}
      {boilerModel.fdRuleId !== null && <FormTextField control={form.control} name="fdCode" {...FD_CODE_FIELD_PROPS} />}
      <BoilerAgeResult
        evidence={{ ...fields, manufacturer: boilerModel.manufacturer, boilerModel }}
        onAcceptFdCode={(fdCode) => form.setValue('fdCode', fdCode)}
      />
    </Section>
  );
}
