import { router, useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { isTestRunning } from '@/utils/gas-rate/measurement';
import { useGasRateForm } from './use-gas-rate-draft';

/** Opens Gas Rate over Home when the app was killed in the middle of a test. */
export function useReturnToRunningTest(): void {
  const { getValues } = useGasRateForm();
  const isFocused = useIsFocused();

  useEffect(() => {
    const { measurement, subject } = getValues();
    if (isFocused && isTestRunning(measurement)) router.push({ pathname: '/gas-rate', params: subject });
  }, [getValues, isFocused]);
}
