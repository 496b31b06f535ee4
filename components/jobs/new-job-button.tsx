import { useFocusEffect } from 'expo-router';
import { useCallback, useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { useStartJob } from '@/hooks/jobs/use-job-mutations';
import { useNavigateToJob } from '@/hooks/jobs/use-navigate-to-job';
import { FindBoilerButtons } from './find-boiler-buttons';

export function NewJobButton(): ReactElement {
  const navigateToJob = useNavigateToJob();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const startMutation = useStartJob();
  // Every choice opens another screen, which the sheet would cover.
  useFocusEffect(useCallback(() => () => setIsSheetOpen(false), []));

  return (
    <>
      <Button variant="main" icon="plus" label="New job" onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && (
        <Sheet title="Which boiler is the job on?" onDismiss={() => setIsSheetOpen(false)}>
          <FindBoilerButtons />
          <Button
            icon="clipboard-list-outline"
            label="Add the boiler later"
            isBusy={startMutation.isPending}
            onPress={() => startMutation.mutate({ boilerModel: null, scanRecord: null }, { onSuccess: navigateToJob })}
          />
        </Sheet>
      )}
    </>
  );
}
