import { PATIENT_LOGINS, PHARMACIST_LOGINS } from '../../dev/seed/logins';
import { test } from '../support/fixtures';
import { openTab, pressButton } from '../support/locators';
import { captureScreen } from '../support/screenshots';

test('closed and stored prescriptions', async ({ openApp }) => {
  const page = await openApp({ user: PATIENT_LOGINS.camille });
  await openTab(page, 'Prescriptions');
  await pressButton(page, /Rejected/);
  await captureScreen(page, 'detail-rejected');
  await pressButton(page, 'Back');
  await pressButton(page, /Asthma renewal/);
  await captureScreen(page, 'detail-stored');
  await pressButton(page, 'Delete prescription');
  await captureScreen(page, 'detail-delete');
});

test('filters without a match', async ({ openApp }) => {
  const page = await openApp({ user: PATIENT_LOGINS.camille });
  await openTab(page, 'Prescriptions');
  await openTab(page, 'Stored');
  await page.getByRole('radio', { name: 'Léo' }).click();
  await page.getByText('No prescription found').waitFor();
  await captureScreen(page, 'list-no-match');
});

test('scan', { tag: '@fr' }, async ({ openApp, translate }) => {
  const page = await openApp({ user: PATIENT_LOGINS.camille });
  await pressButton(page, translate('home:scan.title'));
  await pressButton(page, translate('scan:camera.shutter'));
  await pressButton(page, translate('scan:review.addPage'));
  await pressButton(page, translate('scan:camera.shutter'));
  await page.getByRole('radio', { name: 'Léo' }).click();
  await captureScreen(page, 'scan-review');
  await pressButton(page, translate('scan:review.editPage', { number: 1 }));
  await captureScreen(page, 'scan-page-actions');
  await pressButton(page, translate('actions.close'));
  await pressButton(page, translate('prescriptions:sendToPharmacy'));
  await page.getByRole('searchbox').fill('terreaux');
  await pressButton(page, /Pharmacie des Terreaux/);
  await page.context().setOffline(true);
  await pressButton(page, translate('prescriptions:confirm.action'));
  await captureScreen(page, 'draft-waiting');
  await pressButton(page, translate('actions.back'));
  await openTab(page, translate('prescriptions:list.title'));
  await captureScreen(page, 'list-offline');
});

test('new dependant', async ({ openApp }) => {
  const page = await openApp({ user: PATIENT_LOGINS.camille });
  await pressButton(page, 'Scan a prescription');
  await pressButton(page, 'Take photo');
  await pressButton(page, 'Add');
  await captureScreen(page, 'scan-new-dependant');
});

test('camera denied', async ({ openApp }) => {
  const page = await openApp({
    user: PATIENT_LOGINS.camille,
    permissions: { camera: 'blocked' },
  });
  await pressButton(page, 'Scan a prescription');
  await captureScreen(page, 'scan-camera-denied');
});

test('staff screens', { tag: '@fr' }, async ({ openApp, translate }) => {
  const page = await openApp({ user: PHARMACIST_LOGINS.sarah });
  await page.getByRole('searchbox').fill('martin');
  const card = page.getByRole('button', { name: /Odile Martin/ });
  await card.waitFor();
  await captureScreen(page, 'staff-search');
  await card.click();
  await pressButton(page, translate('staffPrescriptions:reject.action'));
  await captureScreen(page, 'staff-reject');
});
