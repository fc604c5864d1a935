import { addLocalMonths, countDaysInMonth, getLocalMonth } from '../dates';
import type { ExportRange } from './exportRows';

export type RangePreset = 'thisMonth' | 'lastMonth' | 'thisYear' | 'lastYear' | 'allTime';

function getMonthRange(month: string): ExportRange {
  return { startDate: `${month}-01`, endDate: `${month}-${countDaysInMonth(month)}` };
}

function getYearRange(year: number): ExportRange {
  return { startDate: `${year}-01-01`, endDate: `${year}-12-31` };
}

export function getPresetRange(preset: RangePreset, today: string): ExportRange {
  const month = getLocalMonth(today);
  const year = Number(today.slice(0, 4));
  switch (preset) {
    case 'thisMonth':
      return getMonthRange(month);
    case 'lastMonth':
      return getMonthRange(addLocalMonths(month, -1));
    case 'thisYear':
      return getYearRange(year);
    case 'lastYear':
      return getYearRange(year - 1);
    case 'allTime':
      return { startDate: '0000-01-01', endDate: '9999-12-31' };
  }
}
