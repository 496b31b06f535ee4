import type { ReactElement } from 'react';
import { DecimalField } from '@/components/ui/decimal-field';
import { SwitchRow } from '@/components/ui/switch-row';
import { useGasRateDraft, useGasRateForm } from '@/hooks/gas-rate/use-gas-rate-draft';

export function ExpectedRateFields({ error }: { error: string | undefined }): ReactElement {
  const { expectedKw, expectedSource, isExpectedGross } = useGasRateDraft();
  const { setValue } = useGasRateForm();
  const isTyped = expectedSource === 'TYPED';

  function changeExpectedKw(text: string): void {
    setValue('expectedKw', text);
    setValue('expectedSource', 'TYPED');
  }

  return (
    <>
      <DecimalField
        label="Expected net kW"
        value={expectedKw}
        hint={
          isTyped
            ? "Optional. The badge's maximum input (hot water, on a combi)."
            : "From the catalogue. Check it against the badge's maximum net input (hot water, on a combi)."
        }
        error={error}
        onChangeText={changeExpectedKw}
      />
      {/* The catalogue's figure is already net, so only a typed one can be gross. */}
      {isTyped ? (
        <SwitchRow
          label="Badge figure is gross"
          hint="Converts it to net"
          isOn={isExpectedGross}
          onChange={(isOn) => setValue('isExpectedGross', isOn)}
        />
      ) : (
        <SwitchRow
          label="Matches the badge"
          isOn={expectedSource === 'CONFIRMED'}
          onChange={(isOn) => setValue('expectedSource', isOn ? 'CONFIRMED' : 'CATALOGUE')}
        />
      )}
    </>
  );
}
