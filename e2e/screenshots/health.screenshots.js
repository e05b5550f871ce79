import { PATIENT_LOGINS, PHARMACIST_LOGINS } from '../../dev/seed/logins';
import { test } from '../support/fixtures';
import { openTab, pressButton } from '../support/locators';
import { captureScreen } from '../support/screenshots';

test('health record', { tag: '@fr' }, async ({ openApp, translate }) => {
  const page = await openApp({ user: PATIENT_LOGINS.camille });
  await openTab(page, translate('health:tabTitle'));
  await pressButton(page, /Amoxicillin/);
  await captureScreen(page, 'treatment-form');
  await pressButton(page, translate('actions.back'));
  await openTab(page, translate('health:tabs.allergies'));
  await captureScreen(page, 'allergies');
  await pressButton(page, /Aspirin/);
  await captureScreen(page, 'allergy-form');
  await pressButton(page, translate('actions.back'));

  await page.context().setOffline(true);
  await page.getByRole('radio', { name: 'Odile' }).click();
  await openTab(page, translate('health:tabs.health'));
  await pressButton(page, translate('actions.add'));
  await page.getByRole('textbox', { name: 'kg' }).fill('642');
  await pressButton(page, translate('actions.save'));
  await captureScreen(page, 'entry-form-error');
  await page.getByRole('textbox', { name: 'kg' }).fill('64,2');
  await pressButton(page, translate('actions.save'));
  await page
    .getByRole('radio', { name: translate('health:kinds.blood_pressure') })
    .click();
  await captureScreen(page, 'measurements-offline');
});

test('sharing summary', { tag: '@fr' }, async ({ openApp, translate }) => {
  const page = await openApp({ user: PATIENT_LOGINS.camille });
  await openTab(page, translate('prescriptions:list.title'));
  await pressButton(page, /Asthma renewal/);
  await page.getByRole('button', { name: /^(Send|Envoyer)/ }).click();
  await page
    .getByRole('button', { name: /des Terreaux/ })
    .first()
    .click();
  await page
    .getByText(translate('sharing:summary.action'))
    .scrollIntoViewIfNeeded();
  await captureScreen(page, 'send-confirmation');
});

test('empty record', async ({ openApp, patient }) => {
  const page = await openApp({ user: patient });
  await openTab(page, 'Health');
  await captureScreen(page, 'empty');
  await pressButton(page, 'Sharing');
  await captureScreen(page, 'sharing-empty');
});

test('shared record', { tag: '@fr' }, async ({ openApp, translate }) => {
  const page = await openApp({ user: PHARMACIST_LOGINS.sarah });
  await openTab(page, /Preparing|préparation/i);
  await pressButton(page, /Odile Martin/);
  await page.getByRole('alert').waitFor();
  await page
    .getByText(translate('sharing:staff.footnote'))
    .scrollIntoViewIfNeeded();
  await captureScreen(page, 'staff-record');
});
