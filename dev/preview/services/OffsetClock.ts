import type { Clock } from '@daykeep/core/platform';
import { readSettings, saveSettings } from '../previewSettings';

/** Real time plus a saved offset. Moving it does not fire pending timers. */
export class OffsetClock implements Clock {
  private offsetMs = readSettings().clockOffsetMs;
  private monotonicOffsetMs = 0;

  now(): number {
    return Date.now() + this.offsetMs;
  }

  getMonotonicTime(): number {
    return performance.now() + this.monotonicOffsetMs;
  }

  /** Changes the wall clock only, as the system's date settings do. */
  setTime(time: number | string): void {
    this.setOffset(new Date(time).getTime() - Date.now());
  }

  /** Simulates elapsed time: both clocks move. */
  advance(durationMs: number): void {
    this.monotonicOffsetMs += durationMs;
    this.setOffset(this.offsetMs + durationMs);
  }

  resetToRealTime(): void {
    this.setOffset(0);
  }

  private setOffset(offsetMs: number): void {
    this.offsetMs = offsetMs;
    saveSettings({ clockOffsetMs: offsetMs });
  }
}
