import { fireEvent, render, screen } from '@testing-library/react-native';
import { Slider, UiProvider } from '../index';

function incrementFrom(value: number) {
  const onChange = jest.fn();
  render(
    <UiProvider colorScheme="light">
      <Slider label="Length" min={8} max={64} value={value} onChange={onChange} />
    </UiProvider>,
  );
  fireEvent(screen.getByLabelText('Length'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });
  return onChange;
}

test('moves one step on the increment action', () => {
  expect(incrementFrom(20)).toHaveBeenCalledWith(21);
});

test('does not exceed the maximum', () => {
  expect(incrementFrom(64)).not.toHaveBeenCalled();
});
