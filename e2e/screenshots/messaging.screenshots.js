import { PATIENT_LOGINS, PHARMACIST_LOGINS } from '../../dev/seed/logins';
import { test } from '../support/fixtures';
import { fillField, openTab, pressButton } from '../support/locators';
import { captureScreen } from '../support/screenshots';

test('patient', { tag: '@fr' }, async ({ openApp, translate }) => {
  const page = await openApp({ user: PATIENT_LOGINS.camille });
  await openTab(page, translate('messaging:title'));
  await pressButton(page, /Terreaux/);
  await page.context().setOffline(true);
  await pressButton(page, translate('messaging:composer.addPhoto'));
  await pressButton(page, translate('messaging:composer.camera'));
  await pressButton(page, translate('scan:camera.shutter'));
  await fillField(
    page,
    translate('messaging:composer.placeholder'),
    'The doctor also gave me this one. Can I take both at the same time?',
  );
  await captureScreen(page, 'thread-composing');
  await pressButton(page, translate('messaging:composer.send'));
  await captureScreen(page, 'thread-offline');
});

test('staff', { tag: '@fr' }, async ({ openApp, translate }) => {
  const page = await openApp({ user: PHARMACIST_LOGINS.sarah });
  await openTab(page, translate('messaging:title'));
  await pressButton(page, /Camille Martin/);
  await pressButton(page, translate('messaging:savedReplies.insert'));
  await captureScreen(page, 'staff-reply-picker');
});
