import type { LocaleProvider, LocaleSettings } from '@daykeep/core/platform';

export class FakeLocaleProvider implements LocaleProvider {
  settings: LocaleSettings;

  constructor(overrides: Partial<LocaleSettings> = {}) {
    this.settings = {
      languageTag: 'en-US',
      currencyCode: 'USD',
      firstDayOfWeek: 0,
      uses24HourClock: false,
      timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
      ...overrides,
    };
  }

  getSettings(): LocaleSettings {
    return this.settings;
  }
}
