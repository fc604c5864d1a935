import { openTab, startApp } from '../support/flows';
import { expect, test } from '../support/test';
import { addProject, addTask, getTaskCheckbox, openProject } from '../tasks/taskFlows';

test('one done task of four shows a project progress of 25%', async ({ createDevice }) => {
  const device = await startApp(createDevice);
  const { page } = device;
  await openTab(device, 'Tasks');
  await addProject(page, 'Garden');
  await openProject(page, 'Garden');
  const progress = page.getByRole('group', { name: 'Progress' });
  await expect(progress.getByText('0%', { exact: true })).toBeVisible();
  for (const title of ['Dig', 'Sow', 'Water', 'Harvest']) await addTask(page, title);

  await getTaskCheckbox(page, 'Dig').click();

  await expect(progress.getByText('25%', { exact: true })).toBeVisible();
  await expect(progress.getByRole('progressbar')).toHaveAttribute('aria-valuenow', '25');
});
