import { compact, orderBy, pick, uniqBy } from 'es-toolkit';
import type { BadgeReading } from '@/utils/badge/badge-fields';
import { findRangeManufacturer } from '@/utils/badge/boiler-ranges';
import type { BoilerModel } from '@/utils/catalogue/boiler-model';
import { COMMON_MANUFACTURERS } from '@/utils/catalogue/manufacturers';
import {
  listModelsByGcNumber,
  listModelsByProductCode,
  listModelsBySimilarName,
} from '@/utils/catalogue/match-candidate-repository';
import type { AppDatabase } from '@/utils/database/app-database';
import { assessCandidate, isSameManufacturer, type Assessment } from './assess-candidate';
import { collectMatchEvidence, type MatchEvidence } from './match-evidence';

const MAX_CANDIDATE_COUNT = 10;
const MIN_NAME_SIMILARITY = 0.4;

export type MatchCandidate = Pick<Assessment, 'boilerModel' | 'reason' | 'hasOtherFuel'>;

export type BoilerMatch =
  | { kind: 'EXACT'; boilerModel: BoilerModel }
  /** At least one, the most likely first. */
  | { kind: 'CANDIDATES'; candidates: MatchCandidate[] }
  | { kind: 'NONE' };

async function listPossibleModels(database: AppDatabase, evidence: MatchEvidence): Promise<BoilerModel[]> {
  const { manufacturer, name, gcNumbers, nearGcNumbers, productCodes } = evidence;
  const manufacturers = compact([
    manufacturer,
    manufacturer && COMMON_MANUFACTURERS.find((commonName) => isSameManufacturer(manufacturer, commonName)),
    name && findRangeManufacturer(name),
  ]);
  const boilerModels = [
    ...(await listModelsBySimilarName(database, name ?? '', manufacturers)),
    ...(await listModelsByGcNumber(database, [...gcNumbers, ...nearGcNumbers])),
    ...(await listModelsByProductCode(database, productCodes)),
  ];
  return uniqBy(boilerModels, (boilerModel) => boilerModel.id);
}

function hasExactEvidence({ hasGcNumber, hasProductCode }: Assessment): boolean {
  return hasGcNumber || hasProductCode;
}

/** Tells whether the name suggests that the code which led to `identified` was misread from `otherCandidate`'s badge. */
function hasCloserName(otherCandidate: Assessment, identified: Assessment): boolean {
  if (otherCandidate.isContradicted || otherCandidate.name === null || identified.name === null) return false;
  if (otherCandidate.name.unmatchedTokenCount < identified.name.unmatchedTokenCount) return true;
  const isCloser =
    otherCandidate.name.relation === 'SAME' && otherCandidate.name.similarity > identified.name.similarity;
  return isCloser && (identified.name.relation === 'PARTIAL' || otherCandidate.reason === 'NEAR_GC_NUMBER');
}

function hasNoConflict(identified: Assessment, assessments: Assessment[], { gcNumbers }: MatchEvidence): boolean {
  const hasOtherGcNumber = gcNumbers.length > 0 && identified.boilerModel.gcNumber !== null && !identified.hasGcNumber;
  if (identified.isContradicted || identified.hasOtherFuel || hasOtherGcNumber) return false;
  const isIdentifiedTwice = identified.hasGcNumber && identified.hasProductCode;
  return isIdentifiedTwice || !assessments.some((otherCandidate) => hasCloserName(otherCandidate, identified));
}

function isPlausible(assessment: Assessment): boolean {
  const { reason, name, isContradicted } = assessment;
  if (hasExactEvidence(assessment) || (reason === 'NEAR_GC_NUMBER' && !isContradicted)) return true;
  return name !== null && name.similarity >= MIN_NAME_SIMILARITY && (name.hasSharedWord || !isContradicted);
}

/** Sibling sizes are offered only when no model has the name that was read, because it may have been misread. */
function selectCandidates(assessments: Assessment[]): Assessment[] {
  const isNameKnown = assessments.some(({ name, isContradicted }) => name?.relation === 'SAME' && !isContradicted);
  return assessments
    .filter((assessment) => hasExactEvidence(assessment) || !(isNameKnown && assessment.isContradicted))
    .filter((assessment, index) => hasExactEvidence(assessment) || index < MAX_CANDIDATE_COUNT);
}

function buildPickList(assessments: Assessment[]): BoilerMatch {
  if (assessments.length === 0) return { kind: 'NONE' };
  return {
    kind: 'CANDIDATES',
    candidates: assessments.map((assessment) => pick(assessment, ['boilerModel', 'reason', 'hasOtherFuel'])),
  };
}

/**
 * EXACT needs a GC number or product code that belongs to one model, and nothing else in the reading against it.
 * A name alone or a near GC number only ever gives CANDIDATES: the wrong boiler is worse than no boiler.
 */
export async function matchBoiler(database: AppDatabase, reading: BadgeReading): Promise<BoilerMatch> {
  const evidence = collectMatchEvidence(reading);
  const boilerModels = await listPossibleModels(database, evidence);
  const assessments = orderBy(
    boilerModels.map((boilerModel) => assessCandidate(boilerModel, evidence)).filter(isPlausible),
    ['score'],
    ['desc'],
  );

  const identified = assessments.filter(hasExactEvidence);
  const exactCandidate = identified.find((assessment) => hasNoConflict(assessment, assessments, evidence));
  if (!exactCandidate) return buildPickList(selectCandidates(assessments));

  // A number that the parser left in rawText may be no GC number at all, so it needs confirming.
  const isConfirmed = evidence.hasGcField || exactCandidate.hasProductCode || exactCandidate.name?.relation === 'SAME';
  if (!isConfirmed || identified.length > 1 || evidence.gcNumbers.length > 1) return buildPickList(identified);
  return { kind: 'EXACT', boilerModel: exactCandidate.boilerModel };
}
