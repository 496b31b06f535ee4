import type { ReactElement } from 'react';
import { ChoiceGroup } from '@/components/ui/choice-group';
import { useGasRateDraft, useGasRateForm } from '@/hooks/gas-rate/use-gas-rate-draft';
import { DurationField } from './duration-field';
import type { MeasurementFieldsProps } from './reading-fields';

const DIAL_CHOICES = [0.5, 1, 2, 5].map((volumeFt3) => ({ value: volumeFt3, label: `${volumeFt3} ft³` }));

export function TestDialFields({ errors, isStartRefused }: MeasurementFieldsProps): ReactElement {
  const { dialVolumeFt3, measurement } = useGasRateDraft();
  const { setValue } = useGasRateForm();
  const hasDuration = measurement.durationSec !== '';

  return (
    <>
      <ChoiceGroup
        label="Test dial size"
        choices={DIAL_CHOICES}
        columnCount={2}
        value={dialVolumeFt3}
        error={hasDuration || isStartRefused ? errors.dialVolumeFt3 : undefined}
        onChange={(volumeFt3) => setValue('dialVolumeFt3', volumeFt3)}
      />
      <DurationField
        hint="Start the stopwatch as the pointer passes a mark, or type the time of one full turn"
        error={hasDuration ? errors.durationSec : undefined}
      />
    </>
  );
}
