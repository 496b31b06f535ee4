import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/app-text';
import { Notice } from '@/components/ui/notice';
import { formatBoilerName } from '@/utils/catalogue/describe-boiler';
import type { GasRateDraft } from '@/utils/gas-rate/gas-rate-draft';

/** Says which boiler the draft is for, and why its last test was abandoned. */
export function DraftNotices({ draft }: { draft: GasRateDraft }): ReactElement {
  const boilerName = draft.boiler && formatBoilerName(draft.boiler);
  return (
    <>
      {boilerName !== null && <AppText variant="heading">{boilerName}</AppText>}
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
