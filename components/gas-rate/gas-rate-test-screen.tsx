import type { ReactElement } from 'react';
import { DiscardGuard } from '@/components/ui/discard-guard';
import { useDispatchMeasurement, useGasRateDraft } from '@/hooks/gas-rate/use-gas-rate-draft';
import { useRunningTest } from '@/hooks/gas-rate/use-running-test';
import { isTestRunning, type Measurement } from '@/utils/gas-rate/measurement';
import { CountdownOverlay } from './countdown-overlay';
import { EndPromptOverlay } from './end-prompt-overlay';
import { GasRateForm, type GasRateFormProps } from './gas-rate-form';
import { StopwatchOverlay } from './stopwatch-overlay';

function renderOverlay({ phase, startedAtMs, alertAtMs }: Measurement): ReactElement | null {
  if (startedAtMs === null) return null;
  if (phase === 'STOPWATCH') return <StopwatchOverlay startedAtMs={startedAtMs} />;
  if (alertAtMs === null) return null;
  if (phase === 'COUNTDOWN') return <CountdownOverlay startedAtMs={startedAtMs} alertAtMs={alertAtMs} />;
  return phase === 'END_PROMPT' ? <EndPromptOverlay startedAtMs={startedAtMs} alertAtMs={alertAtMs} /> : null;
}

/** The form, or the overlay that takes its place while a test is timed. */
export function GasRateTestScreen(formProps: GasRateFormProps): ReactElement {
  const { measurement } = useGasRateDraft();
  const dispatch = useDispatchMeasurement();
  useRunningTest();

  return (
    <>
      {renderOverlay(measurement) ?? <GasRateForm {...formProps} />}
      <DiscardGuard
        isActive={isTestRunning(measurement)}
        title="Discard the running test?"
        message="The timer stops, and there will be no result."
        onDiscard={() => dispatch({ type: 'CANCELLED' })}
      />
    </>
  );
}
