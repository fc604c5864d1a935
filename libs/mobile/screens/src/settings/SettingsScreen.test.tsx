import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../../../../../dev/testing/renderApp';
import { FakeAccountServer, SIGN_IN } from '../../../../../tests/account/FakeAccountServer';

async function pressButton(name: string | RegExp): Promise<void> {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

async function openSettings(): Promise<void> {
  fireEvent.press(screen.getByRole('tab', { name: 'More' }));
  await pressButton('Settings');
}

test('a deleted note is restored from Recently deleted', async () => {
  await renderApp({
    seed: ({ records }) => records.remove('note', records.create('note', { title: 'Ideas' }).id),
  });
  await openSettings();
  await pressButton('Recently deleted');
  expect(await screen.findByText('Note · 30 days left')).toBeOnTheScreen();

  await pressButton('Restore Ideas');

  expect(await screen.findByText('Nothing to restore')).toBeOnTheScreen();
});

test('Retry syncs at once after a failure', async () => {
  const server = new FakeAccountServer();
  server.getFault = (request) => (request.includes('/sync/') ? 'requestLost' : null);
  await renderApp({ services: { httpClient: server.httpClient }, signIn: SIGN_IN });
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  server.getFault = () => null;

  await act(async () => fireEvent.press(retryButton));

  expect(await screen.findByText('Synced')).toBeOnTheScreen();
});
