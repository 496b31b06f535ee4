import { isEqual, uniqWith, windowed } from 'es-toolkit';
import { findGcNumbers } from '@/utils/catalogue/gc-number';
import { normalizeManufacturer } from '@/utils/catalogue/manufacturers';
import { tokenize } from '@/utils/catalogue/tokenize';
import type { ModelIndex } from './model-index';
import type { PdfText } from './pdf-reader';
import type { ModelLink } from './source-document';

const MANUFACTURER_WORD_COUNTS = [1, 2, 3, 4];

export type LinkDetection = { kind: 'FOUND'; links: ModelLink[] } | { kind: 'NONE'; reason: string };

function getManufacturerKey(name: string): string {
  return tokenize(normalizeManufacturer(name)).join('');
}

/** Treats every short run of words as a make, so that "Worcester" and "GLOW WORM" give the catalogue's keys. */
function listManufacturerKeys(text: string): Set<string> {
  const words = tokenize(text);
  const phrases = MANUFACTURER_WORD_COUNTS.flatMap((wordCount) => windowed(words, wordCount));
  return new Set(phrases.map((phrase) => getManufacturerKey(phrase.join(' '))));
}

/** Links each model whose GC number and make both appear in the PDF's first pages or in `filePath`. */
export function detectLinks(filePath: string, pdf: PdfText, modelIndex: ModelIndex): LinkDetection {
  const text = [...filePath.replaceAll('_', ' ').split('/'), ...pdf.pageTexts].join('\n');
  const candidateLinks = findGcNumbers(text).flatMap((gcNumber) => {
    const links = modelIndex.findByGcNumber(gcNumber).map(({ manufacturer }) => ({ manufacturer, gcNumber }));
    return uniqWith(links, isEqual);
  });
  const [firstCandidate] = candidateLinks;
  if (!firstCandidate) {
    const hasText = pdf.pageTexts.some((pageText) => pageText.trim() !== '');
    return { kind: 'NONE', reason: hasText ? 'no known GC number' : 'scanned: its first pages hold no text' };
  }

  const manufacturerKeys = listManufacturerKeys(text);
  const links = candidateLinks.filter((link) => manufacturerKeys.has(getManufacturerKey(link.manufacturer)));
  if (links.length > 0) return { kind: 'FOUND', links };
  return { kind: 'NONE', reason: `names ${firstCandidate.gcNumber} but not its make, ${firstCandidate.manufacturer}` };
}
