import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { PhotoViewer } from '@/components/camera/photo-viewer';
import { Button } from '@/components/ui/button';
import { DecimalField } from '@/components/ui/decimal-field';
import { DiscardGuard } from '@/components/ui/discard-guard';
import { layoutStyles } from '@/components/ui/layout-styles';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { countDecimalPlaces, hasDecimalPoint, placeEndDecimalPoint } from '@/utils/gas-rate/decimal-point';
import type { MeterScan } from '@/utils/gas-rate/read-meter-photo';
import { parseDecimal } from '@/utils/text/parse-decimal';
import { DecimalPointSheet } from './decimal-point-sheet';

interface ConfirmReadingScreenProps {
  label: string;
  scan: MeterScan;
  /** Given for an end reading, to place a decimal point that the photo did not show. */
  startReading: string | null;
  /** A start photo begins a new test, which drops an end reading that is already there. */
  isReplacingTest: boolean;
  onRetake: () => void;
  onConfirm: (reading: string) => void;
}

export function ConfirmReadingScreen(props: ConfirmReadingScreenProps): ReactElement {
  const { label, scan, startReading, isReplacingTest, onRetake, onConfirm } = props;
  const scannedReading = scan.reading ?? '';
  const canInferPoint = scannedReading !== '' && !hasDecimalPoint(scannedReading) && startReading !== null;
  const inferredReading = canInferPoint ? placeEndDecimalPoint(scannedReading, startReading) : null;
  const [reading, setReading] = useState(inferredReading ?? scannedReading);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [isAskingForPoint, setIsAskingForPoint] = useState(false);
  const [confirmedReading, setConfirmedReading] = useState<string | null>(null);
  const isValid = parseDecimal(reading) !== null;
  // A camera photo is already cropped to its digits, and a larger one would hide some.
  const shouldEnlarge = scan.reading === null && scan.shutterAtMs === null;
  const mayLackDigit = hasDecimalPoint(reading) && countDecimalPlaces(reading) < countDecimalPlaces(startReading ?? '');

  // onConfirm closes the screen, so it runs after the render that turns the DiscardGuard off.
  const reportReading = useEffectEvent(onConfirm);
  useEffect(() => {
    if (confirmedReading !== null) reportReading(confirmedReading);
  }, [confirmedReading]);

  function submitReading(): void {
    setIsSubmitted(true);
    if (!isValid) return;
    if (hasDecimalPoint(reading) && inferredReading === null) setConfirmedReading(reading);
    else setIsAskingForPoint(true);
  }

  return (
    <Screen
      title="Meter Scan"
      footer={
        <View style={layoutStyles.wrappingRow}>
          <Button icon="camera-retake-outline" label="Retake" style={layoutStyles.grow} onPress={onRetake} />
          <Button variant="main" label="Use reading" style={layoutStyles.grow} onPress={submitReading} />
        </View>
      }
    >
      {scan.reading === null && (
        <Notice message="Couldn't read the digits" detail="Type them from the photo, or retake it." />
      )}
      <PhotoViewer photo={scan.photo} label="Your photo of the meter" isInitiallyEnlarged={shouldEnlarge}>
        <DecimalField
          label={label}
          isLarge
          value={reading}
          hint="Check every digit against the photo, the red ones too."
          error={isSubmitted && !isValid ? 'Enter the digits that the meter shows' : undefined}
          onChangeText={setReading}
        />
      </PhotoViewer>
      {mayLackDigit && (
        <Notice tone="warning" message="Fewer decimal places than the start reading – check the last digit" />
      )}
      {isReplacingTest && <Notice tone="warning" message="This starts a new test and discards the unsaved one" />}
      <DiscardGuard
        isActive={confirmedReading === null && reading !== (inferredReading ?? scannedReading)}
        title="Discard this reading?"
        message="The photo and what you typed will be lost."
      />
      {scan.shutterAtMs === null && (
        <Notice message="A chosen photo has no time" detail="It counts as a typed reading, so check the duration." />
      )}
      {isAskingForPoint && (
        <DecimalPointSheet
          reading={reading}
          hasSuggestion={reading === inferredReading}
          onChoose={setConfirmedReading}
          onDismiss={() => setIsAskingForPoint(false)}
        />
      )}
    </Screen>
  );
}
