import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { useState, type ReactNode } from 'react';
import { ActionSheet, OptionSheet, Sheet, TextField, UiProvider } from '../index';

function wrapInProvider(children: ReactNode, isContentCovered = false) {
  return (
    <UiProvider colorScheme="light" isContentCovered={isContentCovered}>
      {children}
    </UiProvider>
  );
}

function FolderSheet() {
  const [name, setName] = useState('');
  return (
    <Sheet title="New folder" isVisible onClose={jest.fn()}>
      <TextField label="Name" value={name} onChangeText={setName} />
    </Sheet>
  );
}

function Menu({ onRename, isImmediate }: { onRename: () => void; isImmediate?: boolean }) {
  const [isVisible, setVisible] = useState(true);
  return (
    <ActionSheet
      title="Folder"
      isVisible={isVisible}
      onClose={() => setVisible(false)}
      actions={[{ label: 'Rename', onPress: onRename, isImmediate }]}
    />
  );
}

test('hides at once when the content is covered', () => {
  render(wrapInProvider(<FolderSheet />));

  screen.rerender(wrapInProvider(<FolderSheet />, true));

  expect(screen.queryByText('New folder')).toBeNull();
});

test('reappears with its typed text when the content is uncovered', () => {
  render(wrapInProvider(<FolderSheet />));
  fireEvent.changeText(screen.getByLabelText('Name'), 'Taxes');

  screen.rerender(wrapInProvider(<FolderSheet />, true));
  screen.rerender(wrapInProvider(<FolderSheet />, false));

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Taxes');
});

test('runs a menu action only after the menu has hidden', async () => {
  const onRename = jest.fn(() => screen.queryByText('Rename'));
  render(wrapInProvider(<Menu onRename={onRename} />));

  fireEvent.press(screen.getByRole('button', { name: 'Rename' }));

  await waitFor(() => expect(onRename).toHaveReturnedWith(null));
});

test('runs an immediate menu action at once, and once for a double tap', () => {
  const onRename = jest.fn();
  render(wrapInProvider(<Menu onRename={onRename} isImmediate />));

  fireEvent.press(screen.getByRole('button', { name: 'Rename' }));
  fireEvent.press(screen.getByRole('button', { name: 'Rename' }));

  expect(onRename).toHaveBeenCalledTimes(1);
});

test('filters options by the search text', async () => {
  const options = [
    { value: 'EUR', label: 'Euro' },
    { value: 'JPY', label: 'Yen' },
  ];
  render(
    wrapInProvider(
      <OptionSheet
        title="Currency"
        isVisible
        onClose={jest.fn()}
        options={options}
        value="EUR"
        onSelect={jest.fn()}
        searchLabel="Search currencies"
      />,
    ),
  );

  fireEvent.changeText(screen.getByLabelText('Search currencies'), 'ye');

  expect(await screen.findByRole('radio')).toHaveTextContent('Yen');
});
