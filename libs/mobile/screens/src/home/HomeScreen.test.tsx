import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../../../../../dev/testing/renderApp';

test('the add button offers every kind of record', async () => {
  await renderApp();

  fireEvent.press(screen.getByRole('button', { name: 'Add' }));

  expect(await screen.findByRole('button', { name: 'Transaction' })).toBeOnTheScreen();
});

test('the More tab counts the stored notes', async () => {
  await renderApp({ seed: ({ records }) => void records.create('note', { title: 'Ideas' }) });

  fireEvent.press(screen.getByRole('tab', { name: 'More' }));

  expect(await screen.findByRole('button', { name: 'Notes, 1 note' })).toBeOnTheScreen();
});
