import { hasTimedOut, type ClockReading } from '@daykeep/domain/lock';
import type { Clock, LifecycleStatus, PlatformServices } from '../platform';
import { ObservableValue } from '../storage';
import type { Device } from './Device';

const POLL_INTERVAL_MS = 1000;

/** One value, so that no render sees the app active and not yet locked. */
export interface SessionState {
  isLocked: boolean;
  /** True when the lock was raised while the app was on screen. */
  isLockedInUse: boolean;
  lifecycleStatus: LifecycleStatus;
}

export function readClock(clock: Clock): ClockReading {
  return { wallTime: clock.now(), monotonicTime: clock.getMonotonicTime() };
}

/** Locks once the device's timeout has passed since the last input or move to the background. */
export class SessionLock {
  private readonly state: ObservableValue<SessionState>;
  private lastActive: ClockReading;

  constructor(
    private readonly services: Pick<PlatformServices, 'appLifecycle' | 'clock'>,
    private readonly device: Device,
    isLocked: boolean,
  ) {
    this.state = new ObservableValue<SessionState>({
      isLocked,
      isLockedInUse: false,
      lifecycleStatus: services.appLifecycle.getStatus(),
    });
    this.lastActive = readClock(services.clock);
  }

  readonly getState = (): SessionState => this.state.get();

  readonly subscribe = (listener: () => void): (() => void) => this.state.subscribe(listener);

  /** Follows the clock and the app's lifecycle until the returned function is called. */
  start(): () => void {
    const intervalId = setInterval(() => this.evaluateTimeout(), POLL_INTERVAL_MS);
    const unsubscribe = this.services.appLifecycle.subscribe((status) => {
      if (status === 'background') this.recordActivity();
      else this.evaluateTimeout();
    });
    this.evaluateTimeout();
    return () => {
      clearInterval(intervalId);
      unsubscribe();
    };
  }

  /** Input that arrives after the timeout locks the app instead of extending the session. */
  readonly recordActivity = (): void => {
    this.evaluateTimeout();
    this.lastActive = readClock(this.services.clock);
  };

  readonly lock = (): void => this.setLocked(true);

  readonly unlock = (): void => {
    this.lastActive = readClock(this.services.clock);
    this.setLocked(false);
  };

  private evaluateTimeout(): void {
    const { timeoutMin } = this.device.settings.get();
    const now = readClock(this.services.clock);
    this.setLocked(this.getState().isLocked || hasTimedOut(this.lastActive, now, timeoutMin));
  }

  private setLocked(isLocked: boolean): void {
    const previous = this.getState();
    const lifecycleStatus = this.services.appLifecycle.getStatus();
    if (isLocked === previous.isLocked && lifecycleStatus === previous.lifecycleStatus) return;
    const isLockedInUse =
      isLocked &&
      (previous.isLocked ? previous.isLockedInUse : previous.lifecycleStatus === 'active');
    this.state.set({ isLocked, isLockedInUse, lifecycleStatus });
  }
}
