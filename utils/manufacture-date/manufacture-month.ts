import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { format } from 'date-fns/format';
import { formatCount } from '@/utils/text/format-count';

export interface ManufactureMonth {
  year: number;
  /** 1 to 12. */
  month: number;
}

/** Whole months from the first of the month to `nowMs`; negative for a future month. */
export function getAgeInMonths({ year, month }: ManufactureMonth, nowMs: number): number {
  return differenceInCalendarMonths(nowMs, new Date(year, month - 1));
}

/** Example: "March 2025". */
export function formatManufactureMonth({ year, month }: ManufactureMonth): string {
  return format(new Date(year, month - 1), 'MMMM yyyy');
}

/** Example: "1 year 3 months". */
export function formatAge(manufactureMonth: ManufactureMonth, nowMs: number): string {
  const ageInMonths = getAgeInMonths(manufactureMonth, nowMs);
  if (ageInMonths < 1) return 'Under 1 month';
  const years = formatCount(Math.floor(ageInMonths / 12), 'year');
  const months = formatCount(ageInMonths % 12, 'month');
  if (ageInMonths < 12) return months;
  return ageInMonths % 12 === 0 ? years : `${years} ${months}`;
}
