import { format } from 'date-fns/format';
import { compact } from 'es-toolkit/array';
import { mapValues } from 'es-toolkit/object';
import { createFileName } from '@/utils/files/create-file-name';
import { JOB_TYPE_LABELS, listBoilerFacts } from '@/utils/jobs/describe-job';
import { getEngineerDetails, type EngineerDetails } from '@/utils/jobs/engineer-details';
import { getJobDate, type FullJob, type Job } from '@/utils/jobs/job';
import type { Fact } from '@/utils/text/fact';
import { formatDate, formatDateTime } from '@/utils/text/format-date';
import { buildMarkup, type Markup } from './markup';
import { renderRecordStyles } from './record-styles';
import { renderChecklist, renderSummary } from './render-checklist';
import { renderGasRateTests } from './render-gas-rate-tests';

function renderHeader(subtitle: string, { engineerName, businessName, gasSafeNumber }: EngineerDetails): Markup {
  return buildMarkup`<header>
    <div class="title"><h1>Job record</h1><p>${subtitle}</p></div>
    <div class="business">
      <strong>${businessName || engineerName}</strong>
      ${gasSafeNumber && buildMarkup`<p>Gas Safe registration number ${gasSafeNumber}</p>`}
    </div>
  </header>`;
}

function renderFacts(title: string, facts: Fact[]): Markup {
  const rows = facts.map(({ label, value }) => value && buildMarkup`<tr><th>${label}</th><td>${value}</td></tr>`);
  return buildMarkup`<div><h2>${title}</h2><table class="facts">${rows}</table></div>`;
}

function renderJobAndBoiler(job: Job, { engineerName }: EngineerDetails): Markup {
  const jobFacts = [
    { label: 'Address', value: job.addressLabel.trim() || 'Not recorded' },
    { label: 'Job type', value: JOB_TYPE_LABELS[job.type] },
    { label: 'Completed', value: job.completedAt && formatDateTime(job.completedAt) },
    { label: 'Amended', value: job.amendedAt && formatDateTime(job.amendedAt) },
    { label: 'Engineer', value: engineerName },
  ];
  const boilerFacts = listBoilerFacts(job);
  return buildMarkup`<section class="columns">${renderFacts('Job', jobFacts)}${renderFacts('Boiler', boilerFacts)}</section>`;
}

function renderSignatures(): Markup {
  const columns = ["Engineer's signature", "Customer's signature"].map(
    (label) => buildMarkup`<div><p class="line label">${label}</p><p class="line label">Name and date</p></div>`,
  );
  return buildMarkup`<section class="signatures">
    <div class="columns">${columns}</div>
    <p class="small-print label">
      This records the checks made on the date shown. The limits for its readings are in the boiler's manual.
      It is not a landlord's gas safety record, a warning notice or a Benchmark record.
    </p>
  </section>`;
}

/** A self-contained HTML document for A4 pages. It depends on neither the clock nor the catalogue. */
export function renderJobRecord(job: FullJob, engineerDetails: EngineerDetails): string {
  const engineer = mapValues(getEngineerDetails(engineerDetails), (text) => text.trim());
  const subtitle = `${JOB_TYPE_LABELS[job.type]} · ${formatDate(getJobDate(job))}`;
  const title = compact(['Job record', subtitle, job.addressLabel.trim()]).join(' · ');
  const notes = job.notes.trim();

  return buildMarkup`<!DOCTYPE html>
    <html lang="en-GB">
      <head><meta charset="utf-8"><title>${title}</title>${renderRecordStyles(title)}</head>
      <body>
        ${renderHeader(subtitle, engineer)}
        ${renderSummary(job)}
        ${renderJobAndBoiler(job, engineer)}
        ${renderChecklist(job.entries)}
        ${renderGasRateTests(job)}
        ${notes && buildMarkup`<section><h2>Notes</h2><p class="typed">${notes}</p></section>`}
        ${renderSignatures()}
      </body>
    </html>`.html;
}

/** Example: "Service 12 High Street 2027-01-07.pdf". */
export function getRecordFileName(job: Job): string {
  const date = format(getJobDate(job), 'yyyy-MM-dd');
  return createFileName(`${JOB_TYPE_LABELS[job.type]} ${job.addressLabel}`, ` ${date}.pdf`);
}
