import {
  createFirstAccount,
  createFirstBudget,
  getFigure,
  startTransaction,
} from '../finance/financeFlows';
import { dumpDatabase } from '../support/database';
import type { Device } from '../support/Device';
import { openTab, synchronizeDevices, unlockApp } from '../support/flows';
import { expect, test } from '../support/test';
import { addProject, addTask, getTaskRow } from '../tasks/taskFlows';
import {
  choosePin,
  createAppPassword,
  enterAppPassword,
  finishSetup,
  getButton,
  signIn,
} from './entryFlows';

// Long enough that none occurs by chance in the dump's ciphertext, ids or timestamps.
const TYPED_TEXTS = ['Greenhouse', 'Order seedlings', 'Repair the roof', 'Landscaping', 'Everyday'];
const TYPED_AMOUNTS = ['864213.57', '135792.46', '246813.59'];

async function addRecords(device: Device): Promise<void> {
  const { page } = device;
  await openTab(device, 'Tasks');
  await addProject(page, 'Greenhouse');
  await addTask(page, 'Order seedlings #Greenhouse');
  await addTask(page, 'Repair the roof #Greenhouse');
  await openTab(device, 'Finance');
  await createFirstBudget(page, 'Landscaping', '864213.57');
  await startTransaction(page, '135792.46', 'Landscaping');
  await createFirstAccount(page, 'Everyday');
  await getButton(device, 'Save expense').click();
  await startTransaction(page, '246813.59', 'Landscaping');
  await getButton(device, 'Save expense').click();
  await expect(getButton(device, 'Save expense')).toBeHidden();
}

async function expectRecords(device: Device): Promise<void> {
  const { page } = device;
  await openTab(device, 'Tasks');
  await expect(getTaskRow(page, 'Order seedlings')).toContainText('Greenhouse');
  await expect(getTaskRow(page, 'Repair the roof')).toContainText('Greenhouse');
  await openTab(device, 'Finance');
  await expect(getFigure(page, 'Budget left')).toContainText('$481,607.52');
}

test('records reach a second device through a server that cannot read them', async ({
  createDevice,
  mailbox,
}) => {
  const first = await createDevice({ startTime: 'real' });
  await signIn(first, mailbox);
  await choosePin(first);
  await createAppPassword(first);
  await finishSetup(first);
  await addRecords(first);
  await first.reload();
  await unlockApp(first);
  await expectRecords(first);
  await synchronizeDevices(first);

  const second = await createDevice({ startTime: 'real' });
  await signIn(second, mailbox);
  await choosePin(second, '9876');
  await enterAppPassword(second);
  await finishSetup(second);

  await expectRecords(second);
  const dump = await dumpDatabase();
  const amountsInCents = TYPED_AMOUNTS.map((amount) => amount.replace('.', ''));
  const typedValues = [...TYPED_TEXTS, ...TYPED_AMOUNTS, ...amountsInCents];
  expect(dump).toContain(mailbox.address);
  expect(typedValues.filter((value) => dump.includes(value))).toEqual([]);
});
