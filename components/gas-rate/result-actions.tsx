import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/app-text';
import { useAnnouncement } from '@/hooks/use-announcement';
import { formatKw } from '@/utils/gas-rate/describe-gas-rate';
import type { GasRateResult } from '@/utils/gas-rate/gas-rate-test';

export function ResultActions({ result }: { result: GasRateResult; onSaved: () => void }): ReactElement {
  const summary = `${formatKw(result.netKw)} net in ${result.durationSec} s`;
  useAnnouncement(summary);
  return (
    <AppText variant="strong" isCentered>
      {summary}
    </AppText>
  );
}
