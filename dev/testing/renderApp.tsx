import type { LocalDatabase, SignIn } from '@daykeep/core/database';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { App } from '../../apps/mobile/src/App';
import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import { TestDateTimePicker } from '../fakes/TestDateTimePicker';
import { setUpTestDevice } from '../setUpTestDevice';
import { TEST_PIN } from '../testLogins';

interface RenderOptions {
  services?: Partial<FakeServices>;
  signIn?: SignIn;
  /** Writes the records that exist before the app starts. */
  seed?: (database: LocalDatabase, services: FakeServices) => void | Promise<void>;
}

/** Renders the whole app on a device that is set up with the test logins, and opens Home. */
export async function renderApp(options: RenderOptions = {}): Promise<FakeServices> {
  const services = createFakeServices({ DateTimePicker: TestDateTimePicker, ...options.services });
  const { database } = await setUpTestDevice(services, options.signIn);
  await options.seed?.(database, services);
  render(<App services={services} />);
  await unlockApp();
  await screen.findByRole('heading', { name: 'Today' });
  return services;
}

/** Waits for the lock screen, enters the test PIN, and waits for the lock screen to go. */
export async function unlockApp(): Promise<void> {
  await screen.findByRole('heading', { name: 'Welcome back' });
  await enterPin(TEST_PIN);
  await waitFor(() => {
    if (screen.queryByText('Welcome back')) throw new Error('The lock screen is still shown');
  });
}

export async function enterPin(pin: string): Promise<void> {
  for (const digit of pin) {
    await act(async () => fireEvent.press(screen.getByRole('button', { name: digit })));
  }
}
