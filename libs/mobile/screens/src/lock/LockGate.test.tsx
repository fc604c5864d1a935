import { openDevice } from '@daykeep/core/device';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { BackHandler, Keyboard } from 'react-native';
import { App } from '../../../../../apps/mobile/src/App';
import { createFakeServices, type FakeServices } from '../../../../../dev/fakes/createFakeServices';
import { setUpTestDevice } from '../../../../../dev/setUpTestDevice';
import { renderApp } from '../../../../../dev/testing/renderApp';

const TIMEOUT_MS = 5 * 60_000;

afterEach(() => jest.restoreAllMocks());

async function returnAfterTimeout({ appLifecycle, clock }: FakeServices): Promise<void> {
  await act(async () => appLifecycle.setStatus('background'));
  clock.advance(TIMEOUT_MS);
  await act(async () => appLifecycle.setStatus('active'));
}

async function launchWithBiometrics(outcome: 'succeeded' | 'cancelled'): Promise<FakeServices> {
  const services = createFakeServices();
  services.biometrics.outcome = outcome;
  await setUpTestDevice(services);
  (await openDevice(services)).settings.update({ biometricEnabled: true });
  render(<App services={services} />);
  return services;
}

test('a locked app is hidden from screen readers', async () => {
  await returnAfterTimeout(await renderApp());

  expect(screen.queryByRole('heading', { name: 'Today' })).toBeNull();
  expect(screen.getByRole('heading', { name: 'Welcome back' })).toBeOnTheScreen();
});

test('locking dismisses the keyboard', async () => {
  const services = await renderApp();
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await returnAfterTimeout(services);

  expect(dismissKeyboard).toHaveBeenCalled();
});

test('the back button leaves a locked app', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation();
  await returnAfterTimeout(await renderApp());
  const latestHandler = addListener.mock.calls.at(-1)?.[1] as () => boolean;

  expect(latestHandler()).toBe(true);
  expect(exitApp).toHaveBeenCalledTimes(1);
});

test('the lock screen shows while the database is still opening', async () => {
  const services = createFakeServices();
  await setUpTestDevice(services);
  const { items } = services.secureStore;
  services.secureStore.get = (name) =>
    name === 'storeKey' ? Promise.resolve(items.get(name) ?? null) : new Promise(() => {});

  render(<App services={services} />);

  expect(await screen.findByRole('heading', { name: 'Welcome back' })).toBeOnTheScreen();
});

test('biometrics unlock at launch without a tap', async () => {
  await launchWithBiometrics('succeeded');

  expect(await screen.findByRole('heading', { name: 'Today' })).toBeOnTheScreen();
});

test('a cancelled biometric prompt does not open again by itself', async () => {
  const { appLifecycle, biometrics } = await launchWithBiometrics('cancelled');
  await screen.findByRole('button', { name: 'Face unlock' });

  await act(async () => appLifecycle.setStatus('inactive'));
  await act(async () => appLifecycle.setStatus('active'));

  expect(biometrics.promptTitles).toEqual(['Unlock Daykeep']);
});

test('an idle timeout does not prompt for biometrics', async () => {
  const { biometrics, clock } = await launchWithBiometrics('succeeded');
  const addButton = await screen.findByRole('button', { name: 'Add' });

  clock.advance(TIMEOUT_MS);
  fireEvent.press(addButton);
  await screen.findByRole('button', { name: 'Face unlock' });

  expect(biometrics.promptTitles).toEqual(['Unlock Daykeep']);
});
