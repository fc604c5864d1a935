import type { Clock } from '@daykeep/core/platform';

/** Has no offset, so it is parsed as local time. */
export const DEFAULT_START_TIME = '2027-01-12T09:41';

/** A clock that moves only when told to. */
export class FakeClock implements Clock {
  private time: number;
  private monotonicTime = 0;

  constructor(startTime: number | string | Date = DEFAULT_START_TIME) {
    this.time = new Date(startTime).getTime();
  }

  now(): number {
    return this.time;
  }

  getMonotonicTime(): number {
    return this.monotonicTime;
  }

  /** Changes the wall clock only, as the system's date settings do. */
  setTime(time: number | string | Date): void {
    this.time = new Date(time).getTime();
  }

  /** Simulates elapsed time: both clocks move. */
  advance(durationMs: number): void {
    this.time += durationMs;
    this.monotonicTime += durationMs;
  }

  advanceMonotonicTime(durationMs: number): void {
    this.monotonicTime += durationMs;
  }
}
