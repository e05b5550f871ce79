import { expect, test } from './support/fixtures';
import {
  fillField,
  getButton,
  getHeading,
  pressButton,
} from './support/locators';
import { relaunchApp, submitSignIn } from './support/phone';

test('a device is signed out remotely', async ({ openApp, patient }) => {
  const lostPage = await openApp({ user: patient });
  const page = await openApp({ user: patient });
  await pressButton(page, 'Account');
  await pressButton(page, 'Signed-in devices');

  await pressButton(page, 'Sign out Browser preview');
  await pressButton(page.getByRole('dialog'), 'Sign out');

  await expect(getButton(lostPage, 'Create an account')).toBeVisible();
});

test('the language reaches the server and survives a restart', async ({
  openApp,
  patient,
}) => {
  const page = await openApp({ user: patient });
  await pressButton(page, 'Account');
  await pressButton(page, /Language/);

  await page.getByRole('radio', { name: 'Français' }).click();
  await relaunchApp(page);

  await expect(getHeading(page, /Bonjour/)).toBeVisible();
  await expect
    .poll(() => patient.api.get('/account'))
    .toMatchObject({ language: 'fr' });
});

test('the next user sees nothing of an unsent edit', async ({
  factory,
  openApp,
  patient,
}) => {
  const page = await openApp({ user: patient });
  await pressButton(page, 'Account');
  await pressButton(page, 'Profiles');
  await pressButton(page, /Camille Martin/);
  await page.context().setOffline(true);
  await fillField(page, 'First name', 'Camilla');
  await pressButton(page, 'Save');
  await getButton(page, /Waiting to sync/).waitFor();
  await pressButton(page, 'Back');
  await pressButton(page, 'Sign out');
  await expect(page.getByRole('dialog')).toContainText(
    '1 item hasn’t been sent',
  );

  await pressButton(page.getByRole('dialog'), 'Sign out');
  await getButton(page, 'Create an account').waitFor();
  await page.context().setOffline(false);
  await submitSignIn(page, await factory.createPatient({ firstName: 'Henri' }));

  await expect(getHeading(page, 'Hello, Henri')).toBeVisible();
  expect(
    await page.evaluate(() => JSON.stringify(sessionStorage)),
  ).not.toContain('Camill');
});
