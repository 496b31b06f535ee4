import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/app-text';
import { layoutStyles } from '@/components/ui/layout-styles';
import { StatusBadge } from '@/components/ui/status-badge';
import { useAnnouncement } from '@/hooks/use-announcement';
import { formatKw, listGasRateFlags } from '@/utils/gas-rate/describe-gas-rate';
import type { GasRateResult } from '@/utils/gas-rate/gas-rate-test';
import { SaveResultButton } from './save-result-button';

/** The footer under a result. It repeats the figure, because the keyboard can hide the result card. */
export function ResultActions({ result }: { result: GasRateResult }): ReactElement {
  const summary = `${formatKw(result.netKw)} net in ${result.durationSec} s`;
  const hasWarning = listGasRateFlags(result).some((flag) => flag.tone === 'warning');
  useAnnouncement(summary);

  return (
    <>
      <View style={[layoutStyles.wrappingRow, styles.summary]}>
        <AppText variant="strong" maxFontSizeMultiplier={1.3}>
          {summary}
        </AppText>
        {hasWarning && <StatusBadge tone="warning" icon="alert" label="Check" />}
      </View>
      <SaveResultButton result={result} />
    </>
  );
}

const styles = StyleSheet.create({
  summary: { justifyContent: 'center', alignItems: 'center' },
});
