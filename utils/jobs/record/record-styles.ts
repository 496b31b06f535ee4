import { PAGE_MARGIN_PT } from '@/utils/files/file-exporter';
import type { Markup } from './markup';

/** Escapes every character, so that `text` can close neither the string nor the style element. */
function toCssString(text: string): string {
  return `"${Array.from(text, (character) => `\\${character.codePointAt(0)?.toString(16)} `).join('')}"`;
}

/** Borders and words carry every meaning, so the record also reads when printed in black and white. */
export function renderRecordStyles(footerText: string): Markup {
  const html = `<style>
    @page {
      size: A4;
      margin: ${PAGE_MARGIN_PT}pt;
      font: 7.5pt Helvetica, Roboto, Arial, sans-serif;
      color: #3A4757;
      @bottom-left { content: ${toCssString(footerText)}; }
      @bottom-right { content: "Page " counter(page) " of " counter(pages); white-space: nowrap; }
    }
    * { box-sizing: border-box; margin: 0; padding: 0; }
    body {
      padding: 0 1pt;
      font: 9pt/1.35 Helvetica, Roboto, Arial, sans-serif;
      color: #0B1420;
      overflow-wrap: anywhere;
      -webkit-print-color-adjust: exact;
      -webkit-text-size-adjust: none;
    }
    h1 { font-size: 22pt; line-height: 1.1; color: #0A2A5E; }
    h2 { margin-bottom: 4pt; font-size: 10.5pt; color: #0A2A5E; break-after: avoid; }
    section { margin-top: 12pt; }
    table { width: 100%; border-collapse: collapse; table-layout: fixed; }
    th, td { text-align: left; vertical-align: top; }

    header { display: flex; justify-content: space-between; align-items: flex-end; gap: 24pt; padding-bottom: 8pt; border-bottom: 2pt solid #0A2A5E; }
    header .title { flex: none; }
    header .business { text-align: right; }
    header .business strong { font-size: 14pt; line-height: 1.2; color: #0A2A5E; }

    .columns { display: flex; gap: 20pt; }
    .columns > * { flex: 1; min-width: 0; }
    .label, .facts th { font-weight: normal; color: #3A4757; }
    .facts th { width: 74pt; }
    .facts td { padding-bottom: 1.5pt; font-weight: bold; }
    .typed { white-space: pre-wrap; }
    .flag { font-weight: bold; color: #7A3E00; }

    .summary { padding: 8pt 10pt; border: 0.75pt solid #0A2A5E; border-left-width: 5pt; }
    .summary.failed { border-color: #A31212; background: #FDF3F2; }
    .summary.failed h2 { color: #A31212; }
    .summary .outcome { font-size: 14pt; }
    .summary ul { margin: 0 0 4pt 12pt; }

    .checklist tr { break-inside: avoid; }
    .checklist th, .checklist td { padding: 3pt 6pt; border-bottom: 0.5pt solid #D5DBE4; }
    .checklist thead th { border-bottom: 1pt solid #0A2A5E; color: #0A2A5E; }
    .checklist .result-column { width: 46pt; }
    .checklist .detail-column { width: 38%; }
    .checklist .section-title { background: #EAEFF7; break-after: avoid; }
    .pass { font-weight: bold; color: #0B5D2A; }
    .fail { font-weight: bold; color: #A31212; background: #FBE3E0; text-transform: uppercase; }

    .test { margin-bottom: 6pt; padding: 7pt 10pt; border: 0.5pt solid #6F7D8F; break-inside: avoid; }
    .test .net { font-size: 13pt; }
    .test .figures { display: flex; flex-wrap: wrap; gap: 3pt 11pt; margin-top: 4pt; }

    .signatures { break-inside: avoid; }
    .signatures .line { margin-top: 26pt; padding-top: 2pt; border-top: 0.75pt solid #0B1420; }
    .signatures .small-print { margin-top: 10pt; font-size: 7.5pt; }
  </style>`;
  return { html };
}
