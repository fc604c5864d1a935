import { openTab, startApp } from '../support/flows';
import { expect, test } from '../support/test';
import { addTask, getTaskCheckbox, pressButton } from './taskFlows';

test.use({ deviceOptions: { reducedMotion: 'reduce' } });

test('with Reduce Motion a ticked task leaves the list', async ({ createDevice }) => {
  const device = await startApp(createDevice);
  await openTab(device, 'Tasks');
  await addTask(device.page, 'Post the parcel');

  await getTaskCheckbox(device.page, 'Post the parcel').click();

  await expect(device.page.getByRole('heading', { name: 'Nothing to do' })).toBeVisible();
});

test('with Reduce Motion a menu runs its action after hiding', async ({ createDevice }) => {
  const { page } = await startApp(createDevice);
  await pressButton(page, 'Add');

  await pressButton(page, 'Task');

  await expect(page.getByRole('heading', { name: 'New task' })).toBeVisible();
});
