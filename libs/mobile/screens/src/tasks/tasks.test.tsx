import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../../../../../dev/testing/renderApp';

async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name }));
}

test('ticking a task on Home gives one haptic', async () => {
  const { haptics } = await renderApp({
    seed: ({ records }) => void records.create('task', { title: 'Call', dueAt: '2027-01-12' }),
  });
  const unlockFeedbackCount = haptics.triggeredFeedback.length;

  fireEvent.press(screen.getByRole('checkbox', { name: 'Call' }));

  expect(haptics.triggeredFeedback.slice(unlockFeedbackCount)).toEqual(['success']);
});

test('a task without a title shows an inline message', async () => {
  await renderApp();
  await pressButton('Add task');

  await pressButton('Save task');

  expect(await screen.findByText('Give the task a title.')).toBeOnTheScreen();
});

test('a double tap on Save adds one task', async () => {
  await renderApp();
  await pressButton('Add task');
  fireEvent.changeText(await screen.findByLabelText('Title'), 'Call');

  const saveButton = screen.getByRole('button', { name: 'Save task' });
  fireEvent.press(saveButton);
  fireEvent.press(saveButton);

  expect(await screen.findAllByRole('checkbox', { name: 'Call' })).toHaveLength(1);
});

test('cancelling an edited task asks first', async () => {
  await renderApp();
  await pressButton('Add task');
  fireEvent.changeText(await screen.findByLabelText('Title'), 'Call');

  await pressButton('Cancel');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
