import type { LocalDatabase } from '@daykeep/core/database';
import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../../../../../../dev/testing/renderApp';

async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name }));
}

function addAccount({ records }: LocalDatabase): void {
  records.create('account', { name: 'Cash', openingBalanceCents: 0 });
}

async function openEditor() {
  const services = await renderApp({ seed: addAccount });
  fireEvent.press(screen.getByRole('tab', { name: 'Finance' }));
  await pressButton('Add transaction');
  return services;
}

test('a double tap on Save records one expense', async () => {
  await openEditor();
  await pressButton('7');

  const saveButton = screen.getByRole('button', { name: 'Save expense' });
  fireEvent.press(saveButton);
  fireEvent.press(saveButton);

  expect(await screen.findByText('−$7.00')).toBeOnTheScreen();
});

test('saving without an amount asks for one', async () => {
  await openEditor();

  await pressButton('Save expense');

  expect(await screen.findByText('Enter an amount.')).toBeOnTheScreen();
});

test('cancelling after typing asks before discarding', async () => {
  await openEditor();
  await pressButton('7');

  await pressButton('Cancel');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
