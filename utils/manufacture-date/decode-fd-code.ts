import { isInProductionYears, type ProductionYears } from '@/utils/catalogue/production-years';
import type { FdRule } from './fd-rule';
import { getAgeInMonths, type ManufactureMonth } from './manufacture-month';

export interface FdDate extends ManufactureMonth {
  basis: 'MONTH_DIGITS' | 'FACTORY_CODE_TABLE';
}

export type FdDecoding =
  /** Two `dates` mean that the code is ambiguous. */
  { kind: 'DECODED'; dates: FdDate[]; isOutsideProductionYears: boolean } | { kind: 'INVALID_CODE' };

interface FdCodeParts {
  yearDigit: number;
  monthCode: number;
}

export function decodeFdCode(
  code: string,
  rule: FdRule,
  productionYears: ProductionYears | null,
  nowMs: number,
): FdDecoding {
  if (code.length !== rule.digits || !/^\d+$/.test(code)) return { kind: 'INVALID_CODE' };
  const parts = {
    yearDigit: Number(code[rule.yearDigitIndex]),
    monthCode: Number(rule.monthDigits.map((index) => code[index]).join('')),
  };

  const dates = listDates(parts, rule, productionYears, nowMs);
  if (dates.length > 0) return { kind: 'DECODED', dates, isOutsideProductionYears: false };

  const datesInAnyYear = listDates(parts, rule, null, nowMs);
  if (datesInAnyYear.length > 0) return { kind: 'DECODED', dates: datesInAnyYear, isOutsideProductionYears: true };
  return { kind: 'INVALID_CODE' };
}

function listDates(parts: FdCodeParts, rule: FdRule, years: ProductionYears | null, nowMs: number): FdDate[] {
  const isPossible = (date: FdDate): boolean =>
    getAgeInMonths(date, nowMs) >= 0 && isInProductionYears(date.year, years);

  const latestYear = Math.min(new Date(nowMs).getFullYear(), years?.yearTo ?? Infinity);
  const digitsDate = listMonthDigitDates(parts, latestYear).find(isPossible);
  const tableDate = listTableDates(parts, rule).findLast(isPossible);
  const isSameDate = digitsDate?.year === tableDate?.year && digitsDate?.month === tableDate?.month;
  return [digitsDate, isSameDate ? undefined : tableDate].filter((date) => date !== undefined);
}

/** Latest first. The decade before is listed because the month may not have come yet in `latestYear`. */
function listMonthDigitDates({ yearDigit, monthCode }: FdCodeParts, latestYear: number): FdDate[] {
  if (monthCode < 1 || monthCode > 12) return [];
  const year = getLatestYearEndingIn(yearDigit, latestYear);
  return [year, year - 10].map((candidateYear) => ({ year: candidateYear, month: monthCode, basis: 'MONTH_DIGITS' }));
}

function listTableDates({ yearDigit, monthCode }: FdCodeParts, rule: FdRule): FdDate[] {
  return rule.factoryCodeTable.flatMap((period): FdDate[] => {
    const year = getLatestYearEndingIn(yearDigit, period.yearTo);
    const month = period.monthCodes.indexOf(monthCode) + 1;
    return month > 0 && year >= period.yearFrom ? [{ year, month, basis: 'FACTORY_CODE_TABLE' }] : [];
  });
}

function getLatestYearEndingIn(yearDigit: number, latestYear: number): number {
  return latestYear - ((latestYear - yearDigit) % 10);
}
