import { createLoyaltyCard, createReward } from '../dev/factories/shop';
import { readCode, scanCode, typeCode } from './support/counter';
import { openPharmacy } from './support/directory';
import { expect, test } from './support/fixtures';
import {
  fillField,
  getButton,
  getHeading,
  pressButton,
} from './support/locators';

test(
  'a pharmacy without the program has no loyalty entry',
  { tag: '@check-9' },
  async ({ factory, openApp, patient }) => {
    const pharmacy = await factory.createPharmacy({ loyaltyEnabled: false });
    const page = await openApp({ user: patient });

    await openPharmacy(page, pharmacy);

    await expect(getButton(page, 'Shop')).toBeVisible();
    await expect(getButton(page, /Loyalty card/)).toHaveCount(0);
  },
);

test(
  'a participating pharmacy has the entry, and one tap joins',
  { tag: '@check-9' },
  async ({ openApp, patient, pharmacy }) => {
    const page = await openApp({ user: patient });
    await openPharmacy(page, pharmacy);

    await pressButton(page, /Loyalty card/);
    await pressButton(page, 'Get my card');

    await expect(page.getByLabel('0 points')).toBeVisible();
  },
);

test(
  'a purchase of €23.80 adds 23 points live',
  { tag: '@check-10' },
  async ({ openApp, patient, pharmacist, pharmacy }) => {
    const card = await createLoyaltyCard({
      patient,
      pharmacist,
      amountsCents: [15_000],
    });
    await patient.api.put('/account/favourite-pharmacy', {
      pharmacyId: pharmacy.id,
    });
    const page = await openApp({ user: patient });
    await expect(getButton(page, /Loyalty 150 points/)).toBeVisible();
    const staffPage = await openApp({ user: pharmacist });

    await scanCode(staffPage, 'member', card.memberCode);
    await fillField(staffPage, 'Spent on eligible products', '23,80');
    await pressButton(staffPage, 'Add 23 points');

    await expect(getButton(page, /Loyalty 173 points/)).toBeVisible();
  },
);

test('a redeemed reward gives a voucher that staff mark as used', async ({
  openApp,
  patient,
  pharmacist,
  pharmacy,
}) => {
  await createReward(pharmacist, 'Free lip balm', 100);
  await createLoyaltyCard({ patient, pharmacist, amountsCents: [10_000] });
  const page = await openApp({ user: patient });
  const staffPage = await openApp({ user: pharmacist });
  await openPharmacy(page, pharmacy);
  await pressButton(page, /Loyalty card/);

  await pressButton(page, 'Redeem Free lip balm');
  await pressButton(page, 'Use 100 points');
  await expect(getHeading(page, 'Voucher')).toBeVisible();
  await typeCode(staffPage, await readCode(page));
  await pressButton(staffPage, 'Mark as used');

  await expect(getHeading(page, 'Voucher used')).toBeVisible();
});
