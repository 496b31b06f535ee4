import { normalizeManufacturer } from '@/utils/catalogue/manufacturers';
import { isInProductionYears, type ProductionYears } from '@/utils/catalogue/production-years';
import { decodeFdCode, type FdDate } from './decode-fd-code';
import { decodeSerialDate, type SerialDate } from './decode-serial-date';
import type { FdRule } from './fd-rule';
import { getFdCodeFromSerial } from './serial-number';

export interface AgeEvidence {
  manufacturer: string | null;
  /** The catalogue's facts, or null for a boiler that the catalogue lacks. */
  boilerModel: (ProductionYears & { fdRuleId: string | null }) | null;
  fdCode: string | null;
  serial: string | null;
}

export type BoilerAge =
  | { kind: 'DECODED'; dates: (FdDate | SerialDate)[]; isOutsideProductionYears: boolean }
  | { kind: 'INVALID_CODE' | 'UNREADABLE_SERIAL' | 'NO_EVIDENCE' };

/** A catalogue model has the rule that it names; any other boiler has its make's rule. */
export function findFdRule(
  { manufacturer, boilerModel }: Pick<AgeEvidence, 'manufacturer' | 'boilerModel'>,
  fdRules: FdRule[],
): FdRule | undefined {
  if (boilerModel) return fdRules.find((rule) => rule.id === boilerModel.fdRuleId);
  return fdRules.find((rule) => rule.manufacturer === normalizeManufacturer(manufacturer ?? ''));
}

/** Dates a boiler by its FD code where the make uses one, and otherwise by its serial number. */
export function getBoilerAge(evidence: AgeEvidence, fdRules: FdRule[], nowMs: number): BoilerAge {
  const fdRule = findFdRule(evidence, fdRules);
  const fdCode = evidence.fdCode?.trim();
  if (fdRule && fdCode) return decodeFdCode(fdCode, fdRule, evidence.boilerModel, nowMs);

  const serial = evidence.serial?.trim();
  // The code inside a Worcester serial number is only offered: the engineer accepts it as the FD code.
  if (!serial || (fdRule && getFdCodeFromSerial(serial))) return { kind: 'NO_EVIDENCE' };
  const date = decodeSerialDate(serial, normalizeManufacturer(evidence.manufacturer ?? ''), nowMs);
  if (!date) return { kind: 'UNREADABLE_SERIAL' };
  return {
    kind: 'DECODED',
    dates: [date],
    isOutsideProductionYears: !isInProductionYears(date.year, evidence.boilerModel),
  };
}
