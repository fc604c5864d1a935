import { act, fireEvent, screen } from '@testing-library/react-native';
import type { PickSelection } from '../../../../../dev/fakes/FakeFilePicker';
import { renderApp } from '../../../../../dev/testing/renderApp';

async function pickFromTasks(selection: PickSelection): Promise<void> {
  const { filePicker } = await renderApp();
  filePicker.queueSelection(selection);
  fireEvent.press(screen.getByRole('tab', { name: 'Tasks' }));
  fireEvent.press(await screen.findByRole('button', { name: /^Import/ }));
  const pickButton = await screen.findByRole('button', { name: 'Choose a file' });
  await act(async () => fireEvent.press(pickButton));
}

test('a file of another kind than the screen suggests is imported as what it is', async () => {
  await pickFromTasks([{ name: 'Lisbon.md', mimeType: null, content: 'Trams' }]);

  fireEvent.press(await screen.findByRole('button', { name: 'Import 1 note' }));

  expect(await screen.findByText('1 note added.')).toBeOnTheScreen();
});

test('a picker failure says what to do', async () => {
  await pickFromTasks('failed');

  expect(await screen.findByText(/^Couldn’t read that file/)).toBeOnTheScreen();
});
