import { useState, type ReactElement } from 'react';
import { BoilerSummary } from '@/components/boilers/boiler-summary';
import { EnterByHandButton } from '@/components/scan/enter-by-hand-button';
import { BoilerSearch } from '@/components/search/boiler-search';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { goBack } from '@/components/ui/go-back';
import { Screen } from '@/components/ui/screen';
import { Sheet } from '@/components/ui/sheet';
import { showToast } from '@/components/ui/toast';
import { useChangeJobBoiler } from '@/hooks/jobs/use-job-mutations';
import type { BoilerModel } from '@/utils/catalogue/boiler-model';
import { formatJobBoiler } from '@/utils/jobs/describe-job';
import type { Job } from '@/utils/jobs/job';
import { JobLoader, type JobRouteProps } from './job-loader';
import { JOB_REFUSAL_MESSAGES } from './job-refusal-messages';

export function JobBoilerScreen({ jobId }: JobRouteProps): ReactElement {
  return <JobLoader jobId={jobId} renderScreen={(job) => <BoilerChooser job={job} />} />;
}

function BoilerChooser({ job }: { job: Job }): ReactElement {
  const [proposedModel, setProposedModel] = useState<BoilerModel | null>(null);
  const changeMutation = useChangeJobBoiler(job.id);

  function changeBoiler(boilerModel: BoilerModel): void {
    changeMutation.mutate(boilerModel, {
      onSuccess: ({ kind }) => {
        if (kind !== 'SAVED') showToast('error', JOB_REFUSAL_MESSAGES[kind]);
        goBack();
      },
    });
  }

  return (
    <Screen title={job.boiler ? 'Change boiler' : 'Choose boiler'} isScrollable={false}>
      <BoilerSearch
        emptyAction={<EnterByHandButton scanRecordId={job.scanRecordId ?? undefined} />}
        onSelect={job.boiler ? setProposedModel : changeBoiler}
      />
      {proposedModel && (
        <Sheet
          title="Change this job's boiler?"
          message={`This replaces ${formatJobBoiler(job)}. Any serial number, marks and gas rate tests stay, so check that they still apply.`}
          onDismiss={() => setProposedModel(null)}
        >
          <Card>
            <BoilerSummary boilerModel={proposedModel} />
          </Card>
          <Button
            variant="primary"
            label="Use this boiler"
            isBusy={changeMutation.isPending}
            onPress={() => changeBoiler(proposedModel)}
          />
        </Sheet>
      )}
    </Screen>
  );
}
