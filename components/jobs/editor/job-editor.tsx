import type { ReactElement } from 'react';
import { Watch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { DeleteJobButton } from '@/components/jobs/delete-job-button';
import { Button } from '@/components/ui/button';
import { DiscardGuard } from '@/components/ui/discard-guard';
import { FieldError } from '@/components/ui/field-error';
import { FormTextField } from '@/components/ui/form-text-field';
import { Screen } from '@/components/ui/screen';
import { SPACING } from '@/components/ui/theme';
import { useJobForm } from '@/hooks/jobs/use-job-form';
import { useScrollToItem } from '@/hooks/jobs/use-scroll-to-item';
import { MAX_ADDRESS_LENGTH, type FullJob } from '@/utils/jobs/job';
import { Checklist } from './checklist';
import { CompleteJobButton } from './complete-job-button';
import { GasRateTestsSection } from './gas-rate-tests-section';
import { JobBoilerCard } from './job-boiler-card';
import { JobGuideLink } from './job-guide-link';
import { JobTypeChoices } from './job-type-choices';
import { ProgressBadge } from './progress-badge';

/** It subscribes to no form value, so an edit renders only the field or checklist item that has it. */
export function JobEditor({ job }: { job: FullJob }): ReactElement {
  const form = useJobForm(job);
  const { control, hasSaveFailed, saveEdits, discardEdits } = form;
  const { scrollViewRef, contentRef, registerItem, scrollToItem } = useScrollToItem();

  return (
    <Screen
      title="Job"
      badge={<ProgressBadge control={control} />}
      scrollViewRef={scrollViewRef}
      footer={
        hasSaveFailed ? (
          <>
            <FieldError message="Not saved – check the phone's free storage" />
            <Button variant="main" icon="refresh" label="Try saving again" onPress={() => void saveEdits()} />
          </>
        ) : (
          <CompleteJobButton job={job} form={form} onShowItem={scrollToItem} />
        )
      }
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        <JobTypeChoices job={job} form={form} />
        <FormTextField
          control={control}
          name="addressLabel"
          label="Address"
          autoCapitalize="words"
          maxLength={MAX_ADDRESS_LENGTH}
          isWrapping
        />
        <JobBoilerCard job={job} form={form} />
        <JobGuideLink jobType={job.type} />
        <Checklist job={job} control={control} registerItem={registerItem} />
        <GasRateTestsSection job={job} />
        <FormTextField
          control={control}
          name="notes"
          label="Notes"
          hint="Printed on the job record."
          multiline
          autoCorrect
        />
        <Watch
          control={control}
          name="addressLabel"
          render={(addressLabel) => <DeleteJobButton job={{ ...job, addressLabel }} />}
        />
      </View>
      <DiscardGuard
        isActive={hasSaveFailed}
        title="Leave without saving?"
        message="Your latest changes to this job couldn't be saved, and will be lost."
        onDiscard={discardEdits}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.medium },
});
