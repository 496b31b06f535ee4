import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/app-text';
import { ChoiceGroup, type Choice } from '@/components/ui/choice-group';
import { Notice } from '@/components/ui/notice';
import { useDispatchMeasurement, useGasRateDraft } from '@/hooks/gas-rate/use-gas-rate-draft';
import { useServices } from '@/hooks/use-services';

type EndTimeEventType = 'READ_AT_ALERT' | 'READING_NOW';

const END_TIME_CHOICES: Choice<EndTimeEventType>[] = [
  { value: 'READ_AT_ALERT', label: 'I read it at the alert' },
  { value: 'READING_NOW', label: 'Reading it now' },
];

export function EndTimeChoice(): ReactElement {
  const { clock, timerAlerter } = useServices();
  const { alertAtMs, endedAtMs } = useGasRateDraft().measurement;
  const dispatch = useDispatchMeasurement();
  const chosenEventType = endedAtMs === alertAtMs ? 'READ_AT_ALERT' : 'READING_NOW';
  const canAlertLate = timerAlerter.openExactAlarmSettings !== null;

  return (
    <>
      {endedAtMs === null && canAlertLate && (
        <Notice message="Swiped the alert away?" detail="It may have come late, so read the meter again now." />
      )}
      <ChoiceGroup<EndTimeEventType>
        label="When did you read the meter?"
        choices={END_TIME_CHOICES}
        columnCount={1}
        value={endedAtMs === null ? null : chosenEventType}
        onChange={(type) => dispatch({ type, nowMs: clock.getNowMs() })}
      />
      <AppText variant="caption" color="secondaryText">
        Waiting for the next digit? Tap “Reading it now” as it changes.
      </AppText>
    </>
  );
}
