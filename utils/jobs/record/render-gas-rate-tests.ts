import { formatKw, listGasRateFacts, listGasRateFlags } from '@/utils/gas-rate/describe-gas-rate';
import type { GasRateTest } from '@/utils/gas-rate/gas-rate-test';
import type { FullJob } from '@/utils/jobs/job';
import { formatDateTime } from '@/utils/text/format-date';
import { buildMarkup, type Markup } from './markup';

function renderTest(test: GasRateTest, boiler: FullJob['boiler']): Markup {
  const flags = listGasRateFlags(test, boiler?.fuel).map(({ tone, message }) =>
    tone === 'warning' ? buildMarkup`<p class="flag">▲ ${message}</p>` : buildMarkup`<p>${message}</p>`,
  );
  const figures = listGasRateFacts(test).map(
    ({ label, value }) => value && buildMarkup`<div><p class="label">${label}</p><strong>${value}</strong></div>`,
  );
  return buildMarkup`<div class="test">
    <p><strong class="net">${formatKw(test.netKw)}</strong> net heat input · ${formatDateTime(test.createdAt)}</p>
    ${flags}
    <div class="figures">${figures}</div>
  </div>`;
}

export function renderGasRateTests({ gasRateTests, boiler }: FullJob): Markup | null {
  if (gasRateTests.length === 0) return null;
  return buildMarkup`<section><h2>Gas rate</h2>${gasRateTests.map((test) => renderTest(test, boiler))}</section>`;
}
