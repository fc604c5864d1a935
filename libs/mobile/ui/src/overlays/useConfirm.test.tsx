import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Button, OverlayProvider, Sheet, UiProvider, useChoice } from '../index';

function DeleteButton({ onResult }: { onResult: (value: string | null) => void }) {
  const requestChoice = useChoice();
  const choices = [
    { value: 'one', label: 'This event' },
    { value: 'all', label: 'All events' },
  ];
  return (
    <Button
      label="Delete"
      onPress={() => requestChoice({ title: 'Delete event?', choices }).then(onResult)}
    />
  );
}

function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
}

test.each([
  ['All events', 'all'],
  ['Cancel', null],
])('pressing %s resolves to %s', async (label, expectedResult) => {
  const onResult = jest.fn();
  render(
    <UiProvider colorScheme="light">
      <DeleteButton onResult={onResult} />
    </UiProvider>,
  );

  pressButton('Delete');
  pressButton(label);

  await waitFor(() => expect(onResult).toHaveBeenCalledWith(expectedResult));
});

test('shows one dialog above an open sheet', () => {
  render(
    <UiProvider colorScheme="light">
      <Sheet title="Event" isVisible onClose={jest.fn()}>
        <DeleteButton onResult={jest.fn()} />
      </Sheet>
    </UiProvider>,
  );

  pressButton('Delete');

  expect(screen.getAllByText('Delete event?')).toHaveLength(1);
});

test('shows a dialog of a nested scope while the outer scope is covered', () => {
  render(
    <UiProvider colorScheme="light" isContentCovered>
      <OverlayProvider>
        <DeleteButton onResult={jest.fn()} />
      </OverlayProvider>
    </UiProvider>,
  );

  pressButton('Delete');

  expect(screen.getByText('Delete event?')).toBeOnTheScreen();
});
