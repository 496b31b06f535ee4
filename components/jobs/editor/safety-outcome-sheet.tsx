import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import type { ChecklistEntry } from '@/utils/jobs/checklist-entry';
import { CLASSIFICATION_LABELS, SAFETY_ACTION_LABELS } from '@/utils/jobs/describe-job';
import {
  SAFE_CLASSIFICATIONS,
  SAFETY_ACTIONS,
  UNSAFE_CLASSIFICATIONS,
  type SafetyOutcome,
  type UnsafeOutcome,
} from '@/utils/jobs/job';
import { formatCount } from '@/utils/text/format-count';

const UNSAFE_REMINDERS: Record<UnsafeOutcome['classification'], string> = {
  at_risk: 'Issue a warning notice as well: the job record is not one. The boiler normally gets a label too.',
  immediately_dangerous:
    'Label the boiler and issue a warning notice as well. If permission is refused, call the gas emergency service.',
};

interface SafetyOutcomeSheetProps {
  failedEntries: ChecklistEntry[];
  onSubmit: (outcome: SafetyOutcome) => void;
  onDismiss: () => void;
}

export function SafetyOutcomeSheet({ failedEntries, onSubmit, onDismiss }: SafetyOutcomeSheetProps): ReactElement {
  const [unsafeClassification, setUnsafeClassification] = useState<UnsafeOutcome['classification'] | null>(null);

  if (unsafeClassification) {
    return (
      <Sheet
        title={`${CLASSIFICATION_LABELS[unsafeClassification]}: what did you do?`}
        message={UNSAFE_REMINDERS[unsafeClassification]}
        dismissLabel="Change the outcome"
        onDismiss={() => setUnsafeClassification(null)}
      >
        {SAFETY_ACTIONS.map((action) => (
          <Button
            key={action}
            label={SAFETY_ACTION_LABELS[action]}
            onPress={() => onSubmit({ classification: unsafeClassification, action })}
          />
        ))}
      </Sheet>
    );
  }
  return (
    <Sheet
      title={`${formatCount(failedEntries.length, 'safety check')} failed. What is the outcome?`}
      message={failedEntries.map((entry) => `Failed: “${entry.text}”`).join('\n')}
      onDismiss={onDismiss}
    >
      {SAFE_CLASSIFICATIONS.map((classification) => (
        <Button
          key={classification}
          icon="shield-check-outline"
          label={CLASSIFICATION_LABELS[classification]}
          onPress={() => onSubmit({ classification, action: null })}
        />
      ))}
      {UNSAFE_CLASSIFICATIONS.map((classification) => (
        <Button
          key={classification}
          variant="destructive"
          icon="alert-octagon"
          label={CLASSIFICATION_LABELS[classification]}
          onPress={() => setUnsafeClassification(classification)}
        />
      ))}
    </Sheet>
  );
}
