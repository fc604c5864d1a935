import { openFromMore, startApp } from '../support/flows';
import { expect, test } from '../support/test';

test('a finance CSV of an empty month holds only the header row', async ({ createDevice }) => {
  const device = await startApp(createDevice);
  const { page } = device;
  await openFromMore(device, 'Reports');
  await page.getByRole('tab', { name: 'Exports' }).click();
  await page.getByRole('radio', { name: 'Last month' }).click();

  await page.getByRole('button', { name: 'Share file' }).click();

  expect((await device.readSharedFile()).content.toString()).toBe(
    '\ufeffDate,Type,Amount,Currency,Account,To account,Category,Note,Daykeep ID\r\n',
  );
});
