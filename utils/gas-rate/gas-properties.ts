import type { GasType } from '@/utils/catalogue/boiler-model';

interface GasProperties {
  label: string;
  /** Gross calorific values, in MJ/m³. */
  defaultCvMJ: number;
  minCvMJ: number;
  maxCvMJ: number;
  /** Gross heat input divided by net heat input. */
  grossToNetDivisor: number;
}

export const GAS_PROPERTIES: Record<GasType, GasProperties> = {
  'natural gas': { label: 'Natural gas', defaultCvMJ: 38.76, minCvMJ: 30, maxCvMJ: 45, grossToNetDivisor: 1.11 },
  LPG: { label: 'LPG', defaultCvMJ: 95.65, minCvMJ: 85, maxCvMJ: 105, grossToNetDivisor: 1.09 },
};
