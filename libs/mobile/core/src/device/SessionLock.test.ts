import { createFakeServices } from '../../../../../dev/fakes/createFakeServices';
import { openDevice } from './Device';
import { SessionLock, type SessionState } from './SessionLock';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function startSession() {
  const services = createFakeServices();
  const device = await openDevice(services);
  device.settings.update({ timeoutMin: 1 });
  const session = new SessionLock(services, device, false);
  session.start();
  function advanceTime(durationMs: number): void {
    services.clock.advance(durationMs);
    jest.advanceTimersByTime(durationMs);
  }
  return { ...services, session, advanceTime };
}

test('locks after a minute without input', async () => {
  const { session, advanceTime } = await startSession();

  advanceTime(60_000);

  expect(session.getState()).toMatchObject({ isLocked: true, isLockedInUse: true });
});

test('input restarts the timeout', async () => {
  const { session, advanceTime } = await startSession();
  advanceTime(50_000);

  session.recordActivity();
  advanceTime(50_000);

  expect(session.getState().isLocked).toBe(false);
});

test('input after the timeout locks instead of restarting it', async () => {
  const { session, clock } = await startSession();
  clock.advance(60_000);

  session.recordActivity();

  expect(session.getState().isLocked).toBe(true);
});

test('the timeout starts again when the app moves to the background', async () => {
  const { session, appLifecycle, advanceTime } = await startSession();
  advanceTime(50_000);

  appLifecycle.setStatus('background');
  advanceTime(50_000);
  appLifecycle.setStatus('active');

  expect(session.getState().isLocked).toBe(false);
});

test('the first state after a background timeout is already locked', async () => {
  const { session, appLifecycle, clock } = await startSession();
  appLifecycle.setStatus('background');
  const states: SessionState[] = [];
  session.subscribe(() => states.push(session.getState()));

  clock.advance(70_000);
  appLifecycle.setStatus('active');

  expect(states).toEqual([{ isLocked: true, isLockedInUse: false, lifecycleStatus: 'active' }]);
});

test('unlocking starts a full timeout', async () => {
  const { session, advanceTime } = await startSession();
  advanceTime(600_000);

  session.unlock();
  advanceTime(59_000);

  expect(session.getState().isLocked).toBe(false);
});
