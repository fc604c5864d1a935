import { fireEvent, render, screen } from '@testing-library/react-native';
import Trash from 'lucide-react-native/icons/trash';
import { SwipeRow, Text, UiProvider } from '../index';

function createRow(itemKey: string) {
  return (
    <UiProvider colorScheme="light">
      <SwipeRow
        itemKey={itemKey}
        trailingActions={[{ label: 'Delete', icon: Trash, color: 'danger', onPress: jest.fn() }]}
      >
        <Text>{itemKey}</Text>
      </SwipeRow>
    </UiProvider>
  );
}

function renderOpenRow(itemKey: string): void {
  render(createRow(itemKey));
  fireEvent(screen.getByText(itemKey), 'swipeableOpenStartDrag');
}

test('an open row stays open when it renders the same item again', () => {
  renderOpenRow('first');

  screen.rerender(createRow('first'));

  expect(screen.getByText('Delete')).toBeOnTheScreen();
});

test('an open row closes when it is recycled for another item', () => {
  renderOpenRow('first');

  screen.rerender(createRow('second'));

  expect(screen.queryByText('Delete')).toBeNull();
});
