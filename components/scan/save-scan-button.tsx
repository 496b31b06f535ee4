import { useState, type ReactElement } from 'react';
import { SaveToJobSheet } from '@/components/jobs/save-to-job-sheet';
import { Button } from '@/components/ui/button';
import { layoutStyles } from '@/components/ui/layout-styles';
import { useNavigateToJob } from '@/hooks/jobs/use-navigate-to-job';
import type { ReviewedScan, ScanReview } from '@/hooks/scan/use-scan-review';

export function SaveScanButton({ submitScan, markSaved }: Pick<ScanReview, 'submitScan' | 'markSaved'>): ReactElement {
  const navigateToJob = useNavigateToJob();
  const [scan, setScan] = useState<ReviewedScan | null>(null);

  function showJob(jobId: string): void {
    setScan(null);
    markSaved();
    navigateToJob(jobId);
  }

  return (
    <>
      <Button label="Save to job" style={layoutStyles.wrappingCell} onPress={() => submitScan(setScan)} />
      {scan && (
        <SaveToJobSheet
          boilerModel={scan.boilerModel}
          scanRecord={scan.scanRecord}
          onSaved={showJob}
          onDismiss={() => setScan(null)}
        />
      )}
    </>
  );
}
