import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { layoutStyles } from '@/components/ui/layout-styles';
import { useSaveScanRecord } from '@/hooks/scan/use-scan-record';
import type { ScanRecord } from '@/utils/scan/scan-record';
import { PickListSheet } from './pick-list-sheet';
import type { ReviewedScan, ScanActionProps } from './reviewed-scan';

/** Saves the scan, then opens its boiler, or the pick list when the match is not exact. */
export function MatchButton({ submitScan, onSaved }: ScanActionProps): ReactElement {
  const saveMutation = useSaveScanRecord();
  const [inexactScan, setInexactScan] = useState<ReviewedScan | null>(null);

  function saveAndOpenBoiler(scanRecord: ScanRecord): void {
    saveMutation.mutate(scanRecord, {
      onSuccess: () => {
        onSaved();
        if (scanRecord.matchedModelId === null) return;
        setInexactScan(null);
        router.push({
          pathname: '/boilers/[id]',
          params: { id: scanRecord.matchedModelId, scanRecordId: scanRecord.id },
        });
      },
    });
  }

  function handleReviewed(scan: ReviewedScan): void {
    if (scan.match.kind !== 'EXACT') setInexactScan(scan);
    saveAndOpenBoiler(scan.scanRecord);
  }

  return (
    <>
      <Button
        variant="main"
        label="Match"
        style={layoutStyles.wrappingCell}
        onPress={() => submitScan(handleReviewed)}
      />
      {inexactScan && (
        <PickListSheet
          scan={inexactScan}
          onPick={({ id }) => saveAndOpenBoiler({ ...inexactScan.scanRecord, matchedModelId: id })}
          onDismiss={() => setInexactScan(null)}
        />
      )}
    </>
  );
}
