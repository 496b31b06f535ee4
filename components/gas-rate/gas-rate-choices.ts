import { gasTypeSchema } from '@/utils/catalogue/boiler-model';
import { GAS_PROPERTIES } from '@/utils/gas-rate/gas-properties';

export const GAS_TYPE_CHOICES = gasTypeSchema.options.map((value) => ({ value, label: GAS_PROPERTIES[value].label }));

export const TIMER_CHOICES = [
  { value: 60, label: '60 s' },
  { value: 120, label: '120 s' },
] as const;
