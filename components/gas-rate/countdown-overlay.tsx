import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { MAIN_ACTION_HEIGHT, SPACING } from '@/components/ui/theme';
import { useCountdown } from '@/hooks/gas-rate/use-countdown';
import { useDispatchMeasurement, useGasRateDraft } from '@/hooks/gas-rate/use-gas-rate-draft';
import { METER_UNITS } from '@/utils/gas-rate/describe-gas-rate';
import { ProgressRing } from './progress-ring';

export function CountdownOverlay({ startedAtMs, alertAtMs }: { startedAtMs: number; alertAtMs: number }): ReactElement {
  const { measurement, meterType } = useGasRateDraft();
  const dispatch = useDispatchMeasurement();
  const remainingMs = useCountdown(alertAtMs);
  const remainingSec = Math.ceil(remainingMs / 1000);

  return (
    <Screen
      title="Timer"
      footer={
        <Button
          icon="close"
          label="Cancel"
          style={styles.cancelButton}
          onPress={() => dispatch({ type: 'CANCELLED' })}
        />
      }
    >
      <View style={styles.centered}>
        <View accessible role="timer" aria-label={`${remainingSec} seconds left`}>
          <ProgressRing fraction={remainingMs / (alertAtMs - startedAtMs)} />
          <View style={[StyleSheet.absoluteFill, styles.centered]}>
            <AppText variant="countdown">{remainingSec}</AppText>
          </View>
        </View>
        <View accessible>
          <AppText variant="label" color="secondaryText" isCentered>
            Started at
          </AppText>
          <AppText variant="title" isCentered>
            {measurement.startReading} {METER_UNITS[meterType]}
          </AppText>
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  centered: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.medium },
  cancelButton: { minHeight: MAIN_ACTION_HEIGHT },
});
