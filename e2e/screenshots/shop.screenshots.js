import { PATIENT_LOGINS, PHARMACIST_LOGINS } from '../../dev/seed/logins';
import { openPharmacy } from '../support/directory';
import { expect, test } from '../support/fixtures';
import {
  fillField,
  getButton,
  openTab,
  pressButton,
} from '../support/locators';
import { holdRequests } from '../support/requests';
import { captureScreen } from '../support/screenshots';

test('patient', { tag: '@fr' }, async ({ openApp, translate }) => {
  const page = await openApp({ user: PATIENT_LOGINS.camille });
  const goBack = () => pressButton(page, translate('common:actions.back'));
  await getButton(page, /173 points/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'home');
  await pressButton(page, new RegExp(translate('reservations:readyTitle')));
  await captureScreen(page, 'reservation');
  await goBack();
  await pressButton(page, /173 points/);
  await captureScreen(page, 'loyalty');
  await pressButton(page, new RegExp(translate('loyalty:voucher.ready')));
  await captureScreen(page, 'voucher');
  await goBack();
  await goBack();
  await pressButton(page, translate('products:shop.title'));
  for (const name of ['Baby bottle, 240 ml', 'Acerola vitamin C, 30 tablets']) {
    await pressButton(page, translate('products:cart.add', { name }));
  }
  await captureScreen(page, 'shop');
  await pressButton(page, translate('reservations:title'));
  await captureScreen(page, 'reservations');
  await goBack();
  await pressButton(page, /^Baby bottle/);
  await captureScreen(page, 'product');
  await pressButton(page, / · 2, /);
  await captureScreen(page, 'cart');
});

test('staff', { tag: '@fr' }, async ({ factory, openApp, translate }) => {
  const camille = await factory.signIn(PATIENT_LOGINS.camille);
  const [card] = (await camille.api.get('/loyalty')).items;
  const page = await openApp({ user: PHARMACIST_LOGINS.sarah });
  const goBack = () => pressButton(page, translate('common:actions.back'));
  const submitCode = async code => {
    await fillField(page, translate('codes:field'), code);
    await pressButton(page, translate('codes:submit'));
  };
  await captureScreen(page, 'staff-inbox');
  await openTab(page, translate('pharmacies:staff.title'));
  await pressButton(page, new RegExp(translate('products:staff.subtitle')));
  await captureScreen(page, 'staff-products');
  await pressButton(page, /^Acerola/);
  await captureScreen(page, 'staff-product');
  await pressButton(page, translate('common:actions.edit'));
  await captureScreen(page, 'staff-product-editor');
  await goBack();
  await goBack();
  await goBack();
  await openTab(page, translate('reservations:title'));
  await captureScreen(page, 'staff-queue');
  await pressButton(page, /Digital thermometer/);
  await captureScreen(page, 'staff-reservation');
  await goBack();
  await pressButton(page, translate('codes:action'));
  await submitCode('AAAA AAAA');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'staff-scan-refused');
  await submitCode(card.vouchers[0].code);
  await expect(
    getButton(page, translate('loyalty:voucher.markUsed')),
  ).toBeVisible();
  await captureScreen(page, 'staff-voucher');
  await goBack();
  await pressButton(page, translate('codes:action'));
  await submitCode(card.memberCode);
  await fillField(page, translate('loyalty:purchase.amount'), '23,80');
  await captureScreen(page, 'staff-purchase');
});

test('states', async ({ openApp, patient, pharmacist, pharmacy }) => {
  const page = await openApp({ user: patient });
  await openPharmacy(page, pharmacy);
  await captureScreen(page, 'pharmacy');
  await pressButton(page, /Loyalty card/);
  await captureScreen(page, 'loyalty-join');
  await pressButton(page, 'Get my card');
  await expect(page.getByText('No purchases yet.')).toBeVisible();
  await captureScreen(page, 'loyalty-empty');
  await pressButton(page, 'Back');
  const releaseRequests = await holdRequests(
    page,
    `/pharmacies/${pharmacy.id}/products`,
  );
  await pressButton(page, 'Shop');
  await captureScreen(page, 'shop-loading');
  await releaseRequests();
  await expect(page.getByText('No products yet')).toBeVisible();
  await captureScreen(page, 'shop-empty');
  await pressButton(page, 'Reservations');
  await captureScreen(page, 'reservations-empty');

  const staffPage = await openApp({
    user: pharmacist,
    permissions: { camera: 'blocked' },
  });
  await pressButton(staffPage, 'Scan code');
  await captureScreen(staffPage, 'staff-scan-denied');
});
