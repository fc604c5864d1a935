import type { Device } from '../support/Device';
import { openTab, startApp, unlockApp } from '../support/flows';
import { expect, test as baseTest } from '../support/test';
import {
  addProject,
  addTask,
  getAddBar,
  getTaskCheckbox,
  getTaskRow,
  openProject,
  pressButton,
} from './taskFlows';

/** Opens Tasks on Tuesday 12 January 2027, without records. */
const test = baseTest.extend<{ device: Device }>({
  device: async ({ createDevice }, provideFixture) => {
    const device = await startApp(createDevice);
    await openTab(device, 'Tasks');
    await provideFixture(device);
  },
});

test.describe('the add bar', () => {
  test('shows what it understood, then saves it', async ({ device: { page } }) => {
    await addProject(page, 'Home');

    await getAddBar(page).fill('Pay rent friday 9am #Home !high');
    await expect(page.getByRole('group', { name: 'Understood as' }).getByRole('button')).toHaveText(
      [/Friday, 9:00\sAM/, 'Home', 'High'],
    );
    await pressButton(page, 'Add task');

    await expect(getTaskRow(page, 'Pay rent')).toHaveAccessibleName(
      /^Pay rent Friday, 9:00\sAM Home High priority$/,
    );
  });

  test('keeps a rejected date in the title', async ({ device: { page } }) => {
    await getAddBar(page).fill('Watch Freaky Friday');

    await pressButton(page, 'Remove Friday');
    await pressButton(page, 'Add task');

    await expect(getTaskCheckbox(page, 'Watch Freaky Friday')).toBeVisible();
  });

  test('keeps the text when the write fails', async ({ device }) => {
    const { page } = device;
    await getAddBar(page).fill('Call the bank');
    await device.setWritesFailing(true);

    await pressButton(page, 'Add task');

    await expect(page.getByText(/Couldn’t save/)).toBeVisible();
    await expect(getAddBar(page)).toHaveValue('Call the bank');
  });
});

test.describe('the list', () => {
  test('groups tasks by due date', async ({ device: { page } }) => {
    for (const text of ['Read', 'Pack tomorrow', 'Call today', 'Pay yesterday'])
      await addTask(page, text);

    for (const name of ['Overdue · 1', 'Today · 1', 'Upcoming · 1', 'No date · 1'])
      await expect(page.getByRole('heading', { name })).toBeVisible();
  });

  test('moves overdue tasks to today', async ({ device: { page } }) => {
    await addTask(page, 'Pay yesterday');

    await pressButton(page, 'Move to today');

    await expect(page.getByRole('heading', { name: 'Today · 1' })).toBeVisible();
  });

  test('a swipe to the right completes a task', async ({ device }) => {
    const { page } = device;
    await addTask(page, 'Read');

    await device.swipe(getTaskRow(page, 'Read'), 'right');
    await expect(page.getByRole('heading', { name: 'Nothing to do' })).toBeVisible();
    await page.getByRole('tab', { name: 'Done' }).click();

    await expect(getTaskCheckbox(page, 'Read')).toBeChecked();
  });

  test('a tap on a swiped row closes it without opening the task', async ({ device }) => {
    const { page } = device;
    const deleteButton = page.getByRole('button', { name: 'Delete' });
    await addTask(page, 'Read');
    await device.swipe(getTaskRow(page, 'Read'), 'left', 200);
    await deleteButton.tap({ trial: true });

    const row = await getTaskRow(page, 'Read').boundingBox();
    // Chromium sends no click for a touch that stops a fling, so this uses the mouse.
    await page.mouse.click(100, (row?.y ?? 0) + 20);

    await expect(deleteButton).toBeHidden();
    await expect(getTaskRow(page, 'Read')).toBeVisible();
  });

  test('Undo restores a task that was swiped away', async ({ device }) => {
    const { page } = device;
    await addTask(page, 'Read');
    await device.swipe(getTaskRow(page, 'Read'), 'left', 200);
    await pressButton(page, 'Delete');
    await expect(getTaskCheckbox(page, 'Read')).toBeHidden();

    await pressButton(page, 'Undo');

    await expect(getTaskCheckbox(page, 'Read')).toBeVisible();
  });

  test('search lists only the matching tasks', async ({ device: { page } }) => {
    await addTask(page, 'Book the café');
    await addTask(page, 'Read');

    await pressButton(page, 'Search tasks');
    await page.getByRole('searchbox').fill('cafe');

    await expect(page.getByRole('checkbox')).toHaveAccessibleName('Book the café');
  });

  test('Home lists a task that is due today after a restart', async ({ device }) => {
    await addTask(device.page, 'Call today');
    await addTask(device.page, 'Pack tomorrow');

    await device.reload();
    await unlockApp(device);

    await expect(device.page.getByRole('checkbox')).toHaveAccessibleName('Call');
  });
});

test('the editor saves a checklist', async ({ device: { page } }) => {
  await pressButton(page, 'New task');
  await page.getByRole('textbox', { name: 'Title' }).fill('Pack');
  await pressButton(page, 'Add a step');
  await page.getByRole('textbox', { name: 'Step 1' }).fill('Socks');
  await page.getByRole('textbox', { name: 'Step 1' }).press('Enter');
  await expect(page.getByRole('textbox', { name: 'Step 2' })).toBeFocused();
  await page.getByRole('textbox', { name: 'Step 2' }).fill('Charger');
  await getTaskCheckbox(page, 'Socks').click();

  await pressButton(page, 'Save task');

  await expect(getTaskRow(page, 'Pack')).toContainText('1/2');
});

test.describe('a repeating task', () => {
  test.beforeEach(({ device }) => addTask(device.page, 'Water every tuesday'));

  test('returns a week later when it is ticked', async ({ device: { page } }) => {
    await getTaskCheckbox(page, 'Water').click();

    await expect(getTaskRow(page, 'Water')).toContainText('Jan 19');
  });

  test('keeps its weekday when only this task is moved', async ({ device: { page } }) => {
    await getTaskRow(page, 'Water').click();
    await page.getByRole('radio', { name: 'Tomorrow' }).click();
    await pressButton(page, 'Save task');
    await pressButton(page, 'Only this task');
    await expect(getTaskRow(page, 'Water')).toContainText('Tomorrow');

    await getTaskCheckbox(page, 'Water').click();

    await expect(getTaskRow(page, 'Water')).toContainText('Jan 19');
  });

  test('ends when this and following tasks are deleted', async ({ device: { page } }) => {
    await getTaskRow(page, 'Water').click();

    await pressButton(page, 'Delete task');
    await pressButton(page, 'This and following tasks');

    await expect(page.getByRole('heading', { name: 'No tasks yet' })).toBeVisible();
  });
});

test.describe('a project', () => {
  test.beforeEach(async ({ device: { page } }) => {
    await addProject(page, 'Garden');
    await addTask(page, 'Dig #Garden');
    await openProject(page, 'Garden');
    await pressButton(page, 'Project options');
  });

  test('can be deleted without its tasks', async ({ device: { page } }) => {
    await pressButton(page, 'Delete project');
    await pressButton(page, 'Delete project, keep tasks');

    await expect(page.getByRole('heading', { name: 'Tasks', exact: true })).toBeVisible();
    await expect(getTaskRow(page, 'Dig')).toHaveAccessibleName('Dig');
  });

  test('can be deleted with its tasks, and restored by Undo', async ({ device: { page } }) => {
    await pressButton(page, 'Delete project');
    await pressButton(page, 'Delete project and tasks');
    await expect(page.getByRole('heading', { name: 'No tasks yet' })).toBeVisible();

    await pressButton(page, 'Undo');

    await expect(getTaskRow(page, 'Dig')).toHaveAccessibleName('Dig Garden');
  });

  test('hides its tasks once it is archived', async ({ device: { page } }) => {
    await pressButton(page, 'Archive project');
    await expect(page.getByText('This project is archived')).toBeVisible();

    await pressButton(page, 'Back to Tasks');

    await expect(page.getByRole('button', { name: 'Archived, 1 project' })).toBeVisible();
    await expect(getTaskCheckbox(page, 'Dig')).toBeHidden();
  });
});
