import path from 'node:path';
import { capitalize, compact, minBy } from 'es-toolkit';
import { collapseWhitespace } from '@/server/catalogue-files/normalize-text';
import type { DocumentKind } from '@/utils/documents/catalogue-document';
import type { PdfText } from './pdf-reader';

const MAX_TITLE_LENGTH = 100;

const TOPIC_BY_KIND: [DocumentKind, string][] = [
  ['installation', 'installation|installer|commissioning'],
  ['service', 'service|servicing|maintenance|fault[ -]finding'],
  ['user', "(?:user|owner)['’]?s?|operating|operation"],
];
const TOPIC = `(?:${TOPIC_BY_KIND.map(([, topic]) => topic).join('|')})`;

/** Whole lines such as "Installation, commissioning and servicing instructions", which may wrap. */
const HEADING_PATTERN = new RegExp(
  String.raw`^${TOPIC}(?:[\s,&]{1,4}(?:and\s)?${TOPIC}){0,4}(?:\s(?:instructions?|manual|guide|handbook)){0,2}$`,
  'im',
);
/** Authoring tools fill the title with a file name or a placeholder. */
const GENERATED_TITLE_PATTERN = /^\S*$|^untitled|^microsoft |^layout \d|\.[a-z]{2,4}$/i;

function findFirstKind(text: string): DocumentKind | undefined {
  const matches = TOPIC_BY_KIND.map(([kind, topic]) => ({
    kind,
    index: text.search(new RegExp(String.raw`\b(?:${topic})\b`, 'i')),
  })).filter((match) => match.index >= 0);
  return minBy(matches, (match) => match.index)?.kind;
}

/** PostgreSQL refuses a NUL or half of a surrogate pair in JSON, and a title can hold either. */
export function cleanTitle(text: string): string {
  return collapseWhitespace(text.slice(0, MAX_TITLE_LENGTH).replace(/[\p{C}_]/gu, ' '));
}

/** The cover's heading comes first, because metadata is often left over from another model's manual. */
export function detectTitleAndKind(filePath: string, pdf: PdfText): { title: string; kind: DocumentKind } {
  const coverText = (pdf.pageTexts[0] ?? '').split('\n').map(collapseWhitespace).join('\n');
  const heading = capitalize(cleanTitle(HEADING_PATTERN.exec(coverText)?.[0] ?? ''));
  const metadataTitle = GENERATED_TITLE_PATTERN.test(pdf.metadataTitle.trim()) ? '' : cleanTitle(pdf.metadataTitle);
  const fileName = cleanTitle(path.parse(filePath).name.replace(/(?<!\d)-|-(?!\d)/g, ' '));

  const titles = compact([heading, metadataTitle, fileName]);
  const [kind = 'guide'] = compact([...titles, coverText].map(findFirstKind));
  return { title: titles[0] ?? 'Manual', kind };
}
