import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useServices } from '@/hooks/use-services';

/** Keeps the scheduled notification in step with the countdown; `alertAtMs` is null when none is running. */
export function useTimerNotification(alertAtMs: number | null): void {
  const { timerAlerter, clock } = useServices();
  // One scope, so that a quick Cancel runs after the scheduling that it undoes.
  const scope = { id: 'timerNotification' };
  const { mutate: scheduleNotification } = useMutation({
    mutationFn: (timeMs: number) => timerAlerter.scheduleNotification(timeMs),
    scope,
    meta: { errorMessage: "Couldn't set the notification – keep Flueprint open until zero" },
  });
  const { mutate: cancelNotification } = useMutation({
    mutationFn: () => timerAlerter.cancelNotification(),
    scope,
    meta: { errorMessage: "Couldn't cancel the timer's notification – ignore it if it appears" },
  });

  useEffect(() => {
    if (alertAtMs === null) return;
    if (alertAtMs > clock.getNowMs()) scheduleNotification(alertAtMs);
    return () => cancelNotification();
  }, [alertAtMs, cancelNotification, clock, scheduleNotification]);
}
