import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { useDispatchMeasurement, useGasRateDraft } from '@/hooks/gas-rate/use-gas-rate-draft';
import { useNowMs } from '@/hooks/gas-rate/use-now';
import { useServices } from '@/hooks/use-services';

export function StopwatchOverlay({ startedAtMs }: { startedAtMs: number }): ReactElement {
  const { clock } = useServices();
  const { dialVolumeFt3 } = useGasRateDraft();
  const dispatch = useDispatchMeasurement();
  const elapsedSec = Math.floor((useNowMs() - startedAtMs) / 1000);
  const stopStopwatch = (): void => dispatch({ type: 'STOPWATCH_STOPPED', nowMs: clock.getNowMs() });

  return (
    <Screen title="Test dial" footer={<Button variant="main" icon="stop" label="Stop" onPress={stopStopwatch} />}>
      <AppText variant="heading" isCentered>
        Tap Stop after one full turn of the {dialVolumeFt3} ft³ dial
      </AppText>
      <View accessible role="timer" aria-label={`${elapsedSec} seconds`} style={styles.display}>
        <AppText variant="countdown">{elapsedSec}</AppText>
        <AppText variant="label" color="secondaryText">
          seconds
        </AppText>
      </View>
      <Button icon="close" label="Cancel" onPress={() => dispatch({ type: 'CANCELLED' })} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  display: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
});
