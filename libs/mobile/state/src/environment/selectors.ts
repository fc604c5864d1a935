import type { LocaleSettings } from '@daykeep/core/platform';
import {
  createDateFormatter,
  createMoneyFormatter,
  type DateFormatter,
  type MoneyFormatter,
} from '@daykeep/domain/formatting';
import { createSelector } from '@reduxjs/toolkit';
import { selectRecords, type RecordsState } from '../records';
import type { EnvironmentState } from './environmentSlice';

type State = { environment: EnvironmentState; records: RecordsState };

export type Formatter = DateFormatter & MoneyFormatter;

export const selectNow = (state: State): number => state.environment.now;
export const selectToday = (state: State): string => state.environment.today;
export const selectLocale = (state: State): LocaleSettings => state.environment.locale;
export const selectIsConnected = (state: State): boolean => state.environment.isConnected;

export function selectCurrencyCode(state: State): string {
  return selectRecords(state, 'profile')[0]?.currency ?? selectLocale(state).currencyCode;
}

export const selectFormatter = createSelector(
  [selectLocale, selectCurrencyCode],
  ({ languageTag, uses24HourClock }, currencyCode): Formatter => ({
    ...createDateFormatter(languageTag, uses24HourClock),
    ...createMoneyFormatter(languageTag, currencyCode),
  }),
);
