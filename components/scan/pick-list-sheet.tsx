import type { ReactElement } from 'react';
import { BoilerRow } from '@/components/boilers/boiler-row';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import type { BoilerModel } from '@/utils/catalogue/boiler-model';
import type { MatchReason } from '@/utils/match/assess-candidate';
import type { BoilerMatch } from '@/utils/match/match-boiler';

const REASON_LABELS: Record<MatchReason, string> = {
  SAME_GC_NUMBER: 'Same GC number',
  SAME_PRODUCT_CODE: 'Same product number',
  NEAR_GC_NUMBER: 'GC number is one digit different',
  SIMILAR_NAME: 'Similar name',
};

interface PickListSheetProps {
  match: BoilerMatch;
  onPick: (boilerModel: BoilerModel) => void;
  onSearch: () => void;
  onDismiss: () => void;
}

export function PickListSheet({ match, onPick, onSearch, onDismiss }: PickListSheetProps): ReactElement {
  const candidates = match.kind === 'CANDIDATES' ? match.candidates : [];
  const wording =
    candidates.length > 0
      ? { title: 'Which boiler is it?', message: 'Check your choice against the badge.', dismissLabel: 'None of these' }
      : {
          title: 'No boiler found – check GC number',
          message: 'If the details are right, you can still gas rate this boiler and save it to a job.',
          dismissLabel: 'Back to the details',
        };

  return (
    <Sheet {...wording} onDismiss={onDismiss}>
      {candidates.map(({ boilerModel, reason, hasOtherFuel }) => (
        <BoilerRow
          key={boilerModel.id}
          boilerModel={boilerModel}
          note={REASON_LABELS[reason] + (hasOtherFuel ? ', but the badge is set for another gas' : '')}
          onSelect={onPick}
        />
      ))}
      <Button icon="magnify" label="Search" onPress={onSearch} />
    </Sheet>
  );
}
