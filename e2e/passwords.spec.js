import { invitePharmacist } from '../dev/factories/accounts';
import { expect, test } from './support/fixtures';
import {
  fillField,
  getButton,
  getHeading,
  pressButton,
} from './support/locators';

const NEW_PASSWORD = 'glacier tandem violet';

test('a forgotten password is replaced with an emailed code', async ({
  openApp,
  patient,
  readEmailedCode,
}) => {
  const page = await openApp();
  await pressButton(page, 'Sign in');
  await fillField(page, 'Email', ` ${patient.email.toUpperCase()} `);
  await pressButton(page, 'Forgot password?');
  await pressButton(page, 'Send code');
  await fillField(
    page,
    'Verification code',
    await readEmailedCode(patient.email),
  );
  await fillField(page, 'New password', 'password123');
  await pressButton(page, 'Save password');
  await expect(page.getByRole('alert')).toContainText('too common');

  await fillField(page, 'New password', NEW_PASSWORD);
  await pressButton(page, 'Save password');
  await pressButton(page, 'Sign in');
  await fillField(page, 'Password', NEW_PASSWORD);
  await pressButton(page, 'Sign in');

  await expect(getHeading(page, 'Hello, Camille')).toBeVisible();
});

test('the fifth wrong password shows the time left', async ({
  openApp,
  patient,
}) => {
  const page = await openApp();
  await pressButton(page, 'Sign in');
  await fillField(page, 'Email', patient.email);
  await fillField(page, 'Password', NEW_PASSWORD);

  for (let attempt = 1; attempt <= 5; attempt += 1) {
    await Promise.all([
      page.waitForResponse('**/auth/login'),
      pressButton(page, 'Sign in'),
    ]);
  }

  await expect(page.getByRole('alert')).toContainText('Try again in 15 min');
});

test('a password change signs the other phone out', async ({
  openApp,
  patient,
}) => {
  const otherPage = await openApp({ user: patient });
  const page = await openApp({ user: patient });
  await pressButton(page, 'Account');
  await pressButton(page, 'Change password');

  await fillField(page, 'Current password', patient.password);
  await fillField(page, 'New password', NEW_PASSWORD);
  await pressButton(page, 'Save password');

  await expect(getHeading(page, 'Account')).toBeVisible();
  await expect(getButton(otherPage, 'Create an account')).toBeVisible();
});

test('an invited pharmacist sets a first password and reaches the inbox', async ({
  backend,
  openApp,
  pharmacy,
  readEmailedCode,
}) => {
  const email = await invitePharmacist(backend, { pharmacy });
  const page = await openApp();

  await pressButton(page, 'Sign in');
  await pressButton(page, 'Forgot password?');
  await fillField(page, 'Email', email);
  await pressButton(page, 'Send code');
  await fillField(page, 'Verification code', await readEmailedCode(email));
  await fillField(page, 'New password', NEW_PASSWORD);
  await pressButton(page, 'Save password');
  await pressButton(page, 'Sign in');
  await fillField(page, 'Password', NEW_PASSWORD);
  await pressButton(page, 'Sign in');

  await expect(page.getByText(pharmacy.name)).toBeVisible();
});
