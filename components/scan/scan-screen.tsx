import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { CameraPanel } from '@/components/camera/camera-panel';
import { Button } from '@/components/ui/button';
import { ChoiceGroup } from '@/components/ui/choice-group';
import { Screen } from '@/components/ui/screen';
import { useBadgeReader } from '@/hooks/scan/use-badge-reader';
import { useBarcodeMatcher } from '@/hooks/scan/use-barcode-matcher';
import { usePhotoPicker } from '@/hooks/use-photo-picker';
import type { ScanRecord } from '@/utils/scan/scan-record';
import { EnterByHandButton } from './enter-by-hand-button';
import { ReadingBadgeScreen } from './reading-badge-screen';

const MODE_CHOICES = [
  { value: 'badge', label: 'Badge' },
  { value: 'barcode', label: 'Barcode' },
];

function openBarcodeResult({ id: scanRecordId, matchedModelId }: ScanRecord): void {
  if (matchedModelId === null) router.push({ pathname: '/search', params: { scanRecordId } });
  else router.push({ pathname: '/boilers/[id]', params: { id: matchedModelId, scanRecordId } });
}

export function ScanScreen(): ReactElement {
  const [mode, setMode] = useState('badge');
  const badgeReader = useBadgeReader((scanRecordId) =>
    router.push({ pathname: '/scan-result', params: { scanRecordId } }),
  );
  const matchBarcode = useBarcodeMatcher(openBarcodeResult);
  const choosePhoto = usePhotoPicker(badgeReader.readPhoto);

  if (badgeReader.isReading) {
    return (
      <ReadingBadgeScreen
        onSkipCloud={badgeReader.isWaitingForCloud ? badgeReader.skipCloud : null}
        onCancel={badgeReader.cancelReading}
      />
    );
  }

  return (
    <Screen title="Scan" isScrollable={false}>
      <CameraPanel
        purpose="read data badges and barcodes"
        hint={mode === 'badge' ? 'Fit the data badge in the frame' : 'Point at a barcode or QR code'}
        frameAspectRatio={4 / 3}
        onCapture={({ uri }) => badgeReader.readPhoto(uri)}
        onBarcode={mode === 'barcode' ? matchBarcode : undefined}
        onChoosePhoto={choosePhoto}
        alternatives={
          <>
            <Button icon="magnify" label="Search" onPress={() => router.push('/search')} />
            <EnterByHandButton />
          </>
        }
      >
        <ChoiceGroup label="Scan mode" isLabelHidden choices={MODE_CHOICES} value={mode} onChange={setMode} />
      </CameraPanel>
    </Screen>
  );
}
