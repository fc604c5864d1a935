import type { ScheduledNotification } from '@daykeep/core/platform';
import type { RecordRepository } from '@daykeep/core/records';
import { runSyncCycle } from '@daykeep/core/sync';
import { toLocalDate, toLocalTime } from '@daykeep/domain/dates';
import type { Habit } from '@daykeep/domain/habits';
import type { Notification } from '@daykeep/domain/notifications';
import type { RecordInput } from '@daykeep/domain/records';
import { startRuntime, type AppState, type Runtime } from '@daykeep/state/app';
import { selectNotifications } from '@daykeep/state/notifications';
import { applyReminderResponse } from '@daykeep/state/reminders';
import type { InMemorySyncServer } from '../../apps/server/dev/inMemorySyncServer';
import { createFakeServices, type FakeServices } from '../../dev/fakes/createFakeServices';
import { setUpTestDevice } from '../../dev/setUpTestDevice';
import { createTransport } from '../sync/SimulatedPhone';

/** Covers one poll of the clock and the sagas' delay after an edit. */
const BACKGROUND_WORK_MS = 2000;

const runtimes: Runtime[] = [];

// On a busy machine sliced work yields through a timer during start-up, so timers also advance alone.
beforeEach(() =>
  jest.useFakeTimers({ advanceTimers: true, doNotFake: ['nextTick', 'setImmediate', 'Date'] }),
);

afterEach(() => {
  runtimes.splice(0).forEach((runtime) => runtime.stop());
  jest.useRealTimers();
});

export function runBackgroundWork(): Promise<void> {
  return jest.advanceTimersByTimeAsync(BACKGROUND_WORK_MS);
}

/** The store and its sagas on fake services and Jest's fake timers. */
export class RunningPhone {
  private constructor(
    readonly services: FakeServices,
    private runtime: Runtime,
  ) {}

  static async start(overrides: Partial<FakeServices> = {}): Promise<RunningPhone> {
    const services = createFakeServices(overrides);
    const { device, database } = await setUpTestDevice(services);
    const runtime = await startRuntime(services, device, database.instanceId);
    runtimes.push(runtime);
    services.notificationScheduler.subscribe((response) =>
      applyReminderResponse(runtime.database, response, services.clock.now()),
    );
    await runBackgroundWork();
    return new RunningPhone(services, runtime);
  }

  async restart(): Promise<void> {
    const { device, database } = this.runtime;
    this.runtime.stop();
    // A start that has records to load may yield, which needs the fake timers to advance.
    const runtimeStart = startRuntime(this.services, device, database.instanceId);
    await jest.advanceTimersByTimeAsync(100);
    this.runtime = await runtimeStart;
    runtimes.push(this.runtime);
    await runBackgroundWork();
  }

  get records(): RecordRepository {
    return this.runtime.database.records;
  }

  get state(): AppState {
    return this.runtime.store.getState();
  }

  createHabit(fields: Partial<RecordInput<'habit'>> = {}): Habit {
    return this.records.create('habit', {
      title: 'Read',
      frequency: 'daily',
      icon: 'repeat',
      color: 'blue',
      ...fields,
    });
  }

  /** Moves the clock to a local time, after the work that earlier edits caused. */
  async setTime(time: string): Promise<void> {
    await runBackgroundWork();
    this.services.clock.setTime(time);
    await runBackgroundWork();
  }

  /** Responds to the earliest notification that has fired. */
  async respond(action: 'open' | 'done' | 'snooze'): Promise<void> {
    const { notificationScheduler } = this.services;
    notificationScheduler.respond(notificationScheduler.getDelivered()[0]?.id ?? '', action);
    await runBackgroundWork();
  }

  async synchronize(server: InMemorySyncServer): Promise<void> {
    await runSyncCycle({ ...this.runtime.database, transport: createTransport(server) });
    await runBackgroundWork();
  }

  async listScheduled(): Promise<ScheduledNotification[]> {
    await runBackgroundWork();
    return this.services.notificationScheduler.getScheduled();
  }

  /** As local `YYYY-MM-DD HH:mm`. */
  async listFireTimes(): Promise<string[]> {
    const scheduled = await this.listScheduled();
    return scheduled.map(({ fireAt }) => `${toLocalDate(fireAt)} ${toLocalTime(fireAt)}`);
  }

  async listNotifications(): Promise<readonly Notification[]> {
    await runBackgroundWork();
    return selectNotifications(this.state);
  }
}
