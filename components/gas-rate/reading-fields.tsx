import { format } from 'date-fns/format';
import { useState, type ReactElement } from 'react';
import { ChoiceGroup } from '@/components/ui/choice-group';
import { useDispatchMeasurement, useGasRateDraft, useGasRateForm } from '@/hooks/gas-rate/use-gas-rate-draft';
import type { GasRateErrors } from '@/utils/gas-rate/evaluate-draft';
import type { Measurement } from '@/utils/gas-rate/measurement';
import type { TimerDurationSec } from '@/utils/settings/settings';
import { TIMER_CHOICES } from './gas-rate-choices';
import { ReadingField } from './reading-field';

export interface VolumeFieldsProps {
  errors: GasRateErrors;
  /** True after a tap on the main action with something missing. */
  isSubmitted: boolean;
}

function getStartHint({ isStartPhotographed, startedAtMs }: Measurement): string {
  if (!isStartPhotographed || startedAtMs === null) {
    return 'Type a reading just ahead of the meter, then tap Start as it gets there';
  }
  return `The test runs from the photo, taken at ${format(startedAtMs, 'HH:mm:ss')}`;
}

/** An empty field is not shown as an error until the engineer has reached it. */
export function ReadingFields({ errors, isSubmitted }: VolumeFieldsProps): ReactElement {
  const { measurement, timerDurationSec } = useGasRateDraft();
  const { setValue } = useGasRateForm();
  const dispatch = useDispatchMeasurement();
  const [isEndVisited, setIsEndVisited] = useState(false);
  const hasStartReading = measurement.startReading !== '';
  const hasEndReading = measurement.endReading !== '';

  function changeTimerDuration(durationSec: TimerDurationSec): void {
    setValue('timerDurationSec', durationSec);
    setValue('isTimerChosen', true);
    // A timed test's duration comes only from its times.
    if (measurement.startedAtMs === null) dispatch({ type: 'DURATION_TYPED', text: String(durationSec) });
  }

  return (
    <>
      <ReadingField
        position="start"
        hint={getStartHint(measurement)}
        error={hasStartReading || hasEndReading || isSubmitted ? errors.startReading : undefined}
      />
      <ChoiceGroup label="Timer" choices={TIMER_CHOICES} value={timerDurationSec} onChange={changeTimerDuration} />
      <ReadingField
        position="end"
        hint={hasStartReading && !hasEndReading ? 'Enter the end reading, or start the timer' : undefined}
        error={hasEndReading || (hasStartReading && isEndVisited) ? errors.endReading : undefined}
        onBlur={() => setIsEndVisited(true)}
      />
    </>
  );
}
