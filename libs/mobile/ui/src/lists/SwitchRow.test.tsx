import { fireEvent, render, screen } from '@testing-library/react-native';
import { SwitchRow } from '../index';

test('toggles when the row is pressed', () => {
  const onChange = jest.fn();
  render(<SwitchRow title="Sync" subtitle="Last synced today" value onChange={onChange} />);

  fireEvent.press(screen.getByRole('switch', { name: 'Sync', checked: true }));

  expect(onChange).toHaveBeenCalledWith(false);
});
