import { openPharmacy, searchDirectory } from './support/directory';
import { expect, test } from './support/fixtures';
import {
  fillField,
  getButton,
  getHeading,
  openTab,
  pickDate,
  pressButton,
} from './support/locators';
import { relaunchApp } from './support/phone';
import { scanPages } from './support/scanFlow';
import { waitForOfflineRecords } from './support/storage';

test(
  'without location the directory is alphabetical and searches by postcode',
  { tag: '@check-7' },
  async ({ factory, openApp, patient }) => {
    // These names sort before those of other tests, in the reverse order of their distance.
    await factory.createPharmacy({ name: 'Apothicaire Gerland' });
    await factory.createPharmacy({
      name: 'Apothicaire Feurs',
      postcode: '42110',
      lng: 4.22,
    });
    await factory.createPharmacy({
      name: 'Apothicaire Épinal',
      postcode: '88000',
      lat: 48.17,
    });
    const page = await openApp({
      user: patient,
      permissions: { location: 'blocked' },
    });
    const rows = getButton(page, /^Apothicaire/);

    await openTab(page, 'Pharmacies');
    await expect(rows).toHaveText([/Épinal/, /Feurs/, /Gerland/]);
    await page.getByRole('searchbox', { name: 'postcode' }).fill('42110');

    await expect(rows).toHaveText([/Feurs/]);
  },
);

test('the map loads its tiles, pans, and opens a pharmacy from its pin', async ({
  openApp,
  patient,
  pharmacy,
}) => {
  const page = await openApp({ user: patient });
  const searchResponse = page.waitForResponse(/\/pharmacies\?.*search=/);
  await searchDirectory(page, pharmacy.name);
  await searchResponse;
  const tileResponse = page.waitForResponse(/\/tiles\/13\//);
  await pressButton(page, 'Map');
  expect((await tileResponse).headers()['content-type']).toBe('image/png');
  const pin = getButton(page, 'Pharmacy');
  const { x, y } = await pin.boundingBox();

  await page.mouse.move(x - 60, y);
  await page.mouse.down();
  await page.mouse.move(x + 60, y, { steps: 12 });
  await page.mouse.up();
  await expect
    .poll(async () => (await pin.boundingBox()).x)
    .toBeGreaterThan(x + 60);
  await pin.click();
  await pressButton(page, new RegExp(pharmacy.name));

  await expect(getHeading(page, pharmacy.name)).toBeVisible();
});

test('the favourite can be read and picked after an offline relaunch', async ({
  openApp,
  patient,
  pharmacy,
}) => {
  const page = await openApp({ user: patient });
  await openPharmacy(page, pharmacy);
  await expect(getHeading(page, 'Opening hours')).toBeVisible();
  await pressButton(page, 'Set as favourite');
  await waitForOfflineRecords(page, ['favouritePharmacy']);

  await page.context().setOffline(true);
  await relaunchApp(page);
  await pressButton(page, new RegExp(pharmacy.name));
  await expect(getHeading(page, 'Opening hours')).toBeVisible();
  await pressButton(page, 'Back');
  await scanPages(page, 1);
  await pressButton(page, 'Send to pharmacy');
  await pressButton(page, new RegExp(pharmacy.name));
  await pressButton(page, 'Confirm and send');

  await expect(getHeading(page, 'Waiting to upload')).toBeVisible();
});

test('a patient sees an article and a closure as staff publish them', async ({
  openApp,
  patient,
  pharmacist,
  pharmacy,
}) => {
  const patientPage = await openApp({ user: patient });
  await openPharmacy(patientPage, pharmacy);
  const staffPage = await openApp({ user: pharmacist });
  const { today } = await pharmacist.api.get('/staff/pharmacy');

  await openTab(staffPage, 'Pharmacy');
  await pressButton(staffPage, /^Advice/);
  await pressButton(staffPage, 'Write an article');
  await fillField(staffPage, 'Title', 'Pollen season');
  await fillField(staffPage, 'Text', 'Keep the windows shut.');
  await pressButton(staffPage, 'Publish');
  await expect(getButton(staffPage, /^Pollen season, Published/)).toBeVisible();
  await pressButton(staffPage, 'Back');
  await pressButton(staffPage, /^Special hours/);
  await pressButton(staffPage, 'Add special hours');
  await pickDate(staffPage, 'First day', today);
  await pressButton(staffPage, 'Save');

  await expect(getButton(patientPage, 'Call 15')).toBeVisible();
  await pressButton(patientPage, /^Pollen season/);
  await expect(getHeading(patientPage, 'Pollen season')).toBeVisible();
  await expect(
    patientPage.getByText('Keep the windows shut.').filter({ visible: true }),
  ).toBeVisible();
});
