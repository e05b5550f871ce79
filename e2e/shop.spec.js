import { createProduct, createReservation } from '../dev/factories/shop';
import { encodeUuid } from '../dev/services/database';
import { readCode, scanCode, typeCode } from './support/counter';
import { openPharmacy } from './support/directory';
import { expect, test } from './support/fixtures';
import {
  fillField,
  getButton,
  getHeading,
  openTab,
  pressButton,
} from './support/locators';
import { pickFromGallery, relaunchApp } from './support/phone';
import { waitForOfflineRecords } from './support/storage';

const createReadyReservation = async (patient, pharmacist) =>
  createReservation({
    patient,
    pharmacist,
    lines: [[await createProduct(pharmacist), 2]],
    status: 'ready',
  });

test('a cart survives a relaunch, and is reserved, prepared and collected', async ({
  openApp,
  patient,
  pharmacist,
  pharmacy,
}) => {
  await createProduct(pharmacist);
  const page = await openApp({ user: patient });
  const staffPage = await openApp({ user: pharmacist });
  await openTab(staffPage, 'Reservations');
  await openPharmacy(page, pharmacy);
  await pressButton(page, 'Shop');
  await pressButton(page, 'Add Hand cream');
  await pressButton(page, 'One more Hand cream');

  await relaunchApp(page);
  await openPharmacy(page, pharmacy);
  await pressButton(page, 'Shop');
  await pressButton(page, 'Review reservation · 2, €13.80');
  await pressButton(page, 'Confirm reservation');
  await pressButton(staffPage, /Camille Martin/);
  await pressButton(staffPage, 'Start preparing');
  await pressButton(staffPage, 'Mark as ready');
  await expect(getHeading(page, 'Show this at the counter')).toBeVisible();
  await pressButton(staffPage, 'Back');
  await typeCode(staffPage, (await readCode(page)).toLowerCase());
  await pressButton(staffPage, 'Mark as collected');

  await expect(getHeading(page, 'Thank you for your visit')).toBeVisible();
});

test(
  'a reservation expires 5 days after it is ready',
  { tag: '@check-11' },
  async ({ database, openApp, patient, pharmacist }) => {
    const { id, pickupCode } = await createReadyReservation(
      patient,
      pharmacist,
    );

    await database.query(
      'UPDATE reservations SET ready_at = ready_at - INTERVAL 5 DAY WHERE id = ?',
      [encodeUuid(id)],
    );

    const page = await openApp({ user: patient });
    await pressButton(page, 'Account');
    await pressButton(page, 'Reservations');
    await expect(getButton(page, /Expired/)).toBeVisible();
    const staffPage = await openApp({ user: pharmacist });
    await scanCode(staffPage, 'pickup', pickupCode);
    await expect(
      staffPage.getByText('This reservation has expired.'),
    ).toBeVisible();
  },
);

test('the pickup code opens offline from Home', async ({
  openApp,
  patient,
  pharmacist,
}) => {
  const { pickupCode } = await createReadyReservation(patient, pharmacist);
  const page = await openApp({ user: patient });
  await waitForOfflineRecords(page, ['home', 'openReservations']);

  await page.context().setOffline(true);
  await relaunchApp(page);
  await pressButton(page, /Your reservation is ready/);

  expect((await readCode(page)).replace(' ', '')).toBe(pickupCode);
});

test('staff add a product, give it a photo and adjust its stock', async ({
  openApp,
  pharmacist,
}) => {
  const page = await openApp({ user: pharmacist });
  await openTab(page, 'Pharmacy');
  await pressButton(page, /^Products/);

  await pressButton(page, 'Add a product');
  await fillField(page, 'Name', 'Lip balm');
  await fillField(page, 'Price', '3,50');
  await fillField(page, 'Units in stock', '12');
  await page.getByRole('radio', { name: 'Skin care' }).click();
  await pressButton(page, 'Save');
  await pickFromGallery(getButton(page, 'Add a photo'), [
    'dev/specimens/prescription-1.jpg',
  ]);
  await expect(getButton(page, 'Replace the photo')).toBeVisible();
  await pressButton(page, 'Adjust stock');
  await fillField(page, 'Number of units', '8');
  await pressButton(page, 'Save');
  await pressButton(page, 'Back');

  await expect(getButton(page, 'Lip balm €3.50 · 20 available')).toBeVisible();
});
