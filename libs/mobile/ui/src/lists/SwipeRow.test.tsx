import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import Check from 'lucide-react-native/icons/check';
import Trash from 'lucide-react-native/icons/trash';
import {
  createGestureController,
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import { SwipeRow, Text, UiProvider } from '../index';

function createRow(itemKey: string, onDone = jest.fn()) {
  return (
    <UiProvider colorScheme="light">
      <SwipeRow
        itemKey={itemKey}
        leadingAction={{ label: 'Done', icon: Check, color: 'success', onPress: onDone }}
        trailingActions={[{ label: 'Delete', icon: Trash, color: 'danger', onPress: jest.fn() }]}
      >
        <Text>{itemKey}</Text>
      </SwipeRow>
    </UiProvider>
  );
}

async function dragRow(translationX: number): Promise<void> {
  const events = [0, 0, translationX, translationX].map((x) => ({ translationX: x, velocityX: 0 }));
  await act(async () => fireGestureHandler(getByGestureTestId('row-swipe'), events));
}

async function renderOpenRow(itemKey: string): Promise<void> {
  render(createRow(itemKey));
  await dragRow(-80);
}

test('an open row stays open when it renders the same item again', async () => {
  await renderOpenRow('first');

  screen.rerender(createRow('first'));

  expect(screen.getByText('Delete')).toBeOnTheScreen();
});

test('an open row closes when it is recycled for another item', async () => {
  await renderOpenRow('first');

  screen.rerender(createRow('second'));

  expect(screen.queryByText('Delete')).toBeNull();
});

test('an open row closes after one of its actions', async () => {
  await renderOpenRow('first');

  fireEvent.press(screen.getByText('Delete'));

  await waitFor(() => expect(screen.queryByText('Delete')).toBeNull());
});

test('a swipe to the right runs the leading action of the latest render', async () => {
  const onDone = jest.fn();
  render(createRow('first'));
  screen.rerender(createRow('second', onDone));

  await dragRow(80);

  expect(onDone).toHaveBeenCalledTimes(1);
});

test('a short drag to the right does not run the leading action', async () => {
  const onDone = jest.fn();
  render(createRow('first', onDone));

  await dragRow(40);

  expect(onDone).not.toHaveBeenCalled();
});

test('dragging an open row shut does not run the leading action', async () => {
  const onDone = jest.fn();
  render(createRow('first', onDone));
  await dragRow(-80);

  await dragRow(300);

  expect(onDone).not.toHaveBeenCalled();
});

test('a drag does not act on the item that replaces the dragged one', async () => {
  const onDone = jest.fn();
  render(createRow('first', onDone));
  const drag = createGestureController('row-swipe');
  await act(async () => {
    drag.begin();
    drag.activate({ translationX: 10 });
  });

  screen.rerender(createRow('second', onDone));
  await act(async () => drag.end({ translationX: 80, velocityX: 0 }));

  expect(onDone).not.toHaveBeenCalled();
});
