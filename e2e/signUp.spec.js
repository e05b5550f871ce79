import { createUniqueEmail, PASSWORD } from '../dev/factories/accounts';
import { expect, test } from './support/fixtures';
import {
  fillField,
  getButton,
  getHeading,
  openTab,
  pickDate,
  pressButton,
} from './support/locators';
import { relaunchApp } from './support/phone';

test(
  'a new account sees the empty prescriptions list',
  { tag: '@check-1' },
  async ({ openApp, readEmailedCode }) => {
    const email = createUniqueEmail('patient');
    const page = await openApp();
    await pressButton(page, 'Create an account');
    await fillField(page, 'Email', email);
    await fillField(page, 'Password', PASSWORD);
    await page.getByRole('checkbox', { name: 'terms of use' }).click();
    await page.getByRole('checkbox', { name: 'health data' }).click();
    await pressButton(page, 'Create account');
    await fillField(page, 'Verification code', await readEmailedCode(email));

    await openTab(page, 'Prescriptions');

    await expect(getHeading(page, 'No prescriptions yet')).toBeVisible();
    await expect(getButton(page, 'Scan')).toBeVisible();
  },
);

test('Home asks a new user for their name', async ({ factory, openApp }) => {
  const page = await openApp({
    user: await factory.createPatient({ hasProfile: false }),
  });

  await pressButton(page, /Add your name/);
  await fillField(page, 'First name', 'Noémie');
  await fillField(page, 'Last name', 'Roux');
  await pickDate(page, 'Birth date', '1990-04-02');
  await pressButton(page, 'Save');

  await expect(getHeading(page, 'Hello, Noémie')).toBeVisible();
});

test('the session survives a restart', async ({ openApp, patient }) => {
  const page = await openApp({ user: patient });

  await relaunchApp(page);

  await expect(getHeading(page, 'Hello, Camille')).toBeVisible();
});

test('sign-out returns to Welcome', async ({ openApp, patient }) => {
  const page = await openApp({ user: patient });

  await pressButton(page, 'Account');
  await pressButton(page, 'Sign out');
  await pressButton(page.getByRole('dialog'), 'Sign out');

  await expect(getButton(page, 'Create an account')).toBeVisible();
});
