import { useState, type ReactElement } from 'react';
import { navigateToBoiler, navigateToSearch } from '@/components/navigation';
import { Button } from '@/components/ui/button';
import { layoutStyles } from '@/components/ui/layout-styles';
import { useSaveScanRecord } from '@/hooks/scan/use-scan-record';
import type { ReviewedScan, ScanReview } from '@/hooks/scan/use-scan-review';
import type { ScanRecord } from '@/utils/scan/scan-record';
import { PickListSheet } from './pick-list-sheet';

/** Saves the scan, then opens its boiler, or the pick list when the match is not exact. */
export function MatchButton({ submitScan, markSaved }: Pick<ScanReview, 'submitScan' | 'markSaved'>): ReactElement {
  const saveMutation = useSaveScanRecord();
  const [inexactScan, setInexactScan] = useState<ReviewedScan | null>(null);

  function saveAndOpenBoiler(scanRecord: ScanRecord, boilerModelId: string): void {
    saveMutation.mutate(
      { ...scanRecord, matchedModelId: boilerModelId },
      {
        onSuccess: () => {
          markSaved();
          setInexactScan(null);
          navigateToBoiler(boilerModelId, scanRecord.id);
        },
      },
    );
  }

  function handleReviewed(scan: ReviewedScan): void {
    if (scan.match.kind === 'EXACT') return saveAndOpenBoiler(scan.scanRecord, scan.match.boilerModel.id);
    setInexactScan(scan);
    // The list asks again, so that "None of these" withdraws an earlier pick.
    saveMutation.mutate({ ...scan.scanRecord, matchedModelId: null });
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
          match={inexactScan.match}
          onSearch={() => {
            setInexactScan(null);
            navigateToSearch(inexactScan.scanRecord.id);
          }}
          onPick={({ id }) => saveAndOpenBoiler(inexactScan.scanRecord, id)}
          onDismiss={() => setInexactScan(null)}
        />
      )}
    </>
  );
}
