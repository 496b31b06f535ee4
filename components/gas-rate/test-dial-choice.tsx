import type { ReactElement } from 'react';
import { ChoiceGroup } from '@/components/ui/choice-group';
import { useGasRateDraft, useGasRateForm } from '@/hooks/gas-rate/use-gas-rate-draft';
import { TEST_DIAL_VOLUMES_FT3 } from '@/utils/gas-rate/gas-rate-test';
import type { VolumeFieldsProps } from './reading-fields';

const DIAL_CHOICES = TEST_DIAL_VOLUMES_FT3.map((volumeFt3) => ({ value: volumeFt3, label: `${volumeFt3} ft³` }));

export function TestDialChoice({ errors, isSubmitted }: VolumeFieldsProps): ReactElement {
  const { dialVolumeFt3, measurement } = useGasRateDraft();
  const { setValue } = useGasRateForm();

  return (
    <ChoiceGroup
      label="Test dial size"
      choices={DIAL_CHOICES}
      columnCount={2}
      value={dialVolumeFt3}
      error={measurement.durationSec !== '' || isSubmitted ? errors.dialVolumeFt3 : undefined}
      onChange={(volumeFt3) => setValue('dialVolumeFt3', volumeFt3)}
    />
  );
}
