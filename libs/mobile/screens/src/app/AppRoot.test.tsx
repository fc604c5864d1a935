import { fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../../../../../apps/mobile/src/App';
import { createFakeServices } from '../../../../../dev/fakes/createFakeServices';
import { setUpTestDevice } from '../../../../../dev/setUpTestDevice';

afterEach(() => jest.restoreAllMocks());

test('Try again opens the app once the keystore is available', async () => {
  const services = createFakeServices();
  await setUpTestDevice(services);
  services.secureStore.isAvailable = false;
  render(<App services={services} />);
  await screen.findByText('Daykeep can’t open your data');

  services.secureStore.isAvailable = true;
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByRole('heading', { name: 'Welcome back' })).toBeOnTheScreen();
});

test('a database of an unknown format shows the recovery screen and is left intact', async () => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation();
  const services = createFakeServices();
  const { database } = await setUpTestDevice(services);
  database.storage.set('formatVersion', '3');
  const expectedInstances = services.keyValueStore.dumpInstances();

  render(<App services={services} />);

  expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();
  expect(services.keyValueStore.dumpInstances()).toEqual(expectedInstances);
});

test('the appearance setting reaches the native views', async () => {
  const services = createFakeServices();
  const { device } = await setUpTestDevice(services);
  device.settings.update({ appearance: 'dark' });

  render(<App services={services} />);
  await screen.findByRole('heading', { name: 'Welcome back' });

  expect(services.nativeAppearance.colorScheme).toBe('dark');
});

test('a build without a default server asks for the address', async () => {
  const appInfo = { version: '1.0.0', defaultServerUrl: null, allowsPlainHttp: false };
  render(<App services={createFakeServices({ appInfo })} />);
  fireEvent.press(await screen.findByRole('button', { name: 'Sign in with email' }));

  fireEvent.press(screen.getByRole('button', { name: 'Send code' }));

  expect(await screen.findByText(/^Enter a server address/)).toBeOnTheScreen();
});
