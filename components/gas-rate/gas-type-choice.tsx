import type { ReactElement } from 'react';
import { ChoiceGroup } from '@/components/ui/choice-group';
import { useGasRateDraft, useGasRateForm } from '@/hooks/gas-rate/use-gas-rate-draft';
import { useSettings } from '@/hooks/settings/use-settings';
import type { GasType } from '@/utils/catalogue/boiler-model';
import { getDefaultCv } from '@/utils/gas-rate/gas-rate-draft';
import { GAS_TYPE_CHOICES } from './gas-rate-choices';

export function GasTypeChoice({ error }: { error: string | undefined }): ReactElement {
  const { gasType } = useGasRateDraft();
  const { setValue } = useGasRateForm();
  const settings = useSettings();

  function changeGasType(newGasType: GasType): void {
    if (newGasType === gasType) return;
    setValue('gasType', newGasType);
    setValue('cvMJ', getDefaultCv(newGasType, settings));
    setValue('isCvTyped', false);
  }

  return (
    <ChoiceGroup label="Gas type" choices={GAS_TYPE_CHOICES} value={gasType} error={error} onChange={changeGasType} />
  );
}
