import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { JOB_REFUSAL_MESSAGES } from '@/components/jobs/job-refusal-messages';
import { SaveToJobSheet } from '@/components/jobs/save-to-job-sheet';
import { Button } from '@/components/ui/button';
import { showToast } from '@/components/ui/toast';
import { useBoilerModel } from '@/hooks/catalogue/use-catalogue';
import { useGasRateDraft, useGasRateForm } from '@/hooks/gas-rate/use-gas-rate-draft';
import { BLANK_DRAFT } from '@/hooks/gas-rate/use-stored-gas-rate-form';
import { useAddGasRateTest } from '@/hooks/jobs/use-job-mutations';
import { useScanRecord } from '@/hooks/scan/use-scan-record';
import type { GasRateResult } from '@/utils/gas-rate/gas-rate-test';

/** Saves to the job that opened Gas Rate, or else asks which job, and then shows that job. */
export function SaveResultButton({ result }: { result: GasRateResult }): ReactElement {
  const { subject } = useGasRateDraft();
  const { reset } = useGasRateForm();
  const boilerModel = useBoilerModel(subject.boilerModelId).data ?? null;
  const scanRecord = useScanRecord(subject.scanRecordId).data ?? null;
  const addMutation = useAddGasRateTest();
  const [isChoosingJob, setIsChoosingJob] = useState(false);

  function showJob(jobId: string): void {
    reset(BLANK_DRAFT);
    showToast('success', 'Gas rate saved to the job');
    const href = { pathname: '/jobs/[id]', params: { id: jobId } };
    if (jobId === subject.jobId) router.dismissTo(href);
    else router.replace(href);
  }

  function saveResult(): void {
    const { jobId } = subject;
    if (jobId === undefined) return setIsChoosingJob(true);
    addMutation.mutate(
      { jobId, result },
      {
        onSuccess: ({ kind }) => {
          if (kind === 'SAVED') return showJob(jobId);
          if (kind !== 'DIFFERENT_BOILER') showToast('error', JOB_REFUSAL_MESSAGES[kind]);
          setIsChoosingJob(true);
        },
      },
    );
  }

  return (
    <>
      <Button
        variant="main"
        icon="content-save-outline"
        label="Save to job"
        isBusy={addMutation.isPending}
        onPress={saveResult}
      />
      {isChoosingJob && (
        <SaveToJobSheet
          boilerModel={boilerModel}
          scanRecord={scanRecord}
          gasRateResult={result}
          onSaved={showJob}
          onDismiss={() => setIsChoosingJob(false)}
        />
      )}
    </>
  );
}
