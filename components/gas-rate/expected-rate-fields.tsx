import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { DecimalField } from '@/components/ui/decimal-field';
import { SwitchRow } from '@/components/ui/switch-row';
import { useGasRateDraft, useGasRateForm } from '@/hooks/gas-rate/use-gas-rate-draft';

export function ExpectedRateFields({ error }: { error: string | undefined }): ReactElement {
  const { expectedKw, isExpectedGross, isExpectedConfirmed } = useGasRateDraft();
  const { setValue } = useGasRateForm();
  const isCatalogueFigure = expectedKw !== '' && !isExpectedConfirmed;
  const [hasTappedConfirm, setHasTappedConfirm] = useState(false);

  function confirmCatalogueFigure(): void {
    setHasTappedConfirm(true);
    setValue('isExpectedConfirmed', true);
  }

  function changeExpectedKw(text: string): void {
    setValue('expectedKw', text);
    setValue('isExpectedConfirmed', true);
  }

  return (
    <>
      <DecimalField
        label="Expected net kW"
        value={expectedKw}
        hint={
          isCatalogueFigure
            ? "From the catalogue. Check it against the badge's maximum net input (hot water, on a combi)."
            : "Optional. The badge's maximum input (hot water, on a combi)."
        }
        error={error}
        onChangeText={changeExpectedKw}
      />
      {isCatalogueFigure ? (
        <Button icon="check-bold" label="Matches the badge" onPress={confirmCatalogueFigure} />
      ) : (
        <SwitchRow
          label="Badge figure is gross"
          hint="Converts it to net"
          isOn={isExpectedGross}
          isUnderLastTap={hasTappedConfirm}
          onChange={(isOn) => setValue('isExpectedGross', isOn)}
        />
      )}
    </>
  );
}
