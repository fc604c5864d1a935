import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
} from '@playwright/test';
import { DEFAULT_START_TIME } from '../../dev/fakes/FakeClock';
import type { PreviewSettings, SampleDataOptions } from '../../dev/preview/previewSettings';
import { collectPageProblems } from './collectPageProblems';
import { Device } from './Device';
import { Mailbox } from './Mailbox';

export interface DeviceOptions extends Pick<
  BrowserContextOptions,
  'timezoneId' | 'locale' | 'colorScheme' | 'viewport' | 'reducedMotion'
> {
  /**
   * Local time in the device's zone, `2027-01-12T09:41` by default. A device that signs in needs
   * `real`, because the server rejects timestamps over 5 minutes ahead.
   */
  startTime?: string;
  /** Loads the sample data before the app's first render. */
  sampleData?: SampleDataOptions;
  settings?: Partial<PreviewSettings>;
}

interface Fixtures {
  /** The defaults for every device of a test. Set them with `test.use({ deviceOptions })`. */
  deviceOptions: DeviceOptions;
  /** Starts the app in a browser context of its own. */
  createDevice: (options?: DeviceOptions) => Promise<Device>;
  device: Device;
  mailbox: Mailbox;
}

export const test = base.extend<Fixtures>({
  deviceOptions: [{}, { option: true }],

  createDevice: async ({ browser, deviceOptions }, provideFixture) => {
    const contexts: BrowserContext[] = [];
    const problems: string[] = [];
    await provideFixture(async (options) => {
      const {
        startTime = DEFAULT_START_TIME,
        sampleData,
        settings,
        ...contextOptions
      } = {
        ...deviceOptions,
        ...options,
      };
      const context = await browser.newContext(contextOptions);
      contexts.push(context);
      const device = new Device(await context.newPage());
      collectPageProblems(device.page, problems);
      await device.launch({
        startTime: startTime === 'real' ? undefined : startTime,
        settings: { pendingSampleData: sampleData ?? null, ...settings },
      });
      return device;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(problems, 'page errors and console errors or warnings').toEqual([]);
  },

  device: async ({ createDevice }, provideFixture) => provideFixture(await createDevice()),

  // Playwright requires a destructuring pattern as a fixture's first parameter.
  // eslint-disable-next-line no-empty-pattern
  mailbox: async ({}, provideFixture) => provideFixture(new Mailbox()),
});

export { expect };
