import { PATIENT_LOGINS, PHARMACIST_LOGINS } from '../../dev/seed/logins';
import { test } from '../support/fixtures';
import { fillField, openTab, pressButton } from '../support/locators';
import { failRequests, holdRequests } from '../support/requests';
import { captureScreen } from '../support/screenshots';

test('patient', { tag: '@fr' }, async ({ openApp, translate }) => {
  const page = await openApp({ user: PATIENT_LOGINS.camille });
  await openTab(page, translate('messaging:title'));
  await captureScreen(page, 'list');
  await pressButton(page, /Terreaux/);
  await captureScreen(page, 'thread');
  await page.context().setOffline(true);
  await pressButton(page, translate('messaging:composer.addPhoto'));
  await pressButton(page, translate('messaging:composer.camera'));
  await captureScreen(page, 'camera');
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

test('thread states', async ({ openApp }) => {
  const page = await openApp({ user: PATIENT_LOGINS.camille });
  await openTab(page, 'Messages');
  await holdRequests(page, /messages$/);
  await pressButton(page, /Terreaux/);
  await captureScreen(page, 'thread-loading');
  await pressButton(page, 'Back');
  await failRequests(page, /messages$/);
  await pressButton(page, /Tisser/);
  await captureScreen(page, 'thread-error');
});

test('no messages', async ({ openApp, patient, pharmacy }) => {
  await patient.api.put('/account/favourite-pharmacy', {
    pharmacyId: pharmacy.id,
  });
  const page = await openApp({ user: patient });
  await openTab(page, 'Messages');
  await captureScreen(page, 'list-empty');
  await pressButton(page, 'Message my pharmacy');
  await captureScreen(page, 'thread-empty');
});

test('staff', { tag: '@fr' }, async ({ openApp, translate }) => {
  const page = await openApp({ user: PHARMACIST_LOGINS.sarah });
  await openTab(page, translate('messaging:title'));
  await captureScreen(page, 'staff-list');
  await page.getByRole('searchbox').fill('zzz');
  await page
    .getByText(translate('staffPrescriptions:inbox.noMatch.title'))
    .waitFor();
  await captureScreen(page, 'staff-list-no-match');
  await page.getByRole('searchbox').fill('camille');
  await pressButton(page, /Camille Martin/);
  await captureScreen(page, 'staff-thread');
  await pressButton(page, translate('messaging:savedReplies.insert'));
  await captureScreen(page, 'staff-reply-picker');
  await pressButton(page, translate('messaging:savedReplies.manage'));
  await captureScreen(page, 'saved-replies');
  await pressButton(page, /One item/);
  await captureScreen(page, 'saved-reply-form');
});
