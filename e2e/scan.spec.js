import { getSpecimenPath } from '../dev/factories/prescriptions';
import { expect, test } from './support/fixtures';
import {
  fillField,
  getButton,
  getHeading,
  pickDate,
  pressButton,
} from './support/locators';
import { pickFromGallery, relaunchApp } from './support/phone';
import { choosePharmacy, scanPages } from './support/scanFlow';

const listItems = async (user, route) => (await user.api.get(route)).items;

test(
  'two pages saved for a new dependant are stored without a pharmacy',
  { tag: '@check-2' },
  async ({ openApp, patient }) => {
    const page = await openApp({ user: patient });
    await scanPages(page, 2);
    await pressButton(page, 'Add');
    await fillField(page, 'First name', 'Léo');
    await fillField(page, 'Last name', 'Martin');
    await pickDate(page, 'Birth date', '2018-05-23');
    await page.getByRole('radio', { name: 'Child' }).click();
    await pressButton(page, 'Save');

    await pressButton(page, 'Save only');

    await expect(getButton(page, /Léo Martin.*Stored.*2 pages/)).toBeVisible();
    const [, dependant] = await listItems(patient, '/profiles');
    expect(await listItems(patient, '/prescriptions')).toMatchObject([
      {
        status: 'stored',
        profileId: dependant.id,
        pharmacyId: null,
        pageCount: 2,
      },
    ]);
  },
);

test(
  'an offline scan waits, then uploads by itself',
  { tag: '@check-8' },
  async ({ openApp, patient }) => {
    const page = await openApp({ user: patient });
    await expect(getHeading(page, 'Hello, Camille')).toBeVisible();
    await page.context().setOffline(true);
    await scanPages(page, 1);
    await pressButton(page, 'Save only');
    await expect(getButton(page, /Waiting to upload/)).toBeVisible();

    await page.context().setOffline(false);

    await expect(getButton(page, /Camille Martin.*Stored/)).toBeVisible();
    expect(await listItems(patient, '/prescriptions')).toMatchObject([
      { pageCount: 1 },
    ]);
  },
);

test('a double tap and a lost response send one prescription', async ({
  openApp,
  patient,
  pharmacist,
  pharmacy,
}) => {
  const page = await openApp({ user: patient });
  await scanPages(page, 1);
  await choosePharmacy(page, pharmacy);
  await page.route(
    '**/send',
    async route => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );

  await getButton(page, 'Confirm and send').dblclick();

  await expect(getHeading(page, 'Sent')).toBeVisible();
  expect(await listItems(patient, '/prescriptions')).toHaveLength(1);
  expect(await listItems(pharmacist, '/staff/prescriptions')).toHaveLength(1);
});

test('an upload killed during page 2 of 3 completes after a relaunch', async ({
  openApp,
  patient,
  pharmacist,
  pharmacy,
}) => {
  const page = await openApp({ user: patient });
  await scanPages(page, 3);
  await choosePharmacy(page, pharmacy);
  let uploadCount = 0;
  await page.route('**/pages', async route => {
    uploadCount += 1;
    if (uploadCount !== 2) {
      await route.continue();
    }
  });
  await pressButton(page, 'Confirm and send');
  await expect.poll(() => uploadCount).toBe(2);
  expect(await listItems(pharmacist, '/staff/prescriptions')).toEqual([]);

  await relaunchApp(page);

  await expect
    .poll(() => listItems(pharmacist, '/staff/prescriptions'))
    .toMatchObject([{ pageCount: 3 }]);
});

test('the gallery replaces a denied camera', async ({ openApp, patient }) => {
  const page = await openApp({
    user: patient,
    permissions: { camera: 'blocked' },
  });
  await pressButton(page, 'Scan a prescription');
  await expect(getButton(page, 'Open settings')).toBeVisible();

  await pickFromGallery(getButton(page, 'Choose from gallery'), [
    getSpecimenPath(0),
    getSpecimenPath(1),
  ]);

  await expect(page.getByText('2 of 5')).toBeVisible();
});

test('a rotated page is shown in landscape', async ({ openApp, patient }) => {
  const page = await openApp({ user: patient });
  await scanPages(page, 1);

  for (const name of ['Edit page 1', 'Crop and rotate', 'Rotate', 'Done']) {
    await pressButton(page, name);
  }

  const image = getButton(page, 'Edit page 1').locator('img');
  await expect
    .poll(() =>
      image.evaluate(element => element.naturalWidth > element.naturalHeight),
    )
    .toBe(true);
});

test('a draft refused by one pharmacy can be saved instead', async ({
  factory,
  openApp,
  patient,
  pharmacy,
}) => {
  const page = await openApp({ user: patient });
  await scanPages(page, 1);
  await choosePharmacy(page, pharmacy);
  await factory.createPharmacy({
    externalId: pharmacy.externalId,
    offersApp: false,
  });
  await pressButton(page, 'Confirm and send');
  await expect(page.getByRole('alert')).toContainText('doesn’t offer the app');

  await pressButton(page, 'Save only');

  await expect(getHeading(page, 'Stored')).toBeVisible();
});
