import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/app-text';
import { useAnnouncement } from '@/hooks/use-announcement';
import { formatCount } from '@/utils/text/format-count';

export function ResultCount({ shownCount, totalCount }: { shownCount: number; totalCount: number }): ReactElement {
  const text =
    shownCount < totalCount
      ? `Showing ${shownCount} of ${totalCount} – keep typing`
      : formatCount(totalCount, 'boiler');
  useAnnouncement(text);
  return (
    <AppText variant="label" color="secondaryText">
      {text}
    </AppText>
  );
}
