import type { EnvironmentState } from '../environment';
import type { RecordsState } from '../records';

export interface CalendarState {
  records: RecordsState;
  environment: EnvironmentState;
}
