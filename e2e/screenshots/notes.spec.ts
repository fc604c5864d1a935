import {
  createConflict,
  createNote,
  getBodyInput,
  getButton,
  getNoteRow,
  pasteBody,
  startInNotes,
} from '../notes/noteFlows';
import { openTab, startApp } from '../support/flows';
import { expect, test } from '../support/test';
import { captureScreen } from './captureScreen';

const LONG_TITLE = 'Everything that I still want to find out before we finally repaint the kitchen';
const RICH_BODY = [
  '# Paint',
  '**Bold**, *italic*, ~~gone~~, `code`, [a shop](https://example.com), [[No such note]] and ![swatch](https://example.com/a.png)',
  '1. Sand\n2. Prime\n   - Walls\n   - Ceiling',
  '```\nlitres = area / coverage * coats + a margin for the second wall\n```',
  '| Colour | Cost |\n| --- | ---: |\n| Sage | $42 |\n| Chalk | |',
  '---',
].join('\n\n');

test('notes, empty and with long text', async ({ createDevice }) => {
  const device = await startInNotes(createDevice);
  await captureScreen(device, 'notes-empty');
  await createNote(device, LONG_TITLE, RICH_BODY);
  await getNoteRow(device, LONG_TITLE).click();
  await captureScreen(device, 'note-rich');
  await getButton(device, 'Edit').click();
  await device.setWritesFailing(true);
  await pasteBody(device, `${RICH_BODY}\n\n`.repeat(200));
  await expect(device.page.getByRole('alert')).toBeVisible();
  await captureScreen(device, 'note-editor-long-error');
});

test('notes, with records', async ({ createDevice }) => {
  const device = await startInNotes(createDevice, { includeRecords: true });
  const searchField = device.page.getByRole('searchbox', { name: 'Search notes' });
  await captureScreen(device, 'notes', { allWidths: true });
  await searchField.fill('zebra');
  await captureScreen(device, 'notes-no-results');
  await searchField.fill('');
  await getNoteRow(device, 'Lisbon in May').click();
  await captureScreen(device, 'note', { allWidths: true });
});

test('note editor', async ({ createDevice }) => {
  const device = await startInNotes(createDevice, { includeRecords: true });
  await getNoteRow(device, 'Lisbon in May').click();
  await getButton(device, 'Edit').click();
  await getBodyInput(device).press('ControlOrMeta+End');
  await device.page.keyboard.type(' See [[li');
  await captureScreen(device, 'note-editor', { allWidths: true });
  await getButton(device, 'Edit tags').click();
  await captureScreen(device, 'note-tags');
});

test('notes at twice the text size', async ({ createDevice }) => {
  const options = { includeRecords: true, settings: { textScale: 2 } };
  const device = await startInNotes(createDevice, options);
  await captureScreen(device, 'notes-large-text');
  await getNoteRow(device, 'Lisbon in May').click();
  await captureScreen(device, 'note-large-text');
  await getButton(device, 'Edit').click();
  await captureScreen(device, 'note-editor-large-text');
});

test('a note with a conflict copy', async ({ createDevice, mailbox }) => {
  const [device] = await createConflict(createDevice, mailbox);
  await captureScreen(device, 'note-conflict-banner');
  await getButton(device, 'Compare versions').click();
  await captureScreen(device, 'note-conflict', { allWidths: true });
  await getButton(device, 'Back to Note').click();
  await getButton(device, 'Back to Notes').click();
  await captureScreen(device, 'notes-conflict');
});

test('search', async ({ createDevice }) => {
  const device = await startApp(createDevice, { includeRecords: true });
  await openTab(device, 'More');
  await getButton(device, 'Search').click();
  const searchField = device.page.getByRole('searchbox', { name: 'Search everything' });
  await captureScreen(device, 'search-empty');
  await searchField.fill('li');
  await captureScreen(device, 'search', { allWidths: true });
  await searchField.fill('gro');
  await captureScreen(device, 'search-transactions');
  await searchField.fill('zebra');
  await captureScreen(device, 'search-no-results');
});
