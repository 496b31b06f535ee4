import type { ReactElement } from 'react';
import { Card } from '@/components/ui/card';
import { ChoiceGroup } from '@/components/ui/choice-group';
import { DecimalField } from '@/components/ui/decimal-field';
import { useGasRateDraft, useGasRateForm } from '@/hooks/gas-rate/use-gas-rate-draft';
import { useSettings } from '@/hooks/settings/use-settings';
import { gasTypeSchema, type GasType } from '@/utils/catalogue/boiler-model';
import type { GasRateErrors } from '@/utils/gas-rate/evaluate-draft';
import { GAS_PROPERTIES } from '@/utils/gas-rate/gas-properties';
import { getDefaultCv } from '@/utils/gas-rate/gas-rate-draft';
import { ExpectedRateFields } from './expected-rate-fields';

const GAS_TYPE_CHOICES = gasTypeSchema.options.map((value) => ({ value, label: GAS_PROPERTIES[value].label }));

export function GasFieldsCard({ errors }: { errors: GasRateErrors }): ReactElement {
  const { gasType, cvMJ } = useGasRateDraft();
  const { setValue } = useGasRateForm();
  const settings = useSettings();

  function setCv(text: string, isTyped: boolean): void {
    setValue('cvMJ', text);
    setValue('isCvTyped', isTyped);
  }

  function changeGasType(newGasType: GasType): void {
    if (newGasType === gasType) return;
    setValue('gasType', newGasType);
    setCv(getDefaultCv(newGasType, settings), false);
  }

  return (
    <Card>
      <ChoiceGroup
        label="Gas type"
        choices={GAS_TYPE_CHOICES}
        value={gasType}
        error={errors.gasType}
        onChange={changeGasType}
      />
      <DecimalField
        label="Calorific value"
        unit="MJ/m³"
        value={cvMJ}
        error={errors.cvMJ}
        onChangeText={(text) => setCv(text, true)}
      />
      <ExpectedRateFields error={errors.expectedKw} />
    </Card>
  );
}
