import type { LocaleSettings, PlatformServices } from '@daykeep/core/platform';
import { toLocalDate } from '@daykeep/domain/dates';
import { MINUTE_MS } from '@daykeep/domain/timeZones';
import { createAction, createReducer, type Reducer } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

/** The readings of the device that screens depend on. */
export interface EnvironmentState {
  /** Epoch milliseconds, rounded down to the minute. */
  now: number;
  today: string;
  locale: LocaleSettings;
  isConnected: boolean;
  isForeground: boolean;
}

export function readEnvironment(services: PlatformServices): EnvironmentState {
  const now = services.clock.now();
  return {
    now: now - (now % MINUTE_MS),
    today: toLocalDate(now),
    locale: services.locale.getSettings(),
    isConnected: services.networkMonitor.isConnected(),
    isForeground: services.appLifecycle.getStatus() !== 'background',
  };
}

export function areEnvironmentsEqual(left: EnvironmentState, right: EnvironmentState): boolean {
  return (
    shallowEqual(left.locale, right.locale) && shallowEqual(left, { ...right, locale: left.locale })
  );
}

export const environmentChanged = createAction<EnvironmentState>('environment/changed');

export function createEnvironmentReducer(
  initialState: EnvironmentState,
): Reducer<EnvironmentState> {
  return createReducer(initialState, (builder) => {
    builder.addCase(environmentChanged, (state, { payload: { locale, ...readings } }) => {
      // Assigned field by field, so that `locale` keeps its identity while its values are equal.
      Object.assign(state, readings);
      Object.assign(state.locale, locale);
    });
  });
}
