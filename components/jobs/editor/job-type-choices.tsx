import { useState, type ReactElement } from 'react';
import { EntriesCard } from '@/components/jobs/entries-card';
import { ChoiceGroup } from '@/components/ui/choice-group';
import { ConfirmDeleteSheet } from '@/components/ui/confirm-delete-sheet';
import type { JobForm } from '@/hooks/jobs/use-job-form';
import { useChangeJobType } from '@/hooks/jobs/use-job-mutations';
import type { ChecklistEntry } from '@/utils/jobs/checklist-entry';
import { listDroppedEntries } from '@/utils/jobs/checklist-templates';
import { JOB_TYPE_LABELS } from '@/utils/jobs/describe-job';
import { JOB_TYPES, type Job, type JobType } from '@/utils/jobs/job';
import { formatCount } from '@/utils/text/format-count';

const TYPE_CHOICES = JOB_TYPES.map((type) => ({ value: type, label: JOB_TYPE_LABELS[type] }));

export function JobTypeChoices({ job, form }: { job: Job; form: JobForm }): ReactElement {
  const [proposal, setProposal] = useState<{ type: JobType; droppedEntries: ChecklistEntry[] } | null>(null);
  const changeMutation = useChangeJobType(job.id);

  async function changeType(type: JobType): Promise<void> {
    setProposal(null);
    if (await form.saveEdits()) changeMutation.mutate(type);
  }

  function chooseType(type: JobType): void {
    if (type === job.type) return;
    const droppedEntries = listDroppedEntries(form.getValues('entries'), type);
    if (droppedEntries.length > 0) setProposal({ type, droppedEntries });
    else void changeType(type);
  }

  return (
    <>
      <ChoiceGroup label="Job type" choices={TYPE_CHOICES} value={job.type} onChange={chooseType} />
      {proposal && (
        <ConfirmDeleteSheet
          title={`Change to ${JOB_TYPE_LABELS[proposal.type]}?`}
          message={`That checklist doesn't have ${formatCount(proposal.droppedEntries.length, 'item')} you have filled in:`}
          confirmLabel="Remove and change"
          onDismiss={() => setProposal(null)}
          onConfirm={() => void changeType(proposal.type)}
        >
          <EntriesCard entries={proposal.droppedEntries} />
        </ConfirmDeleteSheet>
      )}
    </>
  );
}
