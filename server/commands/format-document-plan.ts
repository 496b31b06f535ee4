import { countBy } from 'es-toolkit';
import type { DocumentImportPlan, PlannedDocument } from '@/server/documents/plan-document-import';
import { getTitleAndKind } from '@/server/documents/source-document';
import { formatCount } from '@/utils/text/format-count';

function formatDocument({ document, status, models, unlinkedModels }: PlannedDocument): string[] {
  const { title, kind } = getTitleAndKind(document);
  const verb = status === 'added' ? 'Added' : 'Changed';
  return [
    `${verb} ${document.filePath}: "${title}", ${kind}, version ${document.version}, ${formatCount(models.length, 'model')}`,
    ...models.map(({ id, manufacturer, model }) => `  ${manufacturer} ${model} (${id})`),
    ...unlinkedModels.map(({ id, manufacturer, model }) => `  No longer linked: ${manufacturer} ${model} (${id})`),
  ];
}

export function formatDocumentPlan({ documents, unlinkedFiles }: DocumentImportPlan): string {
  const { added = 0, changed = 0, unchanged = 0 } = countBy(documents, (document) => document.status);
  return [
    ...documents.filter(({ status }) => status !== 'unchanged').flatMap(formatDocument),
    ...unlinkedFiles.map(({ filePath, reason }) => `Not linked ${filePath}: ${reason}`),
    `${added} added, ${changed} changed, ${unchanged} unchanged, ${unlinkedFiles.length} not linked.`,
  ].join('\n');
}
