import type { ReactElement } from 'react';
import { Notice } from '@/components/ui/notice';
import { hasAnyField, type ScanRecord } from '@/utils/scan/scan-record';

export function ScanEngineNotice({ scanRecord }: { scanRecord: ScanRecord }): ReactElement {
  const isCloud = scanRecord.engine === 'cloud';
  const location = isCloud ? 'online' : 'on this phone';

  if (!hasAnyField(scanRecord)) {
    return (
      <Notice
        tone="warning"
        message={`Nothing could be read ${location}`}
        detail="Go back and try closer, with the torch on, or type the details from the photo."
      />
    );
  }
  return (
    <Notice
      icon={isCloud ? 'cloud-check-outline' : 'cellphone-check'}
      message={`Read ${location}`}
      detail="Check each field against the badge."
    />
  );
}
