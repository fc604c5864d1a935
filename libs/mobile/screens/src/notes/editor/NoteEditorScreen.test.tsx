import { fireEvent, screen } from '@testing-library/react-native';
import { openRoute } from '../../../../../../dev/testing/openRoute';
import { renderApp } from '../../../../../../dev/testing/renderApp';

test('leaving the editor saves the note without asking', async () => {
  await renderApp();
  fireEvent.press(screen.getByRole('tab', { name: 'More' }));
  fireEvent.press(await screen.findByRole('button', { name: /^Notes/ }));
  fireEvent.press(await screen.findByRole('button', { name: 'New note' }));
  fireEvent.changeText(await screen.findByLabelText('Note text'), 'Half a thought');

  fireEvent.press(screen.getByRole('button', { name: 'Back to Notes' }));

  expect(await screen.findByRole('button', { name: /^Half a thought,/ })).toBeOnTheScreen();
});

test('Return in a list leaves the cursor after the new marker', async () => {
  await renderApp();
  await openRoute('NoteEditor');
  const input = await screen.findByLabelText('Note text');
  const moveCursor = (offset: number): void =>
    fireEvent(input, 'selectionChange', {
      nativeEvent: { selection: { start: offset, end: offset } },
    });
  fireEvent.changeText(input, '- Milk');
  moveCursor(6);

  fireEvent.changeText(input, '- Milk\n');
  moveCursor(7);

  expect(input).toHaveProp('selection', { start: 9, end: 9 });
});
