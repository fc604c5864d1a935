import type { RecordRepository } from '@daykeep/core/records';
import { toLocalDate } from '@daykeep/domain/dates';
import { createTaskDraft, type Task, type TaskDraft } from '@daykeep/domain/tasks';
import { readEnvironment, type EnvironmentState } from '@daykeep/state/environment';
import {
  recordsChanged,
  recordsReducer,
  type RecordsState,
  type Undo,
} from '@daykeep/state/records';
import { completeTask, createTask, selectAllOpenTasks } from '@daykeep/state/tasks';
import { createFakeServices, type FakeServices } from '../../dev/fakes/createFakeServices';
import { setUpTestDevice } from '../../dev/setUpTestDevice';

/** A real database and the state that the task selectors read. The clock starts on 2027-01-12. */
export class TaskFixture {
  private recordsState = recordsReducer(undefined, recordsChanged([]));

  private constructor(
    readonly services: FakeServices,
    readonly records: RecordRepository,
  ) {
    records.store.subscribe((changes) => {
      this.recordsState = recordsReducer(this.recordsState, recordsChanged(changes));
    });
  }

  static async create(): Promise<TaskFixture> {
    const services = createFakeServices();
    const { database } = await setUpTestDevice(services);
    return new TaskFixture(services, database.records);
  }

  get state(): { records: RecordsState; environment: EnvironmentState } {
    return { records: this.recordsState, environment: readEnvironment(this.services) };
  }

  get now(): number {
    return this.services.clock.now();
  }

  get today(): string {
    return toLocalDate(this.now);
  }

  addTask(values: Partial<TaskDraft> = {}): Task {
    return createTask(this.records, createTaskDraft({ title: 'Task', ...values }), this.now);
  }

  listOpenDueDates(): (string | null)[] {
    return selectAllOpenTasks(this.state).map(({ dueAt }) => dueAt);
  }

  /** Throws unless exactly one task is open. */
  getOpenTask(): Task {
    const [task, ...otherTasks] = selectAllOpenTasks(this.state);
    if (!task || otherTasks.length > 0)
      throw new Error(`expected 1 open task, found due dates [${this.listOpenDueDates()}]`);
    return task;
  }

  completeOpenTask(): Undo {
    return completeTask(this.records, this.getOpenTask().id, this.now);
  }
}
