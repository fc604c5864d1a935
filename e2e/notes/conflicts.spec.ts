import { synchronizeDevices } from '../support/flows';
import { expect, test } from '../support/test';
import { createConflict, getButton, getNoteRow } from './noteFlows';

test('keeping both versions gives two ordinary notes on each device', async ({
  createDevice,
  mailbox,
}) => {
  const [first, second] = await createConflict(createDevice, mailbox);

  await getButton(first, 'Compare versions').click();
  await getButton(first, 'Keep both').click();
  await synchronizeDevices(first, second);
  await getButton(second, 'Back to Notes').click();

  await expect(getNoteRow(second, 'Shopping, Bread · Pears')).toBeVisible();
  await expect(getNoteRow(second, 'Shopping \\(copy\\), Bread · Apples')).toBeVisible();
});

test('keeping the copy from its own screen shows the one remaining note', async ({
  createDevice,
  mailbox,
}) => {
  const [device] = await createConflict(createDevice, mailbox);
  await getButton(device, 'Back to Notes').click();
  await getNoteRow(device, 'Shopping, Bread · Apples, Conflict copy').click();
  await getButton(device, 'Compare versions').click();

  const copyCard = device.page.getByRole('group', { name: 'Conflict copy' });
  await copyCard.getByRole('button', { name: 'Keep only this' }).click();

  await expect(device.page.getByRole('heading', { name: 'Shopping' })).toBeVisible();
  await getButton(device, 'Back to Notes').click();
  await expect(getNoteRow(device, 'Shopping')).toHaveText([/Bread · Apples/]);
});
