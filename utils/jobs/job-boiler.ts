import type { BoilerModel } from '@/utils/catalogue/boiler-model';
import { formatBoilerName } from '@/utils/catalogue/describe-boiler';
import type { AgeEvidence } from '@/utils/manufacture-date/get-boiler-age';
import { normalizeSerialNumber } from '@/utils/manufacture-date/serial-number';
import { hasFuelConflict } from '@/utils/scan/has-fuel-conflict';
import { EMPTY_BADGE_READING, type ScanRecord } from '@/utils/scan/scan-record';
import { boilerSnapshotSchema, type BoilerSnapshot, type Job } from './job';

/** What another screen knows of a boiler. `scanRecord` need not be stored yet. */
export interface BoilerSource {
  boilerModel: BoilerModel | null;
  scanRecord: ScanRecord | null;
}

export type JobBoiler = Pick<Job, 'boilerModelId' | 'scanRecordId' | 'boiler' | 'serial' | 'fdCode'>;

function createBoilerSnapshot({ boilerModel, scanRecord }: BoilerSource): BoilerSnapshot | null {
  const { manufacturer, model, gcNumber } = scanRecord ?? EMPTY_BADGE_READING;
  // Each gas has its own GC number, so the catalogue's would be wrong too.
  if (boilerModel && hasFuelConflict(boilerModel, scanRecord)) {
    return boilerSnapshotSchema.parse({ ...boilerModel, gcNumber, fuel: null });
  }
  if (boilerModel) return boilerSnapshotSchema.parse({ ...boilerModel, gcNumber: boilerModel.gcNumber ?? gcNumber });
  if (!manufacturer && !model && !gcNumber) return null;
  return { manufacturer, model, gcNumber, fuel: null, boilerType: null, yearFrom: null, yearTo: null, fdRuleId: null };
}

export function toJobBoiler(source: BoilerSource): JobBoiler {
  return {
    boilerModelId: source.boilerModel?.id ?? null,
    scanRecordId: source.scanRecord?.id ?? null,
    boiler: createBoilerSnapshot(source),
    serial: source.scanRecord?.serial ?? '',
    fdCode: source.scanRecord?.fdCode ?? '',
  };
}

function isDifferentModel(first: JobBoiler, second: JobBoiler): boolean {
  if (!first.boiler || !second.boiler) return false;
  if (first.boilerModelId && second.boilerModelId) return first.boilerModelId !== second.boilerModelId;
  return (
    first.boiler.gcNumber !== second.boiler.gcNumber ||
    formatBoilerName(first.boiler)?.toLowerCase() !== formatBoilerName(second.boiler)?.toLowerCase()
  );
}

function isDifferentCode(first: string, second: string): boolean {
  return first !== '' && second !== '' && normalizeSerialNumber(first) !== normalizeSerialNumber(second);
}

/** Whether the model, serial number or FD code differs. What only one of them has is no difference. */
export function isDifferentBoiler(first: JobBoiler, second: JobBoiler): boolean {
  return (
    isDifferentModel(first, second) ||
    isDifferentCode(first.serial, second.serial) ||
    isDifferentCode(first.fdCode, second.fdCode)
  );
}

/** Fills in what `current` lacks from `incoming`, which must not be a different boiler. */
export function mergeJobBoilers(current: JobBoiler, incoming: JobBoiler): JobBoiler {
  // A scan that disputes the catalogue's fuel must outrank it.
  const isFuelDisputed =
    incoming.boilerModelId !== null && incoming.boiler?.fuel === null && Boolean(current.boiler?.fuel);
  const isIncomingPreferred = isFuelDisputed || (current.boilerModelId === null && incoming.boiler !== null);
  const { boilerModelId, boiler } = isIncomingPreferred ? incoming : current;
  return {
    boilerModelId,
    boiler,
    scanRecordId: isFuelDisputed ? incoming.scanRecordId : (current.scanRecordId ?? incoming.scanRecordId),
    serial: current.serial || incoming.serial,
    fdCode: current.fdCode || incoming.fdCode,
  };
}

/** Another model replaces everything. Another serial number or FD code alone keeps the job's model. */
export function replaceJobBoiler(current: JobBoiler, incoming: JobBoiler): JobBoiler {
  if (isDifferentModel(current, incoming)) return incoming;
  const { boilerModelId, boiler } = incoming.boiler ? incoming : current;
  return {
    boilerModelId,
    boiler,
    scanRecordId: incoming.scanRecordId,
    serial: incoming.serial || current.serial,
    fdCode: incoming.fdCode || (isDifferentCode(current.serial, incoming.serial) ? '' : current.fdCode),
  };
}

export function getAgeEvidence({ boiler, boilerModelId, serial, fdCode }: JobBoiler): AgeEvidence {
  return { manufacturer: boiler?.manufacturer ?? null, boilerModel: boilerModelId ? boiler : null, serial, fdCode };
}
