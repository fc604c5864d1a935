import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Checkbox, useDeferredCheck } from '../index';

function TaskCheckbox({
  taskId = 'rent',
  onCommit,
}: {
  taskId?: string;
  onCommit: (isChecked: boolean) => void;
}) {
  const { isChecked, setChecked } = useDeferredCheck(taskId, false, onCommit);
  return <Checkbox label="Pay rent" isChecked={isChecked} onChange={setChecked} />;
}

function renderAndCheck() {
  const onCommit = jest.fn();
  render(<TaskCheckbox onCommit={onCommit} />);
  fireEvent.press(screen.getByRole('checkbox'));
  return onCommit;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('shows the check before committing it', () => {
  const onCommit = renderAndCheck();

  expect(screen.getByRole('checkbox')).toBeChecked();
  expect(onCommit).not.toHaveBeenCalled();
});

test('commits once the row has faded out', () => {
  const onCommit = renderAndCheck();

  act(() => jest.advanceTimersByTime(980));

  expect(onCommit.mock.calls).toEqual([[true]]);
});

test('commits nothing when unchecked during the hold', () => {
  const onCommit = renderAndCheck();

  fireEvent.press(screen.getByRole('checkbox'));
  act(() => jest.advanceTimersByTime(980));

  expect(onCommit).not.toHaveBeenCalled();
});

test('commits when the row unmounts during the hold', () => {
  const onCommit = renderAndCheck();

  screen.unmount();

  expect(onCommit.mock.calls).toEqual([[true]]);
});

test('commits the checked item when the row is recycled during the hold', () => {
  const onCommit = renderAndCheck();

  screen.rerender(<TaskCheckbox taskId="taxes" onCommit={jest.fn()} />);

  expect(onCommit.mock.calls).toEqual([[true]]);
});

test('a recycled row does not inherit the check', () => {
  renderAndCheck();

  screen.rerender(<TaskCheckbox taskId="taxes" onCommit={jest.fn()} />);

  expect(screen.getByRole('checkbox')).not.toBeChecked();
});
