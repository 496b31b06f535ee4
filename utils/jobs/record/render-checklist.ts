import { listReadings, type MeasurementDescription } from '@/utils/jobs/assess-measurements';
import { groupBySection, isFailed, type ChecklistEntry } from '@/utils/jobs/checklist-entry';
import { formatResultTotals, formatSafetyOutcome, RESULT_LABELS } from '@/utils/jobs/describe-job';
import { isUnsafe, type FullJob, type SafetyOutcome } from '@/utils/jobs/job';
import { formatCount } from '@/utils/text/format-count';
import { buildMarkup, type Markup } from './markup';

function renderOutcome(outcome: SafetyOutcome): Markup {
  return buildMarkup`<h2 class="outcome">Safety outcome: ${formatSafetyOutcome(outcome)}</h2>
    ${isUnsafe(outcome) && buildMarkup`<h2>Do not use this boiler until it has been made safe.</h2>`}`;
}

function renderFailure({ text, note }: ChecklistEntry): Markup {
  // An item's text states the pass condition, so it must never stand without the word "Failed".
  return buildMarkup`<li><strong>Failed:</strong> “${text}”<p class="typed">${note.trim()}</p></li>`;
}

function renderFlaggedReadings({ text, result, measurements }: ChecklistEntry): Markup[] {
  return listReadings(measurements)
    .filter(({ flag }) => flag !== null)
    .map((reading) => buildMarkup`<li>Marked ${RESULT_LABELS[result]}: “${text}”${renderReading(reading)}</li>`);
}

/** The safety outcome, the failed checks, the flagged readings of other checks, and the totals. */
export function renderSummary({ entries, safetyOutcome }: FullJob): Markup {
  const failedEntries = entries.filter(isFailed);
  const listItems = [
    ...failedEntries.map(renderFailure),
    ...entries.filter((entry) => !isFailed(entry)).flatMap(renderFlaggedReadings),
  ];

  return buildMarkup`<section class="summary ${failedEntries.length > 0 && 'failed'}">
    ${safetyOutcome && renderOutcome(safetyOutcome)}
    ${listItems.length > 0 && buildMarkup`<ul>${listItems}</ul>`}
    <p><strong>${formatCount(entries.length, 'check')}:</strong> ${formatResultTotals(entries)}</p>
  </section>`;
}

function renderReading({ label, value, flag }: MeasurementDescription): Markup {
  return buildMarkup`<p>${label} <strong>${value}</strong></p>${flag && buildMarkup`<p class="flag">▲ ${flag}</p>`}`;
}

function renderEntry({ text, result, measurements, note }: ChecklistEntry): Markup {
  return buildMarkup`<tr>
    <td>${text}</td>
    <td class="${result}">${RESULT_LABELS[result]}</td>
    <td>${listReadings(measurements).map(renderReading)}<p class="typed">${note.trim()}</p></td>
  </tr>`;
}

export function renderChecklist(entries: ChecklistEntry[]): Markup {
  const rows = groupBySection(entries).map((section) => [
    buildMarkup`<tr class="section-title"><th colspan="3">${section.title}</th></tr>`,
    section.entries.map(renderEntry),
  ]);
  return buildMarkup`<section><table class="checklist">
    <thead><tr>
      <th>Check</th><th class="result-column">Result</th><th class="detail-column">Readings and notes</th>
    </tr></thead>
    <tbody>${rows}</tbody>
  </table></section>`;
}
