import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { layoutStyles } from '@/components/ui/layout-styles';
import { StatusBadge } from '@/components/ui/status-badge';
import { useGasRateDraft } from '@/hooks/gas-rate/use-gas-rate-draft';
import { useAnnouncement } from '@/hooks/use-announcement';
import { formatKw, listGasRateFlags } from '@/utils/gas-rate/describe-gas-rate';
import type { DraftEvaluation } from '@/utils/gas-rate/evaluate-draft';
import { GAS_PROPERTIES } from '@/utils/gas-rate/gas-properties';
import type { GasRateDraft } from '@/utils/gas-rate/gas-rate-draft';
import { SaveResultButton } from './save-result-button';
import { StartTimingButton } from './start-timing-button';

interface GasRateFooterProps extends DraftEvaluation {
  jobId: string | undefined;
  /** Called when the main action needs a field to be put right first. */
  onRefused: () => void;
}

function formatGasSettings({ gasType, cvMJ, expectedKw }: GasRateDraft): string {
  if (gasType === null) return 'Gas type not chosen';
  return [GAS_PROPERTIES[gasType].label, `CV ${cvMJ}`, expectedKw && `${expectedKw} kW`].filter(Boolean).join(' · ');
}

/** The main action, under one line that the keyboard cannot hide: the result, or else the settings it will use. */
export function GasRateFooter({ result, errors, jobId, onRefused }: GasRateFooterProps): ReactElement {
  const draft = useGasRateDraft();
  const summary = result ? `${formatKw(result.netKw)} net in ${result.durationSec} s` : formatGasSettings(draft);
  const hasWarning = result && listGasRateFlags(result, draft.boiler?.fuel).some((flag) => flag.tone === 'warning');
  useAnnouncement(summary);

  // Starting again would discard a finished measurement that only lacks another field.
  const isMeasured = draft.isTestDial
    ? draft.measurement.durationSec !== ''
    : !errors.startReading && !errors.endReading;
  return (
    <>
      <View style={[layoutStyles.wrappingRow, styles.summary]}>
        <AppText
          variant={result ? 'strong' : 'label'}
          isCentered
          maxFontSizeMultiplier={1.3}
          style={layoutStyles.shrink}
        >
          {summary}
        </AppText>
        {hasWarning && <StatusBadge tone="warning" icon="alert" label="Check" />}
      </View>
      {result && <SaveResultButton result={result} jobId={jobId} />}
      {!result && isMeasured && <Button variant="main" label="Show what's missing" onPress={onRefused} />}
      {!result && !isMeasured && <StartTimingButton onRefused={onRefused} />}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { justifyContent: 'center', alignItems: 'center' },
});
