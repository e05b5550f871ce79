import {
  buildDailyReminder,
  createHealthRecord,
} from '../dev/factories/healthRecords';
import { expect, test } from './support/fixtures';
import {
  fillField,
  getButton,
  getHeading,
  openTab,
  pressButton,
} from './support/locators';
import { getNotification } from './support/phone';

const START_DATE = '2025-01-01';
const TREATMENT = {
  name: 'Amlodipine',
  dosage: '1 tablet',
  startDate: START_DATE,
};

test('a reminder set offline fires and opens Today', async ({
  openApp,
  patient,
}) => {
  await createHealthRecord(patient, 'treatments', TREATMENT);
  const page = await openApp({ user: patient });
  await openTab(page, 'Health');
  await pressButton(page, /Amlodipine/);
  await page.context().setOffline(true);
  await page.getByRole('switch', { name: 'Dose reminders' }).click();
  await fillField(page, 'Time 1', '1750');
  await pressButton(page, 'Save');
  await expect(getButton(page, /Reminder at 17:50/)).toBeVisible();

  await page.clock.setFixedTime(Date.now() + 25 * 3_600_000);

  await expect(getNotification(page)).toHaveText('ArnicaIt’s time for a dose.');
  await getNotification(page).click();
  await expect(getHeading(page, 'Today')).toBeVisible();
});

test("a dose taken offline reaches another carer's phone", async ({
  openApp,
  patient,
}) => {
  await createHealthRecord(patient, 'treatments', {
    ...TREATMENT,
    reminder: buildDailyReminder(['08:00'], START_DATE),
  });
  const page = await openApp({ user: patient });
  const otherPage = await openApp({ user: patient });
  await openTab(otherPage, 'Health');
  await pressButton(otherPage, 'Today’s doses');
  await expect(getButton(page, /^Take, Amlodipine/)).toBeVisible();

  await page.context().setOffline(true);
  await pressButton(page, /^Take, Amlodipine/);
  await page.context().setOffline(false);

  await expect(otherPage.getByText('1 of 1 taken')).toBeVisible();
});
