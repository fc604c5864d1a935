import { formatReminderId } from '@daykeep/domain/reminders';
import { render, screen } from '@testing-library/react-native';
import { App } from '../../../../../apps/mobile/src/App';
import { createFakeServices } from '../../../../../dev/fakes/createFakeServices';
import { setUpTestDevice } from '../../../../../dev/setUpTestDevice';
import { unlockApp } from '../../../../../dev/testing/renderApp';

test('a notification tapped before the app starts opens its record after unlock', async () => {
  const services = createFakeServices();
  const { notificationScheduler, clock } = services;
  const { records } = (await setUpTestDevice(services)).database;
  const habit = records.create('habit', {
    title: 'Read',
    frequency: 'daily',
    icon: 'repeat',
    color: 'blue',
  });
  const fireAt = clock.now() + 60_000;
  const id = formatReminderId({
    sourceType: 'habit',
    sourceId: habit.id,
    occurrenceKey: '2027-01-12',
    fireAt,
  });
  await notificationScheduler.schedule({
    id,
    title: 'Read',
    body: '',
    fireAt,
    data: {},
    actions: [],
  });
  notificationScheduler.respond(id, 'open');

  render(<App services={services} />);
  await unlockApp();

  expect(await screen.findByRole('button', { name: 'Archive habit' })).toBeOnTheScreen();
});
