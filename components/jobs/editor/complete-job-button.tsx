import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { EntriesCard } from '@/components/jobs/entries-card';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import type { JobForm } from '@/hooks/jobs/use-job-form';
import { useCompleteJob } from '@/hooks/jobs/use-job-mutations';
import { isMarked } from '@/utils/jobs/checklist-entry';
import type { SafetyOutcome } from '@/utils/jobs/job';
import { formatCount } from '@/utils/text/format-count';
import { SafetyOutcomeSheet } from './safety-outcome-sheet';

interface CompleteJobButtonProps {
  jobId: string;
  form: JobForm;
  onShowItem: (itemId: string) => void;
}

/** Completes the job, or opens a sheet for whatever the repository says is missing. */
export function CompleteJobButton({ jobId, form, onShowItem }: CompleteJobButtonProps): ReactElement {
  const { mutate, reset: closeSheet, data: result, isPending } = useCompleteJob(jobId);

  async function completeJob(safetyOutcome: SafetyOutcome | null): Promise<void> {
    Keyboard.dismiss();
    if (await form.saveEdits()) mutate(safetyOutcome);
  }

  function markRestNotApplicable(): void {
    form.getValues('entries').forEach((entry, index) => {
      if (!isMarked(entry)) form.setValue(`entries.${index}`, { ...entry, result: 'na' });
    });
    void completeJob(null);
  }

  function showItem(itemId: string): void {
    closeSheet();
    onShowItem(itemId);
  }

  return (
    <>
      <Button
        variant="main"
        icon="check-bold"
        label="Complete"
        isBusy={isPending}
        onPress={() => void completeJob(null)}
      />
      {result?.kind === 'INVALID_MEASUREMENT' && (
        <Sheet title="A reading isn't a number" message="Correct it, or move it to the note." onDismiss={closeSheet}>
          <EntriesCard entries={[result.entry]} />
          <Button variant="primary" label="Show the reading" onPress={() => showItem(result.entry.itemId)} />
        </Sheet>
      )}
      {result?.kind === 'INCOMPLETE' && (
        <Sheet
          title={`${formatCount(result.unmarkedCount, 'item')} still to mark`}
          message={
            result.unmarkedSafetyCount > 0
              ? `That includes ${formatCount(result.unmarkedSafetyCount, 'safety check')}.`
              : undefined
          }
          onDismiss={closeSheet}
        >
          <Button variant="primary" label="Show the first" onPress={() => showItem(result.firstUnmarkedItemId)} />
          <Button label="Mark the rest N/A" onPress={markRestNotApplicable} />
        </Sheet>
      )}
      {result?.kind === 'OUTCOME_REQUIRED' && (
        <SafetyOutcomeSheet
          failedEntries={result.failedSafetyEntries}
          onSubmit={(outcome) => void completeJob(outcome)}
          onDismiss={closeSheet}
        />
      )}
    </>
  );
}
