import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { App } from '../../../../../apps/mobile/src/App';
import { createFakeServices, type FakeServices } from '../../../../../dev/fakes/createFakeServices';
import { TEST_APP_PASSWORD } from '../../../../../dev/testLogins';
import { openRoute } from '../../../../../dev/testing/openRoute';
import { enterPin, renderApp } from '../../../../../dev/testing/renderApp';

const LOCK_TIMEOUT_MS = 5 * 60_000;

async function pressButton(name: string | RegExp): Promise<void> {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

async function pressBackButton(): Promise<void> {
  await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
}

async function leaveApp({ appLifecycle, clock }: FakeServices, durationMs = 0): Promise<void> {
  await act(async () => appLifecycle.setStatus('background'));
  clock.advance(durationMs);
  await act(async () => appLifecycle.setStatus('active'));
}

test('a field that mounts behind the lock screen does not take the focus', async () => {
  const services = await renderApp();
  await openRoute('ChangeAppPassword');
  fireEvent.changeText(await screen.findByLabelText('Current app password'), TEST_APP_PASSWORD);
  await pressButton('Continue');
  await screen.findByLabelText('New app password');

  await leaveApp(services, LOCK_TIMEOUT_MS);

  const field = screen.getByLabelText('Current app password', { includeHiddenElements: true });
  expect(field).toHaveProp('autoFocus', false);
});

test('a sheet gives way to a screen that opens above its own', async () => {
  await renderApp();
  await pressButton('Add');

  await openRoute('About');

  expect(screen.queryByText('Document', { includeHiddenElements: true })).toBeNull();
});

test('a file that is picked while the app is in the background reaches the editor', async () => {
  const services = await renderApp();
  const { filePicker } = services;
  const pickFiles = filePicker.pickFiles.bind(filePicker);
  filePicker.queueSelection([{ name: 'Lease.pdf', mimeType: 'application/pdf', content: 'PDF' }]);
  filePicker.pickFiles = (options) => {
    services.appLifecycle.setStatus('background');
    return pickFiles(options);
  };
  await openRoute('DocumentEditor');

  await pressButton('File');
  await act(async () => services.appLifecycle.setStatus('active'));

  expect(await screen.findByText('Lease.pdf')).toBeOnTheScreen();
});

test('a time picker is open again after a visit to the background', async () => {
  const services = await renderApp();
  await openRoute('HabitEditor');
  await pressButton(/^Reminder/);

  await leaveApp(services);
  fireEvent.changeText(await screen.findByLabelText('Time picker'), '18:30');
  if (Platform.OS === 'ios') await pressButton('Done');

  expect(await screen.findByText(/^6:30\sPM$/)).toBeOnTheScreen();
});

test('a wrong PIN gives the error haptic', async () => {
  const services = await renderApp();
  await leaveApp(services, LOCK_TIMEOUT_MS);

  await enterPin('0000');

  await waitFor(() => expect(services.haptics.triggeredFeedback).toContain('error'));
});

if (Platform.OS === 'ios') {
  test('a swipe from the left edge goes back in the entry flow', async () => {
    render(<App services={createFakeServices()} />);
    await pressButton('Sign in with email');

    await act(async () =>
      fireGestureHandler(getByGestureTestId('edge-swipe'), [
        { translationX: 0 },
        { translationX: 120 },
      ]),
    );

    expect(await screen.findByRole('button', { name: 'Sign in with email' })).toBeOnTheScreen();
  });
}

if (Platform.OS === 'android') {
  test('the back button asks before it discards an edit', async () => {
    await renderApp();
    await openRoute('ProjectEditor');
    fireEvent.changeText(await screen.findByLabelText('Name'), 'Garden');

    await pressBackButton();

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('the back button closes a screen that opened above a step', async () => {
    await renderApp();
    await openRoute('DeleteAllData');
    await openRoute('About');

    await pressBackButton();

    expect(await screen.findByRole('heading', { name: 'Delete all data' })).toBeOnTheScreen();
  });
}
