import { compact, orderBy, pick, uniqBy } from 'es-toolkit';
import type { BadgeReading } from '@/utils/badge/badge-fields';
import { findRangeManufacturer } from '@/utils/badge/boiler-ranges';
import type { AppDatabase } from '@/utils/database/app-database';
import { assessCandidate, isSameManufacturer, type Assessment } from './assess-candidate';
import type { BoilerModel } from './boiler-model';
import { COMMON_MANUFACTURERS } from './manufacturers';
import { listModelsByGcNumber, listModelsByProductCode, listModelsBySimilarName } from './match-candidate-repository';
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

/** Tells whether the name suggests that the code which led to `identified` was misread from `rival`'s badge. */
function isBetterNamed(rival: Assessment, identified: Assessment): boolean {
  if (rival.isContradicted || rival.name === null || identified.name === null) return false;
  if (rival.name.unmatchedTokenCount < identified.name.unmatchedTokenCount) return true;
  const isCloser = rival.name.relation === 'SAME' && rival.name.similarity > identified.name.similarity;
  return isCloser && (identified.name.relation === 'PARTIAL' || rival.reason === 'NEAR_GC_NUMBER');
}

function isUndisputed(identified: Assessment, assessments: Assessment[], { gcNumbers }: MatchEvidence): boolean {
  const hasOtherGcNumber = gcNumbers.length > 0 && identified.boilerModel.gcNumber !== null && !identified.hasGcNumber;
  if (identified.isContradicted || identified.hasOtherFuel || hasOtherGcNumber) return false;
  const isIdentifiedTwice = identified.hasGcNumber && identified.hasProductCode;
  return isIdentifiedTwice || !assessments.some((rival) => isBetterNamed(rival, identified));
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
  const undisputed = identified.find((assessment) => isUndisputed(assessment, assessments, evidence));
  if (!undisputed) return buildPickList(selectCandidates(assessments));

  // A number that the parser left in rawText may be no GC number at all, so it needs confirming.
  const isConfirmed = evidence.hasGcField || undisputed.hasProductCode || undisputed.name?.relation === 'SAME';
  if (!isConfirmed || identified.length > 1 || evidence.gcNumbers.length > 1) return buildPickList(identified);
  return { kind: 'EXACT', boilerModel: undisputed.boilerModel };
}
