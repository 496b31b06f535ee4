import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { ConfirmDeleteSheet } from '@/components/ui/confirm-delete-sheet';
import { goBack } from '@/components/ui/go-back';
import { showToast } from '@/components/ui/toast';
import { useDeleteJob } from '@/hooks/jobs/use-job-mutations';
import type { FullJob } from '@/utils/jobs/job';
import { formatCount } from '@/utils/text/format-count';

function describeDeletion({ addressLabel, gasRateTests }: FullJob): string {
  const subject = addressLabel.trim() === '' ? 'This job' : `The job at ${addressLabel.trim()}`;
  const tests = gasRateTests.length === 0 ? '' : `, ${formatCount(gasRateTests.length, 'gas rate test')}`;
  return `${subject} will be deleted with its checklist${tests} and notes. You can't undo this.`;
}

function leaveDeletedJob(): void {
  showToast('success', 'Job deleted');
  goBack();
}

export function DeleteJobButton({ job }: { job: FullJob }): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const deleteMutation = useDeleteJob(job.id);

  return (
    <>
      <Button variant="destructive" icon="delete-outline" label="Delete job" onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmDeleteSheet
          title="Delete this job?"
          message={describeDeletion(job)}
          confirmLabel="Delete"
          isBusy={deleteMutation.isPending}
          onDismiss={() => setIsConfirming(false)}
          onConfirm={() => deleteMutation.mutate(undefined, { onSuccess: leaveDeletedJob })}
        />
      )}
    </>
  );
}
