import { openTab, startApp } from '../support/flows';
import { expect, test } from '../support/test';
import {
  addProject,
  addTask,
  getAddBar,
  getTaskRow,
  openProject,
  pressButton,
} from '../tasks/taskFlows';
import { captureScreen } from './captureScreen';

const LONG_TITLE =
  'Ask the building manager whether the bicycle room can be opened before the movers arrive';
const LONG_PROJECT_NAME = 'Moving everything to the new apartment across the river';

test('Tasks, empty and with long text', async ({ createDevice }) => {
  const device = await startApp(createDevice);
  const { page } = device;
  await openTab(device, 'Tasks');
  await captureScreen(device, 'tasks-empty');
  await pressButton(page, 'New task');
  await pressButton(page, 'Save task');
  await captureScreen(device, 'task-editor-invalid');
  await pressButton(page, 'Cancel');
  await addProject(page, LONG_PROJECT_NAME);
  await openProject(page, LONG_PROJECT_NAME);
  await captureScreen(device, 'project-empty');
  await pressButton(page, 'Back to Tasks');
  await addTask(page, `${LONG_TITLE} every friday 9am #Moving !high`);
  await getAddBar(page).fill('tomorrow #Moving');
  await pressButton(page, 'Add task');
  await captureScreen(device, 'tasks-long-text');
  await getTaskRow(page, 'Ask the building').click();
  await captureScreen(device, 'task-editor-long-text');
});

test('Tasks, with records', async ({ createDevice }) => {
  const device = await startApp(createDevice, { includeRecords: true });
  const { page } = device;
  await openTab(device, 'Tasks');
  await captureScreen(device, 'tasks', { allWidths: true });
  await device.swipe(getTaskRow(page, 'Send the Q4 report'), 'left', 200);
  await getAddBar(page).fill('Pay rent friday 9am #Home !high');
  await captureScreen(device, 'tasks-add-bar');
  await getAddBar(page).clear();
  await page.getByRole('tab', { name: 'Done' }).click();
  await captureScreen(device, 'tasks-done');
  await pressButton(page, 'Search tasks');
  await page.getByRole('searchbox').fill('zebra');
  await captureScreen(device, 'tasks-search-no-results');
  await page.getByRole('searchbox').fill('book');
  await captureScreen(device, 'tasks-search');
  await page.getByRole('searchbox').fill('passport');
  await getTaskRow(page, 'Renew passport').click();
  await captureScreen(device, 'task-editor', { allWidths: true });
});

test('a project', async ({ createDevice }) => {
  const device = await startApp(createDevice, { includeRecords: true });
  const { page } = device;
  await openTab(device, 'Tasks');
  await openProject(page, 'Work');
  await captureScreen(device, 'project', { allWidths: true });
  await pressButton(page, 'Edit project');
  await captureScreen(device, 'project-editor');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Project options');
  await pressButton(page, 'Archive project');
  await expect(page.getByText('This project is archived')).toBeVisible();
  await captureScreen(device, 'project-archived');
  await pressButton(page, 'Back to Tasks');
  await openProject(page, 'Archived');
  await captureScreen(device, 'projects-archived');
  await page.getByRole('button', { name: /^Work/ }).click();
  await pressButton(page, 'Project options');
  await pressButton(page, 'Delete project');
  await expect(page.getByRole('button', { name: 'Delete project and tasks' })).toBeVisible();
  await captureScreen(device, 'project-delete');
});

test('Tasks at twice the text size', async ({ createDevice }) => {
  const device = await startApp(createDevice, { includeRecords: true, settings: { textScale: 2 } });
  await openTab(device, 'Tasks');
  await captureScreen(device, 'tasks-large-text');
  await getTaskRow(device.page, 'Pay water bill').click();
  await captureScreen(device, 'task-editor-large-text');
});
