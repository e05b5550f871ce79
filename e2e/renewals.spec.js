import { encodeUuid } from '../dev/services/database';
import { scanCode } from './support/counter';
import { expect, test } from './support/fixtures';
import {
  getButton,
  getHeading,
  openTab,
  pickDate,
  pressButton,
} from './support/locators';
import { relaunchApp } from './support/phone';

test('the usual time gives way to what staff announce', async ({
  factory,
  openApp,
  patient,
  pharmacist,
}) => {
  for (const status of [...Array(10).fill('collected'), 'sent']) {
    await factory.createPrescription({ patient, pharmacist, status });
  }
  const page = await openApp({ user: patient });
  await pressButton(page, /Your prescription/);
  await expect(page.getByText('Usually ready in about 5 min')).toBeVisible();
  const staffPage = await openApp({ user: pharmacist });
  await pressButton(staffPage, /Camille Martin/);

  await pressButton(staffPage, 'Item on order');
  await expect(page.getByText('Item on order')).toBeVisible();

  await pressButton(staffPage, 'Ready in 3 h');
  await expect(page.getByText('Time given by your pharmacist.')).toBeVisible();
});

test('staff scan the pickup code of an offline phone', async ({
  factory,
  openApp,
  patient,
  pharmacist,
}) => {
  const { id, pickupCode } = await factory.createPrescription({
    patient,
    pharmacist,
    status: 'ready',
  });
  const page = await openApp({ user: patient });
  await pressButton(page, /Your prescription/);
  await expect(getHeading(page, 'What to bring')).toBeVisible();

  await page.context().setOffline(true);
  await relaunchApp(page);
  await pressButton(page, /Your prescription/);
  await expect(
    page.getByRole('img', { name: [...pickupCode].join(' ') }),
  ).toBeVisible();

  const staffPage = await openApp({ user: pharmacist });
  await scanCode(staffPage, 'prescription', pickupCode);
  await pressButton(staffPage, 'Mark as collected');
  await expect
    .poll(() => patient.api.get(`/prescriptions/${id}`))
    .toMatchObject({ status: 'collected' });
});

test('a due renewal is sent again from Home, as a repeat', async ({
  database,
  factory,
  openApp,
  patient,
  pharmacist,
}) => {
  const { id } = await factory.createPrescription({
    patient,
    pharmacist,
    status: 'collected',
  });
  await database.query(
    'UPDATE prescriptions SET sent_at = sent_at - INTERVAL 4 WEEK WHERE id = ?',
    [encodeUuid(id)],
  );
  const page = await openApp({ user: patient });
  await openTab(page, 'Prescriptions');
  await pressButton(page, /Camille Martin/);
  await pressButton(page, /Validity and renewal/);
  await page.getByRole('switch', { name: 'Has an end date' }).click();
  await pickDate(page, 'Valid until', '2099-06-30');
  await page.getByRole('switch', { name: 'Remind me to renew' }).click();
  await pressButton(page, 'Save');
  await expect(getButton(page, /Every 4 weeks/)).toBeVisible();
  await pressButton(page, 'Back');
  await expect(getButton(page, /Valid for \d+ more days/)).toBeVisible();
  await openTab(page, 'Home');

  await pressButton(page, 'Send again');
  await pressButton(page, 'Confirm and send');

  await expect(getHeading(page, 'Sent')).toBeVisible();
  const staffPage = await openApp({ user: pharmacist });
  await expect(getButton(staffPage, /Camille Martin.*Repeat/)).toBeVisible();
});
