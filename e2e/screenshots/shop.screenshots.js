import { PATIENT_LOGINS, PHARMACIST_LOGINS } from '../../dev/seed/logins';
import { openPharmacy } from '../support/directory';
import { expect, test } from '../support/fixtures';
import { fillField, openTab, pressButton } from '../support/locators';
import { captureScreen } from '../support/screenshots';
import { createLongContentAccounts } from './longContent';

test('patient', { tag: '@fr' }, async ({ openApp, translate }) => {
  const page = await openApp({ user: PATIENT_LOGINS.camille });
  await pressButton(page, /173 points/);
  await pressButton(
    page,
    translate('loyalty:redeem.label', { title: 'Free lip balm' }),
  );
  await captureScreen(page, 'redeem');
  await pressButton(page, translate('actions.close'));
  await pressButton(page, translate('actions.back'));
  await pressButton(page, translate('products:shop.title'));
  for (const name of ['Baby bottle, 240 ml', 'Acerola vitamin C, 30 tablets']) {
    await pressButton(page, translate('products:cart.add', { name }));
  }
  await captureScreen(page, 'shop');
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
  await openTab(page, translate('pharmacies:staff.title'));
  await pressButton(page, new RegExp(translate('products:staff.subtitle')));
  await pressButton(page, /^Acerola/);
  await pressButton(page, translate('products:stock.adjust'));
  await fillField(page, translate('products:stock.unitCount'), '12');
  await captureScreen(page, 'staff-stock');
  await pressButton(page, translate('actions.close'));
  await goBack();
  await goBack();
  await openTab(page, translate('reservations:title'));
  await pressButton(page, /Digital thermometer/);
  await pressButton(page, translate('actions.cancel'));
  await captureScreen(page, 'staff-cancel');
  await pressButton(page, translate('actions.close'));
  await goBack();
  await pressButton(page, translate('codes:action'));
  await submitCode('AAAA AAAA');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'staff-scan-refused');
  await submitCode(card.memberCode);
  await fillField(page, translate('loyalty:purchase.amount'), '23,80');
  await captureScreen(page, 'staff-purchase');
});

test('new loyalty card', async ({ factory, openApp, patient }) => {
  const pharmacy = await factory.createPharmacy({
    name: 'Pharmacie du Moulin Neuf',
    lat: 46.5,
  });
  const page = await openApp({ user: patient });
  await openPharmacy(page, pharmacy);
  await pressButton(page, /Loyalty card/);
  await captureScreen(page, 'loyalty-join');
  await pressButton(page, 'Get my card');
  await expect(page.getByText('No purchases yet.')).toBeVisible();
  await captureScreen(page, 'loyalty-empty');
});

test('scanner denied', async ({ openApp }) => {
  const page = await openApp({
    user: PHARMACIST_LOGINS.sarah,
    permissions: { camera: 'blocked' },
  });
  await pressButton(page, 'Scan code');
  await captureScreen(page, 'staff-scan-denied');
});

test('long cart', async ({ database, factory, openApp }) => {
  const { patient } = await createLongContentAccounts({ database, factory });
  const page = await openApp({ user: patient });
  await pressButton(page, 'Shop');
  await page.getByRole('button', { name: /^Add / }).first().click();
  await pressButton(page, /^Review reservation/);
  await captureScreen(page, 'cart-long');
});
