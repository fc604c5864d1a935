import { formatReminderId } from '@daykeep/domain/reminders';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import type { FakeServices } from '../../../../../dev/fakes/createFakeServices';
import type { PickSelection } from '../../../../../dev/fakes/FakeFilePicker';
import { renderApp } from '../../../../../dev/testing/renderApp';

async function pickFromTasks(selection: PickSelection): Promise<FakeServices> {
  const services = await renderApp();
  services.filePicker.queueSelection(selection);
  fireEvent.press(screen.getByRole('tab', { name: 'Tasks' }));
  fireEvent.press(await screen.findByRole('button', { name: /^Import/ }));
  const pickButton = await screen.findByRole('button', { name: 'Choose a file' });
  await act(async () => fireEvent.press(pickButton));
  return services;
}

test('a file of another kind than the screen suggests is imported as what it is', async () => {
  await pickFromTasks([{ name: 'Lisbon.md', mimeType: null, content: 'Trams' }]);

  fireEvent.press(await screen.findByRole('button', { name: 'Import 1 note' }));

  expect(await screen.findByText('1 note added.')).toBeOnTheScreen();
});

test('a picker failure says what to do', async () => {
  await pickFromTasks('failed');

  expect(await screen.findByText(/^Couldn’t read that file/)).toBeOnTheScreen();
});

test('a failed undo is completed by Try again', async () => {
  const { keyValueStore } = await pickFromTasks([
    { name: 'Lisbon.md', mimeType: null, content: 'Trams' },
  ]);
  fireEvent.press(await screen.findByRole('button', { name: 'Import 1 note' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Undo this import' }));
  keyValueStore.areWritesFailing = true;
  fireEvent.press(await screen.findByRole('button', { name: 'Undo import' }));
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  keyValueStore.areWritesFailing = false;

  fireEvent.press(retryButton);

  expect(await screen.findByRole('heading', { name: 'Import undone' })).toBeOnTheScreen();
});

describe('Android’s back button', () => {
  const STATEMENT = [
    { name: 'bank.csv', mimeType: null, content: 'Date,Payee,Amount\n2027-01-04,Shop,-5.00' },
  ];
  let handlers: (() => unknown)[];

  /** Calls the handlers as React Native does: the latest first, until one returns true. */
  async function pressBackButton(): Promise<void> {
    await act(async () => void [...handlers].reverse().some((handler) => handler()));
  }

  async function openReminder({ notificationScheduler, clock }: FakeServices): Promise<void> {
    const fireAt = clock.now() + 1000;
    const sourceId = '11111111-1111-4111-8111-111111111111';
    const id = formatReminderId({
      sourceType: 'event',
      sourceId,
      occurrenceKey: '2027-01-12',
      fireAt,
    });
    await notificationScheduler.schedule({
      id,
      title: 'Yoga',
      body: '',
      fireAt,
      data: {},
      actions: [],
    });
    await act(async () => notificationScheduler.respond(id, 'open'));
  }

  beforeEach(() => {
    handlers = [];
    jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, handler) => {
      handlers.push(handler as () => unknown);
      return { remove: () => (handlers = handlers.filter((other) => other !== handler)) };
    });
  });

  afterEach(() => jest.restoreAllMocks());

  test('closes a preview', async () => {
    await pickFromTasks(STATEMENT);
    await screen.findByRole('heading', { name: 'Preview' });

    await pressBackButton();

    expect(screen.getByRole('button', { name: 'Choose a file' })).toBeOnTheScreen();
  });

  test('closes a screen above a preview and leaves the preview', async () => {
    const services = await pickFromTasks(STATEMENT);
    await screen.findByRole('heading', { name: 'Preview' });
    await openReminder(services);

    await pressBackButton();

    expect(screen.getByRole('heading', { name: 'Preview' })).toBeOnTheScreen();
  });

  test('closes a screen above the columns, and then only the columns', async () => {
    const services = await pickFromTasks(STATEMENT);
    fireEvent.press(await screen.findByRole('button', { name: /^Columns/ }));
    await openReminder(services);

    await pressBackButton();
    expect(screen.getByRole('button', { name: 'Use these columns' })).toBeOnTheScreen();
    await pressBackButton();

    expect(screen.getByRole('heading', { name: 'Preview' })).toBeOnTheScreen();
  });
});
