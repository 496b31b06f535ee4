import { isEqual, memoize, uniqWith } from 'es-toolkit';
import { findGcNumbers } from '@/utils/catalogue/gc-number';
import { normalizeManufacturer } from '@/utils/catalogue/manufacturers';
import { tokenizeText } from '@/utils/catalogue/tokenize';
import type { ModelIndex } from './model-index';
import type { PdfText } from './pdf-reader';
import type { ModelLink } from './source-document';

const MANUFACTURER_WORD_COUNTS = [1, 2, 3, 4];

type LinkDetection = { kind: 'FOUND'; links: ModelLink[] } | { kind: 'NONE'; reason: string };

function joinManufacturerTokens(name: string): string {
  return tokenizeText(normalizeManufacturer(name)).join('');
}

/** Tries each short run of words as a make, so that "Worcester" and "GLOW WORM" match the catalogue's spellings. */
function containsManufacturer(words: string[], manufacturer: string): boolean {
  const expectedKey = joinManufacturerTokens(manufacturer);
  return words.some((_word, index) =>
    MANUFACTURER_WORD_COUNTS.some(
      (wordCount) => joinManufacturerTokens(words.slice(index, index + wordCount).join(' ')) === expectedKey,
    ),
  );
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

  const words = tokenizeText(text);
  const isNamed = memoize((manufacturer: string) => containsManufacturer(words, manufacturer));
  const links = candidateLinks.filter((link) => isNamed(link.manufacturer));
  if (links.length > 0) return { kind: 'FOUND', links };
  return { kind: 'NONE', reason: `names ${firstCandidate.gcNumber} but not its make, ${firstCandidate.manufacturer}` };
}
