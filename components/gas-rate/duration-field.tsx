import type { ReactElement } from 'react';
import { DecimalField } from '@/components/ui/decimal-field';
import { useDispatchMeasurement, useGasRateDraft } from '@/hooks/gas-rate/use-gas-rate-draft';

export function DurationField({ error, hint }: { error: string | undefined; hint?: string }): ReactElement {
  const { measurement } = useGasRateDraft();
  const dispatch = useDispatchMeasurement();
  return (
    <DecimalField
      label="Duration (seconds)"
      value={measurement.durationSec}
      hint={measurement.endedAtMs === null ? hint : 'Timed by Flueprint'}
      error={error}
      onChangeText={(text) => dispatch({ type: 'DURATION_TYPED', text })}
    />
  );
}
