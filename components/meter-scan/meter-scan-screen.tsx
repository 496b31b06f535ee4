import type { ReactElement } from 'react';
import { CameraPanel } from '@/components/camera/camera-panel';
import { Button } from '@/components/ui/button';
import { goBack } from '@/components/ui/go-back';
import { LoadingState } from '@/components/ui/loading-state';
import { Screen } from '@/components/ui/screen';
import { useDispatchMeasurement, useGasRateDraft } from '@/hooks/gas-rate/use-gas-rate-draft';
import { useMeterReader } from '@/hooks/gas-rate/use-meter-reader';
import { usePhotoPicker } from '@/hooks/use-photo-picker';
import { READING_POSITIONS, type ReadingPosition } from '@/utils/gas-rate/reading-position';
import { parseDecimal } from '@/utils/text/parse-decimal';
import { ConfirmReadingScreen } from './confirm-reading-screen';

const FRAME_ASPECT_RATIO = 3.5;

export function MeterScanScreen({ position }: { position: ReadingPosition }): ReactElement {
  const { measurement } = useGasRateDraft();
  const dispatch = useDispatchMeasurement();
  const startReading = position === 'end' ? parseDecimal(measurement.startReading) : null;
  const meterReader = useMeterReader(startReading);
  const choosePhoto = usePhotoPicker((uri) => meterReader.mutate({ uri, geometry: null, shutterAtMs: null }));
  const { label, typedEventType, photoEventType } = READING_POSITIONS[position];

  if (meterReader.isSuccess) {
    const { shutterAtMs } = meterReader.data;
    const submitReading = (text: string): void => {
      dispatch(shutterAtMs === null ? { type: typedEventType, text } : { type: photoEventType, text, shutterAtMs });
      goBack();
    };
    return (
      <ConfirmReadingScreen
        label={label}
        scan={meterReader.data}
        startReading={startReading}
        isReplacingTest={position === 'start' && shutterAtMs !== null && measurement.endReading !== ''}
        onRetake={meterReader.reset}
        onConfirm={submitReading}
      />
    );
  }

  return (
    <Screen title="Meter Scan" isScrollable={false}>
      {meterReader.isPending ? (
        <LoadingState message="Reading meter…" />
      ) : (
        <CameraPanel
          purpose="read the gas meter"
          hint="Fit all the digits in the frame"
          frameAspectRatio={FRAME_ASPECT_RATIO}
          onCapture={meterReader.mutate}
          onChoosePhoto={choosePhoto}
          alternatives={<Button icon="dialpad" label="Type the reading" onPress={goBack} />}
        />
      )}
    </Screen>
  );
}
