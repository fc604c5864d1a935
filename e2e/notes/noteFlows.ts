import { expect, type Locator } from '@playwright/test';
import type { Device } from '../support/Device';
import { openFromMore, startApp, synchronizeDevices } from '../support/flows';
import type { Mailbox } from '../support/Mailbox';

type CreateDevice = Parameters<typeof startApp>[0];

export function getButton({ page }: Device, name: string): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function getBodyInput({ page }: Device): Locator {
  return page.getByRole('textbox', { name: 'Note text' });
}

export function getNoteRow({ page }: Device, title: string): Locator {
  return page.getByRole('button', { name: new RegExp(`^${title},`) });
}

export async function startInNotes(...args: Parameters<typeof startApp>): Promise<Device> {
  const device = await startApp(...args);
  await openFromMore(device, 'Notes');
  return device;
}

/** Starts and ends on the list of notes. */
export async function createNote(device: Device, title: string, body: string): Promise<void> {
  await getButton(device, 'New note').click();
  await device.page.getByRole('textbox', { name: 'Title' }).fill(title);
  await getBodyInput(device).fill(body);
  await getButton(device, 'Done').click();
  await expect(getNoteRow(device, title)).toBeVisible();
}

/** Sets the text in one input event. Chromium's `fill` lays the input out after every line. */
export function pasteBody(device: Device, body: string): Promise<void> {
  return getBodyInput(device).evaluate((input: HTMLTextAreaElement, text) => {
    input.setRangeText(text, 0, input.value.length);
    input.dispatchEvent(new Event('input', { bubbles: true }));
  }, body);
}

/** Starts and ends on the note's detail screen. */
export async function replaceBody(device: Device, body: string): Promise<void> {
  await getButton(device, 'Edit').click();
  await getBodyInput(device).fill(body);
  await getButton(device, 'Done').click();
}

/** Returns two devices that show the note "Shopping", edited on both while they were offline. */
export async function createConflict(
  createDevice: CreateDevice,
  mailbox: Mailbox,
): Promise<[Device, Device]> {
  const first = await startInNotes(createDevice, { mailbox });
  const second = await startInNotes(createDevice, { mailbox });
  await createNote(first, 'Shopping', 'Bread');
  await synchronizeDevices(first, second);
  for (const [device, item] of [
    [first, 'Apples'],
    [second, 'Pears'],
  ] as const) {
    await device.setOffline(true);
    await getNoteRow(device, 'Shopping').click();
    await replaceBody(device, `Bread\n${item}`);
  }
  await first.setOffline(false);
  await second.setOffline(false);
  await synchronizeDevices(first, second, first);
  return [first, second];
}
