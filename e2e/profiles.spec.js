import { expect, test } from './support/fixtures';
import {
  fillField,
  getButton,
  getHeading,
  pickDate,
  pressButton,
} from './support/locators';
import { getNotification } from './support/phone';

const openProfiles = async page => {
  await pressButton(page, 'Account');
  await pressButton(page, 'Profiles');
};

test('a birth date picked at 00:30 in Paris is the same in Martinique', async ({
  openApp,
  patient,
}) => {
  const parisPage = await openApp({
    user: patient,
    timezoneId: 'Europe/Paris',
  });
  await parisPage.clock.setSystemTime('2027-01-09T00:30:00+01:00');
  await openProfiles(parisPage);
  await pressButton(parisPage, 'Add a family member');
  await fillField(parisPage, 'First name', 'Zoé');
  await fillField(parisPage, 'Last name', 'Martin');
  await pickDate(parisPage, 'Birth date', '2019-03-01');
  await parisPage.getByRole('radio', { name: 'Child' }).click();
  await pressButton(parisPage, 'Save');

  const martiniquePage = await openApp({
    user: patient,
    timezoneId: 'America/Martinique',
  });
  await openProfiles(martiniquePage);

  await expect(getButton(martiniquePage, /Zoé Martin/)).toContainText(
    '1 Mar 2019',
  );
});

test('deleting a profile withdraws its prescription', async ({
  factory,
  openApp,
  patient,
  pharmacist,
}) => {
  const profile = await factory.createProfile(patient);
  await factory.createPrescription({
    patient,
    profile,
    pharmacist,
    status: 'sent',
  });
  const staffPage = await openApp({ user: pharmacist });
  await getButton(staffPage, /Léo Martin/).waitFor();
  const page = await openApp({ user: patient });
  await openProfiles(page);
  await pressButton(page, /Léo Martin/);

  await pressButton(page, 'Delete profile');
  await pressButton(page, 'Delete everything');

  await expect(getNotification(staffPage)).toContainText(
    'A patient withdrew a prescription.',
  );
  await expect(staffPage.getByText('Léo')).toBeHidden();
  await expect(getHeading(page, 'Looking after someone?')).toBeVisible();
});
