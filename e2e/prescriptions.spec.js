import { expect, test } from './support/fixtures';
import {
  fillField,
  getButton,
  getHeading,
  openTab,
  pressButton,
} from './support/locators';
import { getNotification, relaunchApp } from './support/phone';
import { choosePharmacy } from './support/scanFlow';
import { waitForPageFiles } from './support/storage';

test(
  'the timeline follows the pharmacist live, with a generic notification',
  { tag: '@check-3' },
  async ({ factory, openApp, patient, pharmacist, pharmacy }) => {
    await factory.createPrescription({ patient, title: 'Asthma' });
    const staffPage = await openApp({ user: pharmacist });
    const page = await openApp({ user: patient });
    await openTab(page, 'Prescriptions');
    await pressButton(page, /Asthma/);
    await expect(getHeading(page, 'Stored')).toBeVisible();
    await choosePharmacy(page, pharmacy);
    await pressButton(page, 'Confirm and send');

    await pressButton(staffPage, /Camille Martin/);
    await pressButton(staffPage, 'Mark as received');
    await pressButton(staffPage, 'Start preparing');

    await expect(getHeading(page, 'In preparation')).toBeVisible({
      timeout: 5_000,
    });
    await expect(getNotification(page)).toHaveText(
      'ArnicaYour prescription status changed.',
    );
  },
);

test(
  'a received prescription cannot be cancelled',
  { tag: '@check-4' },
  async ({ factory, openApp, patient, pharmacist }) => {
    await factory.createPrescription({
      patient,
      pharmacist,
      status: 'received',
    });
    const page = await openApp({ user: patient });

    await pressButton(page, /Your prescription/);

    await expect(getHeading(page, 'Received')).toBeVisible();
    await expect(getButton(page, 'Cancel')).toHaveCount(0);
  },
);

test('a cancellation removes the pages from the open staff screen', async ({
  factory,
  openApp,
  patient,
  pharmacist,
}) => {
  await factory.createPrescription({ patient, pharmacist, status: 'sent' });
  const staffPage = await openApp({ user: pharmacist });
  await pressButton(staffPage, /Camille Martin/);
  await expect(getButton(staffPage, 'View page 1')).toBeVisible();
  const page = await openApp({ user: patient });

  await pressButton(page, /Your prescription/);
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Yes, cancel it');

  await expect(staffPage.getByText('The patient cancelled')).toBeVisible();
  await expect(getButton(staffPage, 'View page 1')).toHaveCount(0);
});

test('a rejection made while the patient is offline shows everywhere after reconnection', async ({
  factory,
  openApp,
  patient,
  pharmacist,
}) => {
  await factory.createPrescription({ patient, pharmacist, status: 'received' });
  const page = await openApp({ user: patient });
  await openTab(page, 'Prescriptions');
  await pressButton(page, /Camille Martin/);
  await expect(getHeading(page, 'Received')).toBeVisible();
  await page.context().setOffline(true);
  const staffPage = await openApp({ user: pharmacist });
  await openTab(staffPage, 'Received');
  await pressButton(staffPage, /Camille Martin/);
  await pressButton(staffPage, 'Reject');
  await fillField(staffPage, 'Reason', 'Page 2 is missing.');
  await pressButton(staffPage, 'Reject prescription');
  await expect(staffPage.getByText('Reason given')).toBeVisible();
  await expect(getHeading(page, 'Received')).toBeVisible();

  await page.context().setOffline(false);

  await expect(page.getByText('Page 2 is missing.')).toBeVisible();
  await pressButton(page, 'Back');
  await expect(getButton(page, /Camille Martin.*Rejected/)).toBeVisible();
  await openTab(page, 'Home');
  await expect(getButton(page, /Your prescription.*Rejected/)).toBeVisible();
});

test('a stored prescription opens with its page after an offline cold start', async ({
  factory,
  openApp,
  patient,
}) => {
  const page = await openApp({ user: patient });
  await waitForPageFiles(
    page,
    await factory.createPrescription({ patient, title: 'Asthma' }),
  );
  await page.context().setOffline(true);

  await relaunchApp(page);
  await openTab(page, 'Prescriptions');
  await pressButton(page, /Asthma/);
  await pressButton(page, 'View page 1');

  await expect(
    page.getByRole('img', { name: 'Prescription page 1' }),
  ).toBeVisible();
});

test('the inbox finds a patient by name without accents', async ({
  factory,
  openApp,
  patient,
  pharmacist,
}) => {
  const profile = await factory.createProfile(patient, { firstName: 'Léo' });
  await factory.createPrescription({ patient, pharmacist, status: 'sent' });
  await factory.createPrescription({
    patient,
    profile,
    pharmacist,
    status: 'sent',
  });
  const page = await openApp({ user: pharmacist });

  await page.getByRole('searchbox').fill('leo');

  await expect(getButton(page, /Martin/)).toHaveText([/Léo Martin/]);
});
