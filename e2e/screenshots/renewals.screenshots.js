import { PATIENT_LOGINS, PHARMACIST_LOGINS } from '../../dev/seed/logins';
import { test } from '../support/fixtures';
import { getButton, openTab, pressButton } from '../support/locators';
import { openPrintedPage } from '../support/printer';
import { captureScreen } from '../support/screenshots';

test('estimate and renewal', { tag: '@fr' }, async ({ openApp, translate }) => {
  const page = await openApp({ user: PATIENT_LOGINS.camille });
  const buildPattern = key => new RegExp(translate(key));
  await pressButton(page, buildPattern('prescriptions:status.in_preparation'));
  await captureScreen(page, 'usual-time');
  await pressButton(page, translate('actions.back'));
  const sendAgainButton = getButton(
    page,
    translate('prescriptions:repeat.action'),
  );
  await sendAgainButton.scrollIntoViewIfNeeded();
  await captureScreen(page, 'home-due');
  await sendAgainButton.click();
  await captureScreen(page, 'send-again');
  await pressButton(page, translate('actions.cancel'));
  await pressButton(page, /Blood pressure/);
  const renewalButton = getButton(
    page,
    buildPattern('prescriptions:renewal.title'),
  );
  await renewalButton.scrollIntoViewIfNeeded();
  await captureScreen(page, 'collected');
  await renewalButton.click();
  await captureScreen(page, 'renewal-form');
});

test('doses', { tag: '@fr' }, async ({ openApp, translate }) => {
  const page = await openApp({ user: PATIENT_LOGINS.camille });
  await openTab(page, translate('health:tabTitle'));
  await pressButton(page, /Budesonide/);
  await page.getByRole('checkbox').last().scrollIntoViewIfNeeded();
  await captureScreen(page, 'reminder-form');
});

test('health summary', async ({ openApp }) => {
  const page = await openApp({ user: PATIENT_LOGINS.camille });
  await openTab(page, 'Health');
  await pressButton(page, 'PDF summary');
  await captureScreen(await openPrintedPage(page), 'health-summary');
});

test('staff updates', { tag: '@fr' }, async ({ openApp, translate }) => {
  const page = await openApp({ user: PHARMACIST_LOGINS.sarah });
  await pressButton(
    page,
    new RegExp(translate('staffPrescriptions:repeat').replace(/\s/g, '\\s')),
  );
  await getButton(
    page,
    translate('prescriptions:timeline.question'),
  ).scrollIntoViewIfNeeded();
  await captureScreen(page, 'staff-progress');
});
