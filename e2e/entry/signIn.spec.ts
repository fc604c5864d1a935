import { getRunEnvironment } from '../support/runEnvironment';
import { expect, test } from '../support/test';
import { fillField, getButton, getHeading, requestCode } from './entryFlows';

function createWrongCode(code: string): string {
  return code === '000000' ? '111111' : '000000';
}

test('Welcome leads to the privacy statement', async ({ device }) => {
  await device.page.getByRole('button', { name: /collects no data/ }).click();

  await expect(device.page.getByText('What the server sees')).toBeVisible();
});

test('an invalid email address is explained and kept', async ({ device }) => {
  await requestCode(device, 'name.example.com');

  await expect(device.page.getByRole('alert')).toContainText('Enter an email address');
  await expect(device.page.getByLabel('Email')).toHaveValue('name.example.com');
});

test('a resent code signs in after a wrong one', async ({ device, mailbox }) => {
  await requestCode(device, mailbox.address);
  await fillField(device, 'Code', createWrongCode(await mailbox.readSignInCode()));
  await expect(device.page.getByRole('alert')).toContainText('That code isn’t right');

  await getButton(device, 'Send a new code').click();
  await expect(device.page.getByText('We sent a new code')).toBeVisible();
  await fillField(device, 'Code', await mailbox.readSignInCode());

  await expect(getHeading(device, 'Choose a PIN')).toBeVisible();
});

test('an expired code asks for a new one', async ({ device, mailbox }) => {
  await device.page.route('**/auth/verify', (route) =>
    route.fulfill({ status: 401, json: { error: { code: 'expired_code' } } }),
  );
  await requestCode(device, mailbox.address);

  await fillField(device, 'Code', await mailbox.readSignInCode());

  await expect(device.page.getByRole('alert')).toHaveText('That code has expired. Send a new one.');
});

test('five wrong codes show how long to wait', async ({ device, mailbox }) => {
  await requestCode(device, mailbox.address);
  const code = await mailbox.readSignInCode();
  for (let attemptIndex = 0; attemptIndex < 5; attemptIndex++) {
    await fillField(device, 'Code', createWrongCode(code));
    await expect(device.page.getByRole('textbox', { name: 'Code' })).toHaveValue('');
  }

  await fillField(device, 'Code', code);

  await expect(device.page.getByRole('alert')).toHaveText(/Too many tries.* 1\d minutes\./);
});

test('an unreachable server leaves offline use available', async ({ device, mailbox }) => {
  await device.setOffline(true);
  await requestCode(device, mailbox.address);
  await expect(device.page.getByRole('alert')).toContainText('Can’t reach the server');

  await getButton(device, 'Use offline only').click();

  await expect(getHeading(device, 'Choose a PIN')).toBeVisible();
});

test('the code is requested from the server that the user names', async ({ device, mailbox }) => {
  const serverUrl = `${getRunEnvironment().apiUrl}/self-hosted`;
  await device.page.route(`${serverUrl}/auth/request-code`, (route) =>
    route.fulfill({ status: 204 }),
  );
  await getButton(device, 'Sign in with email').click();
  await getButton(device, 'Use your own server').click();
  await fillField(device, 'Email', mailbox.address);
  await fillField(device, 'Server address', ` ${serverUrl}/ `);

  await getButton(device, 'Send code').click();

  await expect(getHeading(device, 'Check your email')).toBeVisible();
  expect(await mailbox.getMails()).toEqual([]);
});
