import { parseGasSetting } from '@/utils/badge/read-gas-setting';
import type { BoilerModel } from '@/utils/catalogue/boiler-model';
import type { ScanRecord } from './scan-record';

/** True when the scanned badge is set for another gas than the catalogue lists, as on a converted boiler. */
export function hasFuelConflict(boilerModel: BoilerModel, scanRecord: ScanRecord | null): boolean {
  if (scanRecord?.source !== 'badge') return false;
  const badgeGasType = parseGasSetting(scanRecord.rawText);
  return badgeGasType !== null && boilerModel.fuel !== null && badgeGasType !== boilerModel.fuel;
}
