import { FakeClock } from '../../../../../dev/fakes/FakeClock';
import { FakeKeyValueStoreProvider } from '../../../../../dev/fakes/FakeKeyValueStoreProvider';
import { AttemptThrottle } from './AttemptThrottle';

async function createThrottle(failureCount: number) {
  const clock = new FakeClock();
  const provider = new FakeKeyValueStoreProvider();
  const reopen = () => new AttemptThrottle(provider.open('device'), 'throttle', clock);
  const throttle = reopen();
  for (let index = 0; index < failureCount; index++) {
    clock.advance(throttle.getRemainingWaitMs());
    await throttle.attempt(async () => false);
  }
  return { clock, provider, throttle, reopen };
}

test.each([
  [4, 0],
  [5, 30_000],
  [6, 60_000],
  [7, 120_000],
])('%i failures give a wait of %i ms', async (failureCount, expectedWaitMs) => {
  const { throttle } = await createThrottle(failureCount);

  expect(throttle.getRemainingWaitMs()).toBe(expectedWaitMs);
});

test('refuses the right secret during a wait', async () => {
  const { throttle, clock } = await createThrottle(5);
  clock.advance(29_999);

  expect(await throttle.attempt(async () => true)).toBeNull();
});

test('a success clears the failures', async () => {
  const { throttle, reopen } = await createThrottle(4);

  await throttle.attempt(async () => true);

  expect(reopen().getRemainingFreeAttemptCount()).toBe(5);
});

test('setting the wall clock forward does not shorten the wait', async () => {
  const { throttle, clock } = await createThrottle(5);

  clock.setTime('2030-01-01T00:00');

  expect(throttle.getRemainingWaitMs()).toBe(30_000);
});

test('a restart continues the saved wait', async () => {
  const { throttle, clock, reopen } = await createThrottle(5);
  clock.advance(10_000);

  throttle.saveRemainingWait();

  expect(reopen().getRemainingWaitMs()).toBe(20_000);
});

test('a restart during verification counts as a failure', async () => {
  const { throttle, reopen } = await createThrottle(4);

  void throttle.attempt(() => new Promise(() => {}));

  expect(reopen().getRemainingWaitMs()).toBe(30_000);
});

test('verifies nothing when the attempt cannot be recorded', async () => {
  const { throttle, provider } = await createThrottle(0);
  const verifySecret = jest.fn(async () => true);
  provider.areWritesFailing = true;

  await expect(throttle.attempt(verifySecret)).rejects.toThrow();

  expect(verifySecret).not.toHaveBeenCalled();
});
