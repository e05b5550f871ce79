import { PATIENT_LOGINS } from '../../dev/seed/logins';
import { exceedLockTimeout } from '../support/appLock';
import { test } from '../support/fixtures';
import { fillField, getButton, pressButton } from '../support/locators';
import { setAppState } from '../support/phone';
import { captureScreen } from '../support/screenshots';

/** Returns `pressByKey(key, screenName?)`, which presses the button whose name contains the text of `key`. */
const bindButtonPress = (page, translate) => async (key, screenName) => {
  await page
    .getByRole('button', { name: translate(key) })
    .first()
    .click();
  if (screenName) {
    await captureScreen(page, screenName);
  }
};

test(
  'refused password',
  { tag: '@fr' },
  async ({ openApp, patient, readEmailedCode, translate }) => {
    const page = await openApp();
    const pressByKey = bindButtonPress(page, translate);
    await pressByKey('auth:actions.createAccount');
    await pressByKey('auth:signUp.submit', 'sign-up-invalid');
    await pressByKey('auth:actions.useExistingAccount');
    await pressByKey('auth:actions.forgotPassword');
    await fillField(page, translate('auth:fields.email'), patient.email);
    await pressByKey('auth:forgot.submit');
    await fillField(
      page,
      translate('auth:fields.code'),
      await readEmailedCode(patient.email),
    );
    await fillField(page, translate('auth:fields.newPassword'), 'password123');
    await pressByKey('auth:reset.submit', 'reset-common-password');
  },
);

test(
  'settings and lock',
  { tag: '@fr' },
  async ({ openApp, patient, translate }) => {
    const page = await openApp({ user: patient });
    const pressByKey = bindButtonPress(page, translate);
    await pressByKey('account:title');
    await pressByKey('account:theme.title', 'theme');
    await pressByKey('actions.close');

    await getButton(
      page,
      translate('account:signOut.action'),
    ).scrollIntoViewIfNeeded();
    await captureScreen(page, 'account-end');
    await exceedLockTimeout(page);
    await setAppState(page, 'active');
    await pressByKey('actions.cancel', 'lock');
  },
);

test('profile deletion', { tag: '@fr' }, async ({ openApp, translate }) => {
  const page = await openApp({ user: PATIENT_LOGINS.camille });
  const pressByKey = bindButtonPress(page, translate);
  await pressByKey('account:title');
  await pressByKey('profiles:list.title');
  await pressButton(page, /Léo Martin/);
  await captureScreen(page, 'dependant');
  await pressByKey('profiles:delete.action', 'profile-delete');
});

test('notifications denied', async ({ openApp, patient, translate }) => {
  const page = await openApp({
    user: patient,
    permissions: { notifications: 'blocked' },
  });
  const pressByKey = bindButtonPress(page, translate);
  await pressByKey('notifications:title');
  await pressByKey('notifications:settings.title', 'notifications-denied');
});
