import { fireEvent, render, screen } from '@testing-library/react-native';
import Trash from 'lucide-react-native/icons/trash';
import { ListRow, Screen, SectionListBody, SwipeRow, Text, UiProvider } from '../index';

function renderList(items: string[], onDelete = jest.fn()) {
  render(
    <UiProvider colorScheme="light">
      <Screen header={{ title: 'Tasks' }}>
        <SectionListBody
          sections={[{ key: 'today', title: 'Today', items }]}
          getKey={(item) => item}
          empty={<Text>No tasks</Text>}
          renderItem={(item) => (
            <SwipeRow
              itemKey={item}
              trailingActions={[
                { label: 'Delete', icon: Trash, color: 'danger', onPress: () => onDelete(item) },
              ]}
            >
              <ListRow title={item} onPress={jest.fn()} />
            </SwipeRow>
          )}
        />
      </Screen>
    </UiProvider>,
  );
}

function createTitles(count: number) {
  return Array.from({ length: count }, (_, index) => `Task ${index + 1}`);
}

test('shows the rows of a section', async () => {
  renderList(createTitles(15));

  expect(await screen.findByRole('button', { name: 'Task 15' })).toBeOnTheScreen();
});

test('mounts only the first rows of a long list', async () => {
  renderList(createTitles(2000));
  await screen.findByRole('button', { name: 'Task 1' });

  expect(screen.queryByText('Task 200')).toBeNull();
});

test('shows the empty slot when no section has items', async () => {
  renderList([]);

  expect(await screen.findByText('No tasks')).toBeOnTheScreen();
});

test('offers a swipe action as an accessibility action of the row', async () => {
  const onDelete = jest.fn();
  renderList(['Pay rent'], onDelete);

  fireEvent(await screen.findByRole('button', { name: 'Pay rent' }), 'accessibilityAction', {
    nativeEvent: { actionName: 'Delete' },
  });

  expect(onDelete).toHaveBeenCalledWith('Pay rent');
});
