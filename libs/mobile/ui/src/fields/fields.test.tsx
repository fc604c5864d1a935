import { fireEvent, render, screen } from '@testing-library/react-native';
import { CodeField, Keypad, PinDots, TextField } from '../index';

test('TextField shows its error in place of its hint', () => {
  render(<TextField label="Name" hint="Up to 40 letters" error="Enter a name." />);

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a name.');
  expect(screen.queryByText('Up to 40 letters')).toBeNull();
});

test('TextField reveals secure text on request', () => {
  render(<TextField label="App password" isSecure />);

  fireEvent.press(screen.getByRole('button', { name: 'Show characters' }));

  expect(screen.getByLabelText('App password')).toHaveProp('secureTextEntry', false);
});

test('CodeField completes with the digits of a pasted code', () => {
  const onComplete = jest.fn();
  render(<CodeField label="Code" value="" onChangeText={jest.fn()} onComplete={onComplete} />);

  fireEvent.changeText(screen.getByLabelText('Code'), '482 917');

  expect(onComplete).toHaveBeenCalledWith('482917');
});

test('PinDots announces the digit count but not the digits', () => {
  render(<PinDots value="73" length={4} />);

  expect(screen.getByRole('img')).toHaveAccessibleName('2 of 4 digits entered');
});

test('Keypad ignores digits while disabled', () => {
  const onDigit = jest.fn();
  render(<Keypad isDisabled onDigit={onDigit} onDelete={jest.fn()} />);

  fireEvent.press(screen.getByRole('button', { name: '5' }));

  expect(onDigit).not.toHaveBeenCalled();
});
