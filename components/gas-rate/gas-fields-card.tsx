import type { ReactElement, ReactNode } from 'react';
import { Card } from '@/components/ui/card';
import { DecimalField } from '@/components/ui/decimal-field';
import { useGasRateDraft, useGasRateForm } from '@/hooks/gas-rate/use-gas-rate-draft';
import type { GasRateErrors } from '@/utils/gas-rate/evaluate-draft';
import { ExpectedRateFields } from './expected-rate-fields';

export function GasFieldsCard({ errors, children }: { errors: GasRateErrors; children: ReactNode }): ReactElement {
  const { cvMJ } = useGasRateDraft();
  const { setValue } = useGasRateForm();

  function changeCv(text: string): void {
    setValue('cvMJ', text);
    setValue('isCvTyped', true);
  }

  return (
    <Card>
      {children}
      <DecimalField label="Calorific value" unit="MJ/m³" value={cvMJ} error={errors.cvMJ} onChangeText={changeCv} />
      <ExpectedRateFields error={errors.expectedKw} />
    </Card>
  );
}
