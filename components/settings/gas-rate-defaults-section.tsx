import { useState, type ReactElement } from 'react';
import { ExactAlarmLink } from '@/components/gas-rate/exact-alarm-link';
import { TIMER_CHOICES } from '@/components/gas-rate/gas-rate-choices';
import { Card } from '@/components/ui/card';
import { ChoiceGroup } from '@/components/ui/choice-group';
import { DecimalField } from '@/components/ui/decimal-field';
import { Section } from '@/components/ui/section';
import { useSettings, useUpdateSettings } from '@/hooks/settings/use-settings';
import { createCvSchema, getFieldError } from '@/utils/gas-rate/field-schemas';
import { GAS_PROPERTIES } from '@/utils/gas-rate/gas-properties';

const cvSchema = createCvSchema('natural gas');

interface CvEdit {
  text: string;
  /** Stored again whenever `text` is invalid: typing 395 must not leave 39 as the default. */
  cvBeforeEdit: number;
}

export function GasRateDefaultsSection(): ReactElement {
  const { defaultCv, defaultDurationSec } = useSettings();
  const updateSettings = useUpdateSettings();
  const [cvEdit, setCvEdit] = useState<CvEdit | null>(null);
  const cvText = cvEdit?.text ?? String(defaultCv);
  const cvError = getFieldError(cvSchema.safeParse(cvText));

  function changeCv(text: string): void {
    const cvBeforeEdit = cvEdit?.cvBeforeEdit ?? defaultCv;
    setCvEdit({ text, cvBeforeEdit });
    updateSettings({ defaultCv: Number(cvSchema.safeParse(text).data ?? cvBeforeEdit) });
  }

  return (
    <Section title="Gas rate defaults">
      <Card>
        <DecimalField
          label="Calorific value"
          unit="MJ/m³"
          value={cvText}
          hint={`For natural gas. The usual figure is ${GAS_PROPERTIES['natural gas'].defaultCvMJ}.`}
          error={cvError}
          onChangeText={changeCv}
          onBlur={() => cvError === undefined && setCvEdit(null)}
        />
        <ChoiceGroup
          label="Timer length"
          choices={TIMER_CHOICES}
          value={defaultDurationSec}
          onChange={(durationSec) => updateSettings({ defaultDurationSec: durationSec })}
        />
      </Card>
      <ExactAlarmLink />
    </Section>
  );
}
