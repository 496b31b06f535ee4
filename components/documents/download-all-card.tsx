import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/app-text';
import { LinkCard } from '@/components/ui/link-card';
import { formatCountAndSize } from '@/utils/documents/describe-document';
import type { ManufacturerDocuments } from '@/utils/documents/downloads-overview';

interface DownloadAllCardProps {
  group: ManufacturerDocuments;
  onPress: () => void;
}

export function DownloadAllCard({ group, onPress }: DownloadAllCardProps): ReactElement {
  const countAndSize = formatCountAndSize(group);
  return (
    <LinkCard icon="download-multiple" label={`Download all: ${group.manufacturer}, ${countAndSize}`} onPress={onPress}>
      <AppText variant="strong">{group.manufacturer}</AppText>
      <AppText variant="caption" color="secondaryText">
        {countAndSize}
      </AppText>
    </LinkCard>
  );
}
