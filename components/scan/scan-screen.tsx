import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { CameraPanel } from '@/components/camera/camera-panel';
import { navigateToBoiler, navigateToScanResult, navigateToSearch } from '@/components/navigation';
import { Button } from '@/components/ui/button';
import { ChoiceGroup } from '@/components/ui/choice-group';
import { Screen } from '@/components/ui/screen';
import { useBadgeReader } from '@/hooks/scan/use-badge-reader';
import { useBarcodeMatcher, type BarcodeScan } from '@/hooks/scan/use-barcode-matcher';
import { usePhotoPicker } from '@/hooks/use-photo-picker';
import { EnterByHandButton } from './enter-by-hand-button';
import { PickListSheet } from './pick-list-sheet';
import { ReadingBadgeScreen } from './reading-badge-screen';

const MODE_CHOICES = [
  { value: 'badge', label: 'Badge' },
  { value: 'barcode', label: 'Barcode' },
];

export function ScanScreen(): ReactElement {
  const [mode, setMode] = useState('badge');
  const badgeReader = useBadgeReader(navigateToScanResult);
  const [ambiguousScan, setAmbiguousScan] = useState<BarcodeScan | null>(null);
  const matchBarcode = useBarcodeMatcher((scan) => {
    if (scan.match.kind === 'CANDIDATES') setAmbiguousScan(scan);
    else finishBarcodeScan(scan.scanRecord.id, scan.scanRecord.matchedModelId);
  });
  const choosePhoto = usePhotoPicker(badgeReader.readPhoto);

  function finishBarcodeScan(scanRecordId: string, boilerModelId: string | null): void {
    setAmbiguousScan(null);
    if (boilerModelId === null) navigateToSearch(scanRecordId);
    else navigateToBoiler(boilerModelId, scanRecordId);
  }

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
      {ambiguousScan && (
        <PickListSheet
          match={ambiguousScan.match}
          onPick={({ id }) => finishBarcodeScan(ambiguousScan.scanRecord.id, id)}
          onSearch={() => finishBarcodeScan(ambiguousScan.scanRecord.id, null)}
          onDismiss={() => finishBarcodeScan(ambiguousScan.scanRecord.id, null)}
        />
      )}
    </Screen>
  );
}
