import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { useEnqueueDownloads } from '@/hooks/documents/use-download-actions';
import type { ManufacturerDocuments } from '@/utils/documents/downloads-overview';
import { DownloadAllCard } from './download-all-card';
import { DownloadAllSheet } from './download-all-sheet';

/** Lists the makes with their sizes, then asks before downloading the chosen one. */
export function DownloadAllButton({ groups }: { groups: ManufacturerDocuments[] }): ReactElement {
  const enqueueDownloads = useEnqueueDownloads();
  const [isChoosing, setIsChoosing] = useState(false);
  const [chosenGroup, setChosenGroup] = useState<ManufacturerDocuments | null>(null);

  function chooseGroup(group: ManufacturerDocuments): void {
    setIsChoosing(false);
    setChosenGroup(group);
  }

  return (
    <>
      <Button variant="main" icon="download-multiple" label="Download all…" onPress={() => setIsChoosing(true)} />
      {isChoosing && (
        <Sheet title="Choose a make" onDismiss={() => setIsChoosing(false)}>
          {groups.map((group) => (
            <DownloadAllCard key={group.manufacturer} group={group} onPress={() => chooseGroup(group)} />
          ))}
        </Sheet>
      )}
      {chosenGroup && (
        <DownloadAllSheet
          group={chosenGroup}
          onDismiss={() => setChosenGroup(null)}
          onConfirm={() => {
            setChosenGroup(null);
            enqueueDownloads(chosenGroup.documents);
          }}
        />
      )}
    </>
  );
}
