import type { LocalDatabase, SignIn } from '@daykeep/core/database';
import { render, screen } from '@testing-library/react-native';
import { App } from '../../apps/mobile/src/App';
import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import { TestDateTimePicker } from '../fakes/TestDateTimePicker';
import { setUpTestDevice } from '../setUpTestDevice';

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
  await screen.findByRole('heading', { name: 'Today' });
  return services;
}
