import { compact } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { FD_CODE_FIELD_PROPS, SERIAL_FIELD_PROPS } from '@/components/age/age-field-props';
import { BoilerAgeResult } from '@/components/age/boiler-age-result';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { FormTextField } from '@/components/ui/form-text-field';
import { useFdRules } from '@/hooks/catalogue/use-catalogue';
import type { JobForm } from '@/hooks/jobs/use-job-form';
import { formatFuel } from '@/utils/catalogue/describe-boiler';
import { formatJobBoiler } from '@/utils/jobs/describe-job';
import type { Job } from '@/utils/jobs/job';
import { getAgeEvidence } from '@/utils/jobs/job-boiler';
import { findFdRule } from '@/utils/manufacture-date/get-boiler-age';
import { JobBoilerButtons } from './job-boiler-buttons';

export function JobBoilerCard({ job, form }: { job: Job; form: JobForm }): ReactElement {
  const { control, setValue } = form;
  const [serial, fdCode] = useWatch({ control, name: ['serial', 'fdCode'] });
  const fdRules = useFdRules().data ?? [];
  const ageEvidence = getAgeEvidence({ ...job, serial, fdCode });
  // A code left from the job's previous boiler stays editable, so that it can be cleared.
  const hasFdCode = findFdRule(ageEvidence, fdRules) !== undefined || job.fdCode !== '';
  const facts = compact([job.boiler?.gcNumber && `GC ${job.boiler.gcNumber}`, job.boiler && formatFuel(job.boiler)]);

  return (
    <>
      <Card>
        <View>
          <AppText variant="heading" role="heading">
            {formatJobBoiler(job)}
          </AppText>
          {facts.length > 0 && <AppText color="secondaryText">{facts.join(' · ')}</AppText>}
        </View>
        <JobBoilerButtons job={{ ...job, serial, fdCode }} />
        <FormTextField control={control} name="serial" {...SERIAL_FIELD_PROPS} />
        {hasFdCode && <FormTextField control={control} name="fdCode" {...FD_CODE_FIELD_PROPS} />}
      </Card>
      <BoilerAgeResult evidence={ageEvidence} onAcceptFdCode={(code) => setValue('fdCode', code)} />
    </>
  );
}
