import { useState, type ReactElement } from 'react';
import { SaveToJobSheet } from '@/components/jobs/save-to-job-sheet';
import { Button } from '@/components/ui/button';
import { layoutStyles } from '@/components/ui/layout-styles';
import { useStartJob } from '@/hooks/jobs/use-job-mutations';
import { useOpenJobs } from '@/hooks/jobs/use-jobs';
import { useNavigateToJob } from '@/hooks/jobs/use-navigate-to-job';
import { isDifferentBoiler, toJobBoiler, type BoilerSource } from '@/utils/jobs/job-boiler';

interface StartJobButtonProps extends BoilerSource {
  onSaved: () => void;
}

/** Starts a job at once, unless an open job could be for this boiler: one that has it already, or has none yet. */
export function StartJobButton({ onSaved, ...boilerSource }: StartJobButtonProps): ReactElement {
  const navigateToJob = useNavigateToJob();
  const openJobs = useOpenJobs().data ?? [];
  const startMutation = useStartJob();
  const [isChoosingJob, setIsChoosingJob] = useState(false);

  function showJob(jobId: string): void {
    setIsChoosingJob(false);
    onSaved();
    navigateToJob(jobId);
  }

  function handlePress(): void {
    if (openJobs.some((job) => !isDifferentBoiler(job, toJobBoiler(boilerSource)))) setIsChoosingJob(true);
    else startMutation.mutate(boilerSource, { onSuccess: showJob });
  }

  return (
    <>
      <Button
        variant="main"
        label="Start job"
        isBusy={startMutation.isPending}
        style={layoutStyles.wrappingCell}
        onPress={handlePress}
      />
      {isChoosingJob && (
        <SaveToJobSheet {...boilerSource} onSaved={showJob} onDismiss={() => setIsChoosingJob(false)} />
      )}
    </>
  );
}
