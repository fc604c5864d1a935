import type { LocalDatabase } from '@daykeep/core/database';
import { enrollBiometrics, openDevice } from '@daykeep/core/device';
import { createTextDocument } from '@daykeep/state/vault';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import type { FakeServices } from '../../../../../dev/fakes/createFakeServices';
import { TEST_KEY_BUNDLE, TEST_KEYS } from '../../../../../dev/testLogins';
import { renderApp } from '../../../../../dev/testing/renderApp';

const WAIT_OPTIONS = { timeout: 20_000 };
const SAFE = { title: 'Safe', text: '12-34-56', folderId: null, expiryDate: null, locked: true };

type Seed = (database: LocalDatabase, services: FakeServices) => void | Promise<void>;

async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  const control = await screen.findByRole(role, { name }, WAIT_OPTIONS);
  await act(async () => fireEvent.press(control));
}

async function openVault(seed?: Seed): Promise<void> {
  await renderApp({ seed });
  await pressControl('More', 'tab');
  await pressControl(/^Vault/);
}

const seedSafe: Seed = (database, services) => {
  createTextDocument({ database, services }, SAFE, TEST_KEYS.vaultKey);
};

function findPasswordField() {
  return screen.findByLabelText('App password', {}, WAIT_OPTIONS);
}

test('an expiry date from the picker is listed with the document', async () => {
  await openVault();
  await pressControl('New document');
  fireEvent.changeText(screen.getByLabelText('Title'), 'Visa');
  fireEvent.changeText(screen.getByLabelText('Text'), 'Number 42');
  await pressControl(/^Expiry date/);
  fireEvent.changeText(await screen.findByLabelText('Date picker'), '2027-09-01');
  if (Platform.OS === 'ios') await pressControl('Done');

  await pressControl('Save document');

  expect(await screen.findByText(/^Expires .*2027$/, {}, WAIT_OPTIONS)).toBeOnTheScreen();
});

test('a second folder with the same name is refused', async () => {
  await openVault((database) => void database.records.create('folder', { name: 'Taxes' }));
  await pressControl('New folder');
  fireEvent.changeText(await screen.findByLabelText('Folder name'), ' taxes ');

  await pressControl('Create folder');

  expect(screen.getByText('You already have a folder with this name.')).toBeOnTheScreen();
});

test('a phone with no enrolled biometrics left asks for the app password', async () => {
  await openVault(async (database, services) => {
    await seedSafe(database, services);
    await enrollBiometrics(services, await openDevice(services), TEST_KEYS.vaultKey);
    services.biometrics.sensor = null;
  });

  await pressControl(/^Safe/);

  expect(await findPasswordField()).toBeOnTheScreen();
  expect(screen.queryByText('12-34-56')).toBeNull();
});

test('five wrong app passwords disable the unlock', async () => {
  await openVault(async (database, services) => {
    await seedSafe(database, services);
    const appPasswordThrottle = (await openDevice(services)).getAppPasswordThrottle(
      TEST_KEY_BUNDLE,
    );
    for (let count = 0; count < 4; count++) await appPasswordThrottle.attempt(async () => null);
  });
  await pressControl(/^Safe/);
  fireEvent.changeText(await findPasswordField(), 'a fifth guess');

  await pressControl('Unlock');

  expect(
    await screen.findByText('Too many tries. Try again in 30 seconds.', {}, WAIT_OPTIONS),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Unlock' })).toBeDisabled();
});

test('an unlocked conflict copy of a locked document asks first', async () => {
  await openVault((database, services) => {
    const { id } = createTextDocument({ database, services }, SAFE, TEST_KEYS.vaultKey);
    const copy = createTextDocument(
      { database, services },
      { ...SAFE, title: 'Copy', locked: false },
    );
    database.records.update('document', copy.id, { conflictOfId: id });
  });

  await pressControl(/^Copy/);

  expect(await findPasswordField()).toBeOnTheScreen();
  expect(screen.queryByText('12-34-56')).toBeNull();
});
