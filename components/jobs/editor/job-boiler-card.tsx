import { compact } from 'es-toolkit/array';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { FD_CODE_FIELD_PROPS, SERIAL_FIELD_PROPS } from '@/components/age/age-field-props';
import { BoilerAgeResult } from '@/components/age/boiler-age-result';
import { navigateToBoiler, navigateToScanResult } from '@/components/navigation';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { FormTextField } from '@/components/ui/form-text-field';
import { layoutStyles } from '@/components/ui/layout-styles';
import { useFdRules } from '@/hooks/catalogue/use-catalogue';
import type { JobForm } from '@/hooks/jobs/use-job-form';
import { formatFuel } from '@/utils/catalogue/describe-boiler';
import { formatJobBoiler } from '@/utils/jobs/describe-job';
import type { Job } from '@/utils/jobs/job';
import { getAgeEvidence } from '@/utils/jobs/job-boiler';
import { findFdRule } from '@/utils/manufacture-date/get-boiler-age';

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
        <BoilerButtons job={job} />
        <FormTextField control={control} name="serial" {...SERIAL_FIELD_PROPS} />
        {hasFdCode && <FormTextField control={control} name="fdCode" {...FD_CODE_FIELD_PROPS} />}
      </Card>
      <BoilerAgeResult evidence={ageEvidence} onAcceptFdCode={(code) => setValue('fdCode', code)} />
    </>
  );
}

function BoilerButtons({ job }: { job: Job }): ReactElement {
  const { id, boiler, boilerModelId, scanRecordId } = job;
  return (
    <View style={layoutStyles.wrappingRow}>
      {boilerModelId !== null && (
        <Button
          icon="book-open-variant"
          label="Manuals"
          style={layoutStyles.grow}
          onPress={() => navigateToBoiler(boilerModelId)}
        />
      )}
      {boiler && boilerModelId === null && (
        <Button
          icon="pencil-outline"
          label="Edit"
          aria-label="Edit boiler details"
          style={layoutStyles.grow}
          onPress={() => navigateToScanResult(scanRecordId ?? undefined)}
        />
      )}
      {!boiler && (
        <Button icon="line-scan" label="Scan badge" style={layoutStyles.grow} onPress={() => router.push('/scan')} />
      )}
      <Button
        icon={boiler ? 'swap-horizontal' : 'magnify'}
        label={boiler ? 'Change' : 'Search'}
        aria-label={boiler ? 'Change boiler' : 'Search for the boiler'}
        style={layoutStyles.grow}
        onPress={() => router.push({ pathname: '/jobs/[id]/boiler', params: { id } })}
      />
    </View>
  );
}
