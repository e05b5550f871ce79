import { createService } from '../../dev/factories/appointments';
import { PATIENT_LOGINS, PHARMACIST_LOGINS } from '../../dev/seed/logins';
import { expect, test } from '../support/fixtures';
import {
  fillField,
  getButton,
  openTab,
  pressButton,
} from '../support/locators';
import { failRequests, holdRequests } from '../support/requests';
import { captureScreen } from '../support/screenshots';

const TIME_PATTERN = /^\d\d:\d\d$/;

test('patient', { tag: '@fr' }, async ({ openApp, translate }) => {
  const page = await openApp({ user: PATIENT_LOGINS.camille });
  const tile = getButton(page, new RegExp(translate('appointments:next')));
  await tile.scrollIntoViewIfNeeded();
  await captureScreen(page, 'home');
  await tile.click();
  await pressButton(page, translate('appointments:list.title'));
  await pressButton(page, translate('appointments:booking.title'));
  await captureScreen(page, 'service-choice');
  await pressButton(page, /Flu vaccination 15/);
  await page.getByRole('radio').nth(1).click();
  await page.getByRole('radio', { name: TIME_PATTERN }).nth(2).click();
  await captureScreen(page, 'booking');
  await pressButton(page, translate('appointments:slots.showMonth'));
  await captureScreen(page, 'booking-month');
});

test('staff', { tag: '@fr' }, async ({ openApp, translate }) => {
  const page = await openApp({ user: PHARMACIST_LOGINS.sarah });
  await openTab(page, translate('agenda:title'));
  await pressButton(page, translate('appointments:services.title'));
  await pressButton(page, /17:00–19:00/);
  await fillField(page, translate('agenda:from'), '15:00');
  await fillField(page, translate('agenda:until'), '20:00');
  await expect(page.getByRole('alert')).toHaveCount(2);
  await page.getByText('19:30').last().scrollIntoViewIfNeeded();
  await captureScreen(page, 'template-preview');
});

test('booking states', async ({ factory, openApp, patient }) => {
  const pharmacy = await factory.createPharmacy({
    name: 'Pharmacie du Lavoir',
    lat: 46.4,
  });
  const pharmacist = await factory.createPharmacist({ pharmacy });
  await createService(pharmacist, { templates: [] });
  await createService(pharmacist, { name: 'Covid booster' });
  const page = await openApp({ user: patient });
  await openTab(page, 'Pharmacies');
  await page.getByRole('searchbox').fill(pharmacy.name);
  await pressButton(page, new RegExp(pharmacy.name));
  const releaseRequests = await holdRequests(page, /availability$/);
  await pressButton(page, /Flu vaccination/);
  await captureScreen(page, 'booking-loading');
  releaseRequests();
  await captureScreen(page, 'booking-empty');
  await failRequests(page, /slots$/);
  await pressButton(page, 'Change');
  await pressButton(page, /Covid booster/);
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'booking-error');
});
