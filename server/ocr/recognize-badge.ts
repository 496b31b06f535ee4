import type { BadgeReading } from '@/utils/badge/badge-fields';
import { parseBadgeText } from '@/utils/badge/parse-badge-text';
import type { DetectionEffort } from './locate-text';
import type { OcrEngine } from './ocr-engine';
import type { PhotoResult } from './worker-messages';

/** Most photos need only the quick pass. One that leaves a field empty is read again, and the fuller reading wins. */
export async function recognizeBadge(engine: OcrEngine, photo: Uint8Array): Promise<PhotoResult> {
  async function readWithEffort(effort: DetectionEffort): Promise<PhotoResult> {
    const result = await engine.readPhoto(photo, effort);
    return result.kind === 'OK'
      ? { kind: 'OK', reading: parseBadgeText(result.lines, result.barcodePayloads) }
      : result;
  }

  const quickResult = await readWithEffort('quick');
  if (quickResult.kind !== 'OK' || countMissingFields(quickResult.reading) === 0) return quickResult;
  const thoroughResult = await readWithEffort('thorough');
  const hasMoreFields =
    thoroughResult.kind === 'OK' &&
    countMissingFields(thoroughResult.reading) < countMissingFields(quickResult.reading);
  return hasMoreFields ? thoroughResult : quickResult;
}

/** Every model name has a size in it, so one without a digit was read only in part. */
function countMissingFields({ manufacturer, model, gcNumber, serial }: BadgeReading): number {
  return [manufacturer, model?.match(/\d/), gcNumber, serial].filter((value) => !value).length;
}
