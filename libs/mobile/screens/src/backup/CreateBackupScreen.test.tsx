import { act, fireEvent, screen } from '@testing-library/react-native';
import type { FakeServices } from '../../../../../dev/fakes/createFakeServices';
import { renderApp } from '../../../../../dev/testing/renderApp';
import { TEST_APP_PASSWORD } from '../../../../../dev/testLogins';

const KEY_DERIVATION_TIMEOUT_MS = 20_000;

async function pressButton(name: string | RegExp): Promise<void> {
  const button = await screen.findByRole(
    'button',
    { name },
    { timeout: KEY_DERIVATION_TIMEOUT_MS },
  );
  await act(async () => fireEvent.press(button));
}

async function renderAndMakeBackup(): Promise<FakeServices> {
  const services = await renderApp();
  fireEvent.press(screen.getByRole('tab', { name: 'More' }));
  await pressButton('Settings');
  await pressButton(/^Backup/);
  await pressButton('Back up now');
  fireEvent.changeText(await screen.findByLabelText('App password'), TEST_APP_PASSWORD);
  await pressButton('Make backup');
  return services;
}

test('a saved backup is shared under the day’s name', async () => {
  const { shareSheet } = await renderAndMakeBackup();

  await pressButton('Save backup');

  expect(await screen.findByRole('heading', { name: 'Last backup just now' })).toBeOnTheScreen();
  expect(shareSheet.sharedFiles).toMatchObject([{ name: 'Daykeep-2027-01-12.daykeep' }]);
});

test('a backup whose share sheet was dismissed does not count', async () => {
  const { shareSheet } = await renderAndMakeBackup();
  shareSheet.outcome = 'cancelled';

  await pressButton('Save backup');

  expect(screen.getByRole('heading', { name: 'Ready to save' })).toBeOnTheScreen();
  expect(screen.queryByText(/^Last backup/, { includeHiddenElements: true })).toBeNull();
});
