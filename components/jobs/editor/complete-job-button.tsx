import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { EntriesCard } from '@/components/jobs/entries-card';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import type { JobForm } from '@/hooks/jobs/use-job-form';
import { useCompleteJob } from '@/hooks/jobs/use-job-mutations';
import type { FullJob, SafetyOutcome } from '@/utils/jobs/job';
import { canDefaultToNotApplicable } from '@/utils/jobs/validate-checklist';
import { formatCount } from '@/utils/text/format-count';
import { SafetyOutcomeSheet } from './safety-outcome-sheet';

interface CompleteJobButtonProps {
  job: FullJob;
  form: JobForm;
  onShowItem: (itemId: string) => void;
}

function describeUnmarkedItems(safetyCount: number, canMarkRest: boolean): string | undefined {
  if (!canMarkRest) return 'An item with a reading needs your own mark.';
  return safetyCount > 0 ? `That includes ${formatCount(safetyCount, 'safety check')}.` : undefined;
}

/** Completes the job, or opens a sheet for whatever the repository says is missing. */
export function CompleteJobButton({ job, form, onShowItem }: CompleteJobButtonProps): ReactElement {
  const { mutate, reset: closeSheet, data: result, isPending } = useCompleteJob(job.id);
  const canMarkRest = form.getValues('entries').some((entry) => canDefaultToNotApplicable(entry, job));

  async function completeJob(safetyOutcome: SafetyOutcome | null): Promise<void> {
    Keyboard.dismiss();
    if (await form.saveEdits()) mutate(safetyOutcome);
  }

  function markRestNotApplicable(): void {
    form.getValues('entries').forEach((entry, index) => {
      if (canDefaultToNotApplicable(entry, job)) form.setValue(`entries.${index}`, { ...entry, result: 'na' });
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
          message={describeUnmarkedItems(result.unmarkedSafetyCount, canMarkRest)}
          onDismiss={closeSheet}
        >
          <Button variant="primary" label="Show the first" onPress={() => showItem(result.firstUnmarkedItemId)} />
          {canMarkRest && <Button label="Mark the rest N/A" onPress={markRestNotApplicable} />}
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
