import { compact } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { formatFuel } from '@/utils/catalogue/describe-boiler';
import { formatJobBoiler } from '@/utils/jobs/describe-job';
import type { JobBoiler } from '@/utils/jobs/job-boiler';

interface BoilerComparisonProps {
  jobBoiler: JobBoiler;
  incomingBoiler: JobBoiler;
}

export function BoilerComparison({ jobBoiler, incomingBoiler }: BoilerComparisonProps): ReactElement {
  return (
    <Card>
      <BoilerIdentity label="The job's boiler" jobBoiler={jobBoiler} />
      <BoilerIdentity label="This boiler" jobBoiler={incomingBoiler} />
    </Card>
  );
}

function BoilerIdentity({ label, jobBoiler }: { label: string; jobBoiler: JobBoiler }): ReactElement {
  const { boiler, serial, fdCode } = jobBoiler;
  const facts = compact([
    boiler?.gcNumber && `GC ${boiler.gcNumber}`,
    boiler && formatFuel(boiler),
    fdCode && `FD ${fdCode}`,
    serial && `Serial ${serial}`,
  ]);

  return (
    <View accessible>
      <AppText variant="label" color="primary">
        {label}
      </AppText>
      <AppText variant="strong">{formatJobBoiler(jobBoiler)}</AppText>
      <AppText variant="caption" color="secondaryText">
        {facts.join(' · ')}
      </AppText>
    </View>
  );
}
