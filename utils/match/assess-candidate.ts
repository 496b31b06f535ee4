import type { BoilerModel } from '@/utils/catalogue/boiler-model';
import { OWNER_BY_MANUFACTURER } from '@/utils/catalogue/manufacturers';
import { normalizeProductCode } from '@/utils/catalogue/product-code';
import { isInProductionYears } from '@/utils/catalogue/production-years';
import { isSimilarWord, tokenizeText } from '@/utils/catalogue/tokenize';
import { compareModelName, type NameComparison } from './compare-model-name';
import type { MatchEvidence } from './match-evidence';

/** Why a model is in the pick list, strongest first. */
export type MatchReason = 'SAME_GC_NUMBER' | 'SAME_PRODUCT_CODE' | 'NEAR_GC_NUMBER' | 'SIMILAR_NAME';

export interface Assessment {
  boilerModel: BoilerModel;
  reason: MatchReason;
  hasGcNumber: boolean;
  hasProductCode: boolean;
  /** Null when no name was read. */
  name: NameComparison | null;
  /** The make or the name that was read is not this model's. */
  isContradicted: boolean;
  /** The badge is set for a gas that is not this model's. */
  hasOtherFuel: boolean;
  /** Orders the pick list, highest first. */
  score: number;
}

/** A fitting name with a near GC number outscores a contradicted exact one: that is how a misread digit looks. */
const SCORES = {
  gcNumber: 3,
  productCode: 3.5,
  nearGcNumber: 1.5,
  name: 4,
  contradiction: -2,
  otherFuel: -1,
  wrongYear: -0.1,
};

/** Accepts a make that is misspelt, typed in part or followed by more words. */
export function isSameManufacturer(readName: string, manufacturer: string): boolean {
  const readKey = tokenizeText(readName).join('');
  const tokens = tokenizeText(manufacturer);
  return [tokens.join(''), ...tokens.slice(0, 1)].some(
    (key) => key.startsWith(readKey) || readKey.startsWith(key) || isSimilarWord(readKey, key),
  );
}

function isOtherManufacturer(readName: string | null, { manufacturer }: BoilerModel): boolean {
  if (readName === null || readName === OWNER_BY_MANUFACTURER.get(manufacturer)) return false;
  return !isSameManufacturer(readName, manufacturer);
}

function getReason(hasGcNumber: boolean, hasProductCode: boolean, hasNearGcNumber: boolean): MatchReason {
  if (hasGcNumber) return 'SAME_GC_NUMBER';
  if (hasProductCode) return 'SAME_PRODUCT_CODE';
  return hasNearGcNumber ? 'NEAR_GC_NUMBER' : 'SIMILAR_NAME';
}

export function assessCandidate(boilerModel: BoilerModel, evidence: MatchEvidence): Assessment {
  const gcNumber = boilerModel.gcNumber ?? '';
  const hasGcNumber = evidence.gcNumbers.includes(gcNumber);
  const hasNearGcNumber = !hasGcNumber && evidence.nearGcNumbers.includes(gcNumber);
  const hasProductCode = boilerModel.barcodeCodes.some((code) =>
    evidence.productCodes.includes(normalizeProductCode(code)),
  );
  const name = evidence.name === null ? null : compareModelName(evidence.name, boilerModel);
  const isContradicted = name?.relation === 'DIFFERENT' || isOtherManufacturer(evidence.manufacturer, boilerModel);
  const hasOtherFuel = evidence.gasType !== null && boilerModel.fuel !== null && boilerModel.fuel !== evidence.gasType;
  const score =
    SCORES.gcNumber * Number(hasGcNumber) +
    SCORES.productCode * Number(hasProductCode) +
    SCORES.nearGcNumber * Number(hasNearGcNumber) +
    SCORES.name * (name?.similarity ?? 0) +
    SCORES.contradiction * Number(isContradicted) +
    SCORES.otherFuel * Number(hasOtherFuel) +
    SCORES.wrongYear * Number(evidence.buildYear !== null && !isInProductionYears(evidence.buildYear, boilerModel));
  const reason = getReason(hasGcNumber, hasProductCode, hasNearGcNumber);
  return { boilerModel, reason, hasGcNumber, hasProductCode, name, isContradicted, hasOtherFuel, score };
}
