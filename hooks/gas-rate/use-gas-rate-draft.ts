import { createContext, use, useCallback } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useServices } from '@/hooks/use-services';
import type { GasRateDraft } from '@/utils/gas-rate/gas-rate-draft';
import { reduceMeasurement, type MeasurementEvent } from '@/utils/gas-rate/reduce-measurement';

/** The app has one draft, above the navigator: Gas Rate and Meter Scan both edit it. */
export const GasRateFormContext = createContext<UseFormReturn<GasRateDraft> | null>(null);

export function useGasRateForm(): UseFormReturn<GasRateDraft> {
  const form = use(GasRateFormContext);
  if (!form) throw new Error('useGasRateForm was called outside a GasRateFormContext provider');
  return form;
}

export function useGasRateDraft(): GasRateDraft {
  // useWatch types every field as optional, but this form always has all its values.
  return useWatch({ control: useGasRateForm().control }) as GasRateDraft;
}

export function useDispatchMeasurement(): (event: MeasurementEvent) => void {
  const { getValues, setValue } = useGasRateForm();
  const { clock } = useServices();
  return useCallback(
    (event) => {
      setValue('measurement', reduceMeasurement(getValues('measurement'), event));
      setValue('measuredAtMs', clock.getNowMs());
    },
    [clock, getValues, setValue],
  );
}
