import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/app-text';
import { Notice } from '@/components/ui/notice';
import { useServices } from '@/hooks/use-services';
import { hasMeasurement, type GasRateDraft } from '@/utils/gas-rate/gas-rate-draft';
import { formatDateTime } from '@/utils/text/format-date';

/** An older test may be from the last address. */
const MAX_RECENT_AGE_MS = 30 * 60 * 1000;

/** Says which boiler the draft is for, and anything that the engineer should know before trusting it. */
export function DraftNotices({ draft }: { draft: GasRateDraft }): ReactElement {
  const isOld = useServices().clock.getNowMs() - draft.createdAtMs > MAX_RECENT_AGE_MS;
  return (
    <>
      {draft.boilerName !== null && <AppText variant="heading">{draft.boilerName}</AppText>}
      {isOld && hasMeasurement(draft) && (
        <Notice
          icon="history"
          message={`Test started ${formatDateTime(draft.createdAtMs)}`}
          detail="For another boiler, tap New test below."
        />
      )}
      {draft.measurement.phase === 'CLOCK_CHANGED' && (
        <Notice
          tone="error"
          message="The phone's clock changed during the test"
          detail="Its duration can't be trusted. Start again."
        />
      )}
    </>
  );
}
