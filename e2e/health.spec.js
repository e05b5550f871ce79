import fs from 'node:fs/promises';
import path from 'node:path';
import { createHealthRecord, setConsent } from '../dev/factories/healthRecords';
import { expect, test } from './support/fixtures';
import {
  addAllergy,
  editAllergy,
  openAllergies,
  readAllergies,
} from './support/healthRecord';
import { getButton, openTab, pressButton } from './support/locators';
import { relaunchApp } from './support/phone';
import { waitForOfflineRecords, waitForPageFiles } from './support/storage';

const ALLERGY = {
  substance: 'Penicillin',
  severity: 'severe',
  notes: 'Swelling',
};

test(
  'staff see allergies only while the patient shares them',
  { tag: '@check-5' },
  async ({ factory, openApp, patient, pharmacist }) => {
    await createHealthRecord(patient, 'allergies', ALLERGY);
    await factory.createPrescription({ patient, pharmacist, status: 'sent' });
    const staffPage = await openApp({ user: pharmacist });
    await pressButton(staffPage, /Camille Martin/);
    const staffAllergies = staffPage.getByRole('group', { name: 'Allergies' });
    await expect(staffAllergies).toContainText('Not shared');
    await expect(staffPage.getByText('Penicillin')).toHaveCount(0);

    const page = await openApp({ user: patient });
    await pressButton(page, 'Account');
    await pressButton(page, 'Sharing');
    const consentSwitch = page.getByRole('switch', { name: 'Allergies' });
    await consentSwitch.click();

    await expect(staffAllergies).toContainText('Penicillin');
    await expect(
      staffPage.getByText('Severe allergy: Penicillin'),
    ).toBeVisible();
    await expect(page.getByText('Sarah B. saw your allergies')).toBeVisible();

    await consentSwitch.click();

    await expect(staffAllergies).toContainText('Not shared');
    await expect(staffPage.getByText('Penicillin')).toHaveCount(0);
  },
);

test('a cold start offline shows the record, the pages and the favourite', async ({
  factory,
  openApp,
  patient,
  pharmacy,
}) => {
  const child = await factory.createProfile(patient);
  await createHealthRecord(patient, 'allergies', {
    ...ALLERGY,
    profileId: child.id,
  });
  const prescription = await factory.createPrescription({
    patient,
    title: 'Asthma',
  });
  await patient.api.put('/account/favourite-pharmacy', {
    pharmacyId: pharmacy.id,
  });
  const page = await openApp({ user: patient });
  await waitForOfflineRecords(page, ['favouritePharmacy', 'healthRecords']);
  await waitForPageFiles(page, prescription);

  await page.context().setOffline(true);
  await relaunchApp(page);

  await pressButton(page, new RegExp(pharmacy.name));
  await expect(page.getByText('Opening hours')).toBeVisible();
  await pressButton(page, 'Back');
  await openAllergies(page);
  await page.getByRole('radio', { name: 'Léo' }).click();
  await expect(getButton(page, /Penicillin/)).toBeVisible();
  await openTab(page, 'Prescriptions');
  await pressButton(page, /Asthma/);
  await expect(
    getButton(page, /page 1/i).locator('img[src^="data:image/jpeg"]'),
  ).toBeVisible();
});

test('an offline edit survives a restart and loses to a later one', async ({
  openApp,
  patient,
}) => {
  await createHealthRecord(patient, 'allergies', {
    ...ALLERGY,
    severity: 'moderate',
  });
  const offlinePage = await openApp({ user: patient });
  const onlinePage = await openApp({ user: patient });
  await openAllergies(offlinePage);
  await getButton(offlinePage, /Penicillin/).waitFor();
  await offlinePage.context().setOffline(true);
  await editAllergy(offlinePage, 'Penicillin', 'mild');
  await relaunchApp(offlinePage);
  await openAllergies(offlinePage);
  await expect(getButton(offlinePage, /Mild.*Waiting to sync/)).toBeVisible();
  await openAllergies(onlinePage);
  await editAllergy(onlinePage, 'Penicillin', 'severe');
  await expect(onlinePage.getByText('Waiting to sync')).toBeHidden();

  await offlinePage.context().setOffline(false);

  await expect(offlinePage.getByText('Your edit wasn’t kept')).toBeVisible();
  for (const page of [offlinePage, onlinePage]) {
    await expect
      .poll(() => readAllergies(page))
      .toEqual({ Penicillin: 'severe' });
  }
});

const readTableValues = async database => {
  const [tables] = await database.query('SHOW TABLES');
  const values = [];
  for (const tableName of tables.flatMap(Object.values)) {
    const [rows] = await database.query('SELECT * FROM ??', [tableName]);
    values.push(...rows.flatMap(Object.values));
  }
  return values;
};

const readMediaFiles = async ({ serverEnvironment }) => {
  const entries = await fs.readdir(serverEnvironment.ARNICA_MEDIA_DIRECTORY, {
    recursive: true,
    withFileTypes: true,
  });
  // A concurrent test can delete its files meanwhile.
  const results = await Promise.allSettled(
    entries
      .filter(entry => entry.isFile())
      .map(entry => fs.readFile(path.join(entry.parentPath, entry.name))),
  );
  return results.map(result => result.value).filter(Boolean);
};

const readAsyncStorage = page =>
  page.evaluate(() =>
    Object.entries(sessionStorage).filter(([key]) =>
      key.startsWith('preferences:'),
    ),
  );

test('AsyncStorage, MySQL and the media directory hold nothing in clear', async ({
  backend,
  database,
  factory,
  openApp,
  patient,
  pharmacist,
}) => {
  await createHealthRecord(patient, 'allergies', ALLERGY);
  await createHealthRecord(patient, 'treatments', {
    name: 'Amlodipine',
    dosage: 'One tablet',
    startDate: '2025-01-02',
  });
  await createHealthRecord(patient, 'health-entries', {
    kind: 'note',
    value: 'Dizziness',
    recordedAt: new Date(),
  });
  await setConsent(patient, pharmacist.pharmacyId, 'allergies');
  const { id } = await factory.createPrescription({
    patient,
    pharmacist,
    status: 'sent',
    note: 'Generics',
  });
  await pharmacist.api.get(`/staff/prescriptions/${id}/shared-record`);
  const page = await openApp({ user: patient });
  await openAllergies(page);
  await getButton(page, /Penicillin/).waitFor();
  await page.context().setOffline(true);
  await addAllergy(page, 'Shellfish', 'mild');

  const stores = [
    await readAsyncStorage(page),
    await readTableValues(database),
    await readMediaFiles(backend),
  ];

  for (const values of stores) {
    expect(values.length).toBeGreaterThan(0);
    expect(
      values
        .join()
        .match(
          /Penicillin|Swelling|Amlodipine|One tablet|Dizziness|Generics|Shellfish|JFIF\0/,
        )?.[0],
    ).toBeUndefined();
  }
});
