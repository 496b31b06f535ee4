import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/app-text';
import { Notice } from '@/components/ui/notice';
import type { Reading } from '@/utils/jobs/assess-measurements';

export function ReadingLine({ label, value, flag }: Reading): ReactElement {
  return (
    <>
      <AppText color="secondaryText">
        {label} <AppText variant="strong">{value}</AppText>
      </AppText>
      {flag !== null && <Notice tone="warning" message={flag} />}
    </>
  );
}
