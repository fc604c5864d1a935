import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { renderApp } from '../../../../../dev/testing/renderApp';

async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name }));
}

test('an end before the start gets an inline message', async () => {
  await renderApp();
  await pressButton('Add event');

  await pressButton(/^End time/);
  fireEvent.changeText(await screen.findByLabelText('Time picker'), '08:00');
  if (Platform.OS === 'ios') await pressButton('Done');

  expect(await screen.findByText('The end can’t be before the start.')).toBeOnTheScreen();
});

test('adding the first reminder asks for the notification permission', async () => {
  const { notificationScheduler } = await renderApp();
  await pressButton('Add event');

  await pressButton(/^Reminders/);
  fireEvent.press(await screen.findByRole('checkbox', { name: '10 minutes before' }));

  await waitFor(() => expect(notificationScheduler.permission).toBe('granted'));
});

test('a double tap on Save adds one event', async () => {
  await renderApp();
  await pressButton('Add event');
  fireEvent.changeText(await screen.findByLabelText('Title'), 'Dentist');

  const saveButton = screen.getByRole('button', { name: 'Save event' });
  fireEvent.press(saveButton);
  fireEvent.press(saveButton);

  expect(await screen.findAllByRole('button', { name: /Dentist/ })).toHaveLength(1);
});

test('a day of the grid announces its events', async () => {
  const event = { title: 'Trip', allDay: true, startAt: '2027-01-19', endAt: '2027-01-20' };
  await renderApp({ seed: ({ records }) => void records.create('event', event) });

  fireEvent.press(screen.getByRole('tab', { name: 'Calendar' }));

  expect(
    await screen.findByRole('radio', { name: 'Wednesday, January 20, 1 event' }),
  ).toBeOnTheScreen();
});
