import { useEffect, useState } from 'react';
import { useServices } from '@/hooks/use-services';

const TICK_INTERVAL_MS = 100;

/** The wall-clock time, refreshed ten times a second. */
export function useNowMs(): number {
  const { clock } = useServices();
  const [nowMs, setNowMs] = useState(clock.getNowMs);

  useEffect(() => {
    const interval = setInterval(() => setNowMs(clock.getNowMs()), TICK_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [clock]);

  return nowMs;
}
