import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Button, Screen, UiProvider, useSnackbar } from '../index';

function DeleteButton({ onUndo }: { onUndo: () => void }) {
  const showSnackbar = useSnackbar();
  return (
    <Button label="Delete" onPress={() => showSnackbar({ message: 'Task deleted', onUndo })} />
  );
}

function createApp({ screenKey = 'editor', isContentCovered = false, onUndo = jest.fn() } = {}) {
  return (
    <UiProvider colorScheme="light" isContentCovered={isContentCovered}>
      <Screen key={screenKey}>
        <DeleteButton onUndo={onUndo} />
      </Screen>
    </UiProvider>
  );
}

function renderSnackbar(onUndo = jest.fn()) {
  render(createApp({ onUndo }));
  fireEvent.press(screen.getByRole('button', { name: 'Delete' }));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('calls onUndo when Undo is pressed', () => {
  const onUndo = jest.fn();
  renderSnackbar(onUndo);

  fireEvent.press(screen.getByRole('button', { name: 'Undo' }));

  expect(onUndo).toHaveBeenCalledTimes(1);
});

test('disappears after six seconds', () => {
  renderSnackbar();

  act(() => jest.advanceTimersByTime(6000));

  expect(screen.queryByText('Task deleted')).toBeNull();
});

test('outlives the screen that showed it', () => {
  renderSnackbar();

  screen.rerender(createApp({ screenKey: 'list' }));

  expect(screen.getByText('Task deleted')).toBeOnTheScreen();
});

test('does not expire while the content is covered', () => {
  renderSnackbar();

  screen.rerender(createApp({ isContentCovered: true }));
  act(() => jest.advanceTimersByTime(60_000));
  screen.rerender(createApp());

  expect(screen.getByText('Task deleted')).toBeOnTheScreen();
});
