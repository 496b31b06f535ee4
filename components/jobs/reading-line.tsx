import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/app-text';
import type { MeasurementDescription } from '@/utils/jobs/assess-measurements';
import { ReadingFlag } from './reading-flag';

export function ReadingLine({ label, value, flag }: MeasurementDescription): ReactElement {
  return (
    <>
      <AppText color="secondaryText">
        {label} <AppText variant="strong">{value}</AppText>
      </AppText>
      {flag !== null && <ReadingFlag message={flag} />}
    </>
  );
}
