import { fireEvent, screen } from '@testing-library/react-native';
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
