import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../../../../../dev/testing/renderApp';

const HABIT = { title: 'Read', frequency: 'daily', icon: 'book-open', color: 'blue' } as const;

test('ticking a habit gives one haptic', async () => {
  const { haptics } = await renderApp({
    seed: ({ records }) => void records.create('habit', HABIT),
  });
  const checkbox = await screen.findByRole('checkbox', { name: 'Read, 0 days' });
  haptics.triggeredFeedback.length = 0;

  fireEvent.press(checkbox);

  expect(screen.getByRole('checkbox', { name: 'Read, 1 day' })).toBeChecked();
  expect(haptics.triggeredFeedback).toEqual(['success']);
});

test('a double tap on Save creates one habit', async () => {
  await renderApp();
  fireEvent.press(screen.getByRole('button', { name: 'Add habit' }));
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Walk');
  const saveButton = screen.getByRole('button', { name: 'Save habit' });

  await act(async () => {
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
  });

  expect(await screen.findAllByRole('checkbox', { name: /^Walk/ })).toHaveLength(1);
});

test('a day after today cannot be ticked', async () => {
  await renderApp({ seed: ({ records }) => void records.create('habit', HABIT) });

  fireEvent(await screen.findByRole('checkbox', { name: 'Read, 0 days' }), 'longPress');

  expect(await screen.findByRole('checkbox', { name: 'Wednesday, January 13' })).toBeDisabled();
});
