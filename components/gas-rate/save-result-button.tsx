import { pick } from 'es-toolkit';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { JOB_REFUSAL_MESSAGES } from '@/components/jobs/job-refusal-messages';
import { SaveToJobSheet } from '@/components/jobs/save-to-job-sheet';
import { Button } from '@/components/ui/button';
import { showToast } from '@/components/ui/toast';
import { useBoilerModel } from '@/hooks/catalogue/use-catalogue';
import { useGasRateDraft, useGasRateForm } from '@/hooks/gas-rate/use-gas-rate-draft';
import { useAddGasRateTest } from '@/hooks/jobs/use-job-mutations';
import { useScanRecord } from '@/hooks/scan/use-scan-record';
import { useServices } from '@/hooks/use-services';
import { BLANK_DRAFT } from '@/utils/gas-rate/gas-rate-draft';
import type { GasRateResult } from '@/utils/gas-rate/gas-rate-test';
import { createScanRecord } from '@/utils/scan/scan-record';

/** Saves to the job that opened Gas Rate, or else asks which job, and then shows that job. */
export function SaveResultButton({
  result,
  jobId,
}: {
  result: GasRateResult;
  jobId: string | undefined;
}): ReactElement {
  const services = useServices();
  const { subject, boiler } = useGasRateDraft();
  const { reset } = useGasRateForm();
  const boilerModel = useBoilerModel(subject.boilerModelId).data ?? null;
  // An unsaved scan is lost when the app is killed, so a boiler that the catalogue lacks falls back to the draft's copy.
  const [draftRecord] = useState(
    () => boiler && createScanRecord(services, pick(boiler, ['manufacturer', 'model', 'gcNumber'])),
  );
  const scanRecord = useScanRecord(subject.scanRecordId).data ?? (boilerModel ? null : draftRecord);
  const addMutation = useAddGasRateTest();
  const [isChoosingJob, setIsChoosingJob] = useState(false);

  function showJob(savedJobId: string): void {
    reset(BLANK_DRAFT);
    showToast('success', 'Gas rate saved to the job');
    // With no Job screen in the stack, this replaces Gas Rate.
    router.dismissTo({ pathname: '/jobs/[id]', params: { id: savedJobId } });
  }

  function saveResult(): void {
    if (jobId === undefined || jobId !== subject.jobId) return setIsChoosingJob(true);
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
