import type { RecordRepository } from '@daykeep/core/records';
import type { EventInput } from '@daykeep/domain/calendar';
import { toWallClock } from '@daykeep/domain/timeZones';
import { startRuntime, type AppState, type Runtime } from '@daykeep/state/app';
import { selectEventOccurrences } from '@daykeep/state/calendar';
import { createFakeServices } from '../fakes/createFakeServices';
import { FakeLocaleProvider } from '../fakes/FakeLocaleProvider';
import { setUpTestDevice } from '../setUpTestDevice';

/** A running app without screens, on a phone in `timeZone`. Call `runtime.stop()` afterwards. */
export class TestCalendar {
  private constructor(readonly runtime: Runtime) {}

  static async start(timeZone: string): Promise<TestCalendar> {
    const services = createFakeServices({ locale: new FakeLocaleProvider({ timeZone }) });
    const { device, database } = await setUpTestDevice(services);
    const runtime = await startRuntime(services, device, database.instanceId);
    await runtime.recordsLoaded;
    return new TestCalendar(runtime);
  }

  get records(): RecordRepository {
    return this.runtime.database.records;
  }

  get state(): AppState {
    return this.runtime.store.getState();
  }

  /** Returns the id. The event ends when it starts, unless `input` has an end. */
  addEvent(input: Partial<EventInput> & { startAt: string }): string {
    const allDay = !input.startAt.includes('T');
    return this.records.create('event', { title: 'Yoga', allDay, endAt: input.startAt, ...input })
      .id;
  }

  /** Lists occurrences as "01-12 10:00 Yoga", or "01-12 Yoga" for an all-day one. */
  describeOccurrences(firstDate: string, lastDate: string): string[] {
    const { timeZone } = this.state.environment.locale;
    return selectEventOccurrences(this.state, firstDate, lastDate).map(({ event, startMs }) => {
      const { date, time } = toWallClock(startMs, timeZone);
      return [date.slice(5), !event.allDay && time, event.title].filter(Boolean).join(' ');
    });
  }
}
