import type { ReactElement, ReactNode } from 'react';
import { GasRateFormContext } from '@/hooks/gas-rate/use-gas-rate-draft';
import { useDraftAtLaunch, useStoredGasRateForm } from '@/hooks/gas-rate/use-stored-gas-rate-form';
import { BLANK_DRAFT } from '@/utils/gas-rate/gas-rate-draft';

/** Must be inside StartupGate, which waits for the stored draft. */
export function GasRateDraftProvider({ children }: { children: ReactNode }): ReactElement {
  const form = useStoredGasRateForm(useDraftAtLaunch().data ?? BLANK_DRAFT);
  return <GasRateFormContext value={form}>{children}</GasRateFormContext>;
}
