import type { ReactElement } from 'react';
import { ReadingLine } from '@/components/jobs/reading-line';
import { Notice } from '@/components/ui/notice';
import { formatKw, listGasRateFlags } from '@/utils/gas-rate/describe-gas-rate';
import type { FullJob } from '@/utils/jobs/job';
import { GasRateButton } from './gas-rate-button';

/** Puts the test beside the checklist item that it answers. */
export function LatestGasRate({ job }: { job: FullJob }): ReactElement {
  const test = job.gasRateTests.at(-1);
  if (!test) return <GasRateButton job={job} label="Measure gas rate" />;
  return (
    <>
      <ReadingLine label="Latest test" value={`${formatKw(test.netKw)} net`} flag={null} />
      {listGasRateFlags(test, job.boiler?.fuel).map((flag) => (
        <Notice key={flag.message} {...flag} />
      ))}
    </>
  );
}
