import prettyBytes from 'pretty-bytes';
import type { ReactElement } from 'react';
import { Card } from '@/components/ui/card';
import { FactGrid } from '@/components/ui/fact-grid';
import { useFreeBytes } from '@/hooks/documents/use-documents';
import { ProgressBar } from './progress-bar';

export function StorageCard({ usedBytes }: { usedBytes: number }): ReactElement {
  const freeBytes = useFreeBytes();
  return (
    <Card>
      <FactGrid
        facts={[
          { label: 'Storage used', value: prettyBytes(usedBytes) },
          { label: 'Free on phone', value: freeBytes === null ? null : prettyBytes(freeBytes) },
        ]}
      />
      {freeBytes !== null && usedBytes > 0 && (
        <ProgressBar label="Storage used by manuals" fraction={usedBytes / (usedBytes + freeBytes)} />
      )}
    </Card>
  );
}
