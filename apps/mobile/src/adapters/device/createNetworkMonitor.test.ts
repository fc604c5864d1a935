import NetInfo from '@react-native-community/netinfo';
import { createNetworkMonitor } from './createNetworkMonitor';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

const configure = jest.mocked(NetInfo.configure);
const addEventListener = jest.mocked(NetInfo.addEventListener);

test('the reachability probe is disabled before the first listener', () => {
  createNetworkMonitor();

  expect(configure.mock.calls[0][0].reachabilityShouldRun()).toBe(false);
  expect(configure.mock.invocationCallOrder[0]).toBeLessThan(
    addEventListener.mock.invocationCallOrder[0],
  );
});

test('a listener receives only changes, and an unknown state counts as connected', () => {
  const listener = jest.fn();
  createNetworkMonitor().subscribe(listener);
  const [emitState] = addEventListener.mock.lastCall;

  [null, true, false, false, true].forEach((isConnected) => emitState({ isConnected }));

  expect(listener.mock.calls).toEqual([[false], [true]]);
});
