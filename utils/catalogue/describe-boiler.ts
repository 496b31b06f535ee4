import { GAS_PROPERTIES } from '@/utils/gas-rate/gas-properties';
import type { BoilerModel, BoilerType } from './boiler-model';

// Each formatter returns null for an unknown fact, which the screens leave out.

const BOILER_TYPE_LABELS: Record<BoilerType, string> = {
  combi: 'Combi',
  system: 'System',
  regular: 'Regular',
  'regular or system': 'Regular or system',
  'back boiler': 'Back boiler',
  cpsu: 'Primary storage unit',
};

export function formatBoilerName(boiler: { manufacturer: string | null; model: string | null }): string | null {
  return [boiler.manufacturer, boiler.model].filter(Boolean).join(' ') || null;
}

export function formatFuel({ fuel }: Pick<BoilerModel, 'fuel'>): string | null {
  return fuel && GAS_PROPERTIES[fuel].label;
}

export function formatBoilerType({ boilerType }: Pick<BoilerModel, 'boilerType'>): string | null {
  return boilerType && BOILER_TYPE_LABELS[boilerType];
}

export function formatHeatingOutput({ minKw, maxKw }: Pick<BoilerModel, 'minKw' | 'maxKw'>): string | null {
  if (maxKw === null) return minKw === null ? null : `From ${minKw} kW`;
  return minKw === null || minKw === maxKw ? `${maxKw} kW` : `${minKw}–${maxKw} kW`;
}

export function formatProductionYears({ yearFrom, yearTo }: Pick<BoilerModel, 'yearFrom' | 'yearTo'>): string | null {
  if (yearFrom === null) return yearTo === null ? null : `Until ${yearTo}`;
  if (yearTo === null) return `From ${yearFrom}`;
  return yearFrom === yearTo ? String(yearFrom) : `${yearFrom}–${yearTo}`;
}
