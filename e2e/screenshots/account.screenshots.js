import { PATIENT_LOGINS } from '../../dev/seed/logins';
import { exceedLockTimeout } from '../support/appLock';
import { test } from '../support/fixtures';
import { fillField, getButton, pressButton } from '../support/locators';
import { setAppState } from '../support/phone';
import { failRequests, holdRequests } from '../support/requests';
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
  'signed-out screens',
  { tag: '@fr' },
  async ({ openApp, patient, readEmailedCode, translate }) => {
    const page = await openApp();
    const pressByKey = bindButtonPress(page, translate);
    await getButton(page, translate('auth:actions.signIn')).waitFor();
    await captureScreen(page, 'welcome');
    await pressByKey('auth:actions.createAccount', 'sign-up');
    await pressByKey('auth:consents.privacy.link', 'privacy');
    await pressByKey('actions.back');
    await pressByKey('auth:actions.useExistingAccount', 'sign-in');
    await pressByKey('auth:actions.forgotPassword', 'forgot');
    await fillField(page, translate('auth:fields.email'), patient.email);
    await pressByKey('auth:forgot.submit', 'code');
    await fillField(
      page,
      translate('auth:fields.code'),
      await readEmailedCode(patient.email),
    );
    await fillField(page, translate('auth:fields.newPassword'), 'password123');
    await pressByKey('auth:reset.submit', 'reset-common-password');
    await fillField(
      page,
      translate('auth:fields.newPassword'),
      patient.password,
    );
    await pressByKey('auth:reset.submit');
    await page.getByText(translate('auth:reset.completeTitle')).waitFor();
    await captureScreen(page, 'reset-complete');
  },
);

test(
  'settings and lock',
  { tag: '@fr' },
  async ({ openApp, patient, translate }) => {
    const page = await openApp({ user: patient });
    const pressByKey = bindButtonPress(page, translate);
    await pressByKey('account:title', 'account');
    await pressByKey('account:theme.title', 'theme');
    await pressByKey('actions.close');
    await pressByKey('account:password.title', 'change-password');
    await pressByKey('actions.back');
    await pressByKey('account:devices.title', 'devices');
    await pressByKey('actions.back');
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

test(
  'notifications and profiles',
  { tag: '@fr' },
  async ({ openApp, translate }) => {
    const page = await openApp({ user: PATIENT_LOGINS.camille });
    const pressByKey = bindButtonPress(page, translate);
    await pressByKey('notifications:title', 'notifications');
    await pressByKey('notifications:settings.title', 'notification-settings');
    await page.reload();
    await pressByKey('account:title');
    await pressByKey('profiles:list.title', 'profiles');
    await pressButton(page, /Léo Martin/);
    await captureScreen(page, 'profile');
    await pressByKey('profiles:delete.action', 'profile-delete');
  },
);

test('empty, loading and error states', async ({
  openApp,
  patient,
  translate,
}) => {
  const page = await openApp({
    user: patient,
    permissions: { notifications: 'blocked' },
  });
  const pressByKey = bindButtonPress(page, translate);
  const releaseRequests = await holdRequests(page, '/notifications');
  await pressByKey('notifications:title', 'notifications-loading');
  releaseRequests();
  await captureScreen(page, 'notifications-empty');
  await failRequests(page, '/notifications/settings');
  await pressByKey(
    'notifications:settings.title',
    'notification-settings-error',
  );
  await page.reload();
  await pressByKey('account:title');
  await pressByKey('profiles:list.title', 'profiles-empty');
});
