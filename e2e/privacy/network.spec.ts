import { requestPlan, stubNextReply } from '../assistant/assistantFlows';
import { createNote, getNoteRow } from '../notes/noteFlows';
import { openFromMore, openTab, startApp, synchronizeDevices, unlockApp } from '../support/flows';
import { getRunEnvironment } from '../support/runEnvironment';
import { expect, test } from '../support/test';

test('the app contacts only its own server, with a remote image in a note and a link in a reply', async ({
  createDevice,
  mailbox,
}) => {
  const device = await startApp(createDevice, { mailbox, includeRecords: true });
  const { page } = device;
  const { apiUrl, previewUrl } = getRunEnvironment();
  const foreignUrls: string[] = [];
  const isForeign = ({ origin, protocol }: URL) =>
    protocol.startsWith('http') && origin !== apiUrl && origin !== previewUrl;
  await page.context().route(isForeign, (route) => {
    foreignUrls.push(route.request().url());
    return route.abort();
  });
  await device.reload();
  await unlockApp(device);

  await openFromMore(device, 'Notes');
  await createNote(device, 'Remote image', '![Route map](https://images.example/map.png)');
  await getNoteRow(device, 'Remote image').click();
  await expect(page.getByText('Image: Route map')).toBeVisible();
  await openTab(device, 'Home');
  await stubNextReply(page, 200, {
    text: 'See [the guide](https://guide.example/page) and https://other.example.',
    suggestedTasks: [],
    remainingRequestCount: 29,
    resetsAt: '2100-01-01T00:00:00.000Z',
  });
  await requestPlan(page);
  await expect(page.getByRole('link', { name: 'the guide' })).toBeVisible();
  await synchronizeDevices(device);

  expect(foreignUrls).toEqual([]);
});
