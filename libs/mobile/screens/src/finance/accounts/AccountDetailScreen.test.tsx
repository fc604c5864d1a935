import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../../../../../../dev/testing/renderApp';

test('an account lists a transfer into it from an earlier year, and no other account’s rows', async () => {
  await renderApp({
    seed: ({ records }) => {
      const accountId = records.create('account', { name: 'Cash', openingBalanceCents: 0 }).id;
      const savings = records.create('account', { name: 'Savings', openingBalanceCents: 0 });
      const fields = { accountId, amountCents: 500, date: '2025-03-04' };
      records.create('transaction', { ...fields, type: 'expense', note: 'Lunch' });
      records.create('transaction', {
        ...fields,
        type: 'transfer',
        destinationAccountId: savings.id,
        note: 'Put aside',
      });
    },
  });
  fireEvent.press(screen.getByRole('tab', { name: 'Finance' }));
  fireEvent.press(await screen.findByRole('tab', { name: 'Accounts' }));

  fireEvent.press(await screen.findByRole('button', { name: /Savings/ }));

  expect(await screen.findByText('Put aside')).toBeOnTheScreen();
  expect(screen.queryByText('Lunch')).toBeNull();
});
