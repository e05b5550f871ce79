import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import {
  createAppointment,
  createService,
} from '../../dev/factories/appointments';
import { importPharmacies } from '../../dev/factories/pharmacies';
import { PATIENT_LOGINS, PHARMACIST_LOGINS } from '../../dev/seed/logins';
import { expect, test } from '../support/fixtures';
import { getButton, openTab, pressButton } from '../support/locators';
import { captureScreen } from '../support/screenshots';

const pressFirstButton = (page, name) => getButton(page, name).first().click();

test('directory', { tag: '@fr' }, async ({ openApp, translate }) => {
  const page = await openApp({ user: PATIENT_LOGINS.camille });
  await openTab(page, translate('pharmacies:directory.title'));
  await expect(getButton(page, /Terreaux.* m /)).toBeVisible();
  await pressButton(page, translate('pharmacies:directory.map'));
  await getButton(page, translate('pharmacies:map.pharmacy'))
    .nth(3)
    .dispatchEvent('click');
  await captureScreen(page, 'map');
  for (const name of ['map-city', 'map-region']) {
    await pressButton(page, translate('pharmacies:map.zoomOut'));
    await pressButton(page, translate('pharmacies:map.zoomOut'));
    await captureScreen(page, name);
  }
});

test(
  'map sample',
  { tag: '@fr' },
  async ({ backend, database, openApp, patient, translate }, testInfo) => {
    // More pins than one page holds, far from the pharmacies of the other captures.
    const rows = Array.from(
      { length: 300 },
      (_, index) =>
        `${randomUUID()},Pharmacie Zénith,1 rue Haute,18000,Bourges,${46.6 + (index % 17) / 8},${0.5 + (index % 19) / 6}`,
    );
    const filePath = testInfo.outputPath('pharmacies.csv');
    await fs.writeFile(
      filePath,
      ['external_id,name,street,postcode,city,lat,lng', ...rows].join('\n'),
    );
    await importPharmacies({ backend, database }, filePath);
    const page = await openApp({
      user: patient,
      permissions: { location: 'blocked' },
    });

    await openTab(page, translate('pharmacies:directory.title'));
    await page.getByRole('searchbox').fill('Zénith');
    await expect(getButton(page, /Zénith/).first()).toBeVisible();
    await pressButton(page, translate('pharmacies:directory.map'));
    await expect(
      page.getByText(translate('pharmacies:map.sample')),
    ).toBeVisible();
    await captureScreen(page, 'map-sample');
  },
);

test('directory states', async ({ factory, openApp, patient }) => {
  await factory.createPharmacy({
    name: 'Pharmacie de Nuit',
    lat: 45.9,
    openingHours: 'Mo 03:00-04:00',
  });
  const page = await openApp({
    user: patient,
    permissions: { location: 'blocked' },
  });
  await getButton(page, /Choose your pharmacy/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'home-no-favourite');
  await pressButton(page, /Choose your pharmacy/);
  await captureScreen(page, 'list-no-location');
  await page.getByRole('searchbox').fill('Pharmacie de Nuit');
  await pressButton(page, /Pharmacie de Nuit/);
  await captureScreen(page, 'detail-closed');
});

test('staff pharmacy', { tag: '@fr' }, async ({ openApp, translate }) => {
  const page = await openApp({ user: PHARMACIST_LOGINS.sarah });
  const pressRow = key => pressFirstButton(page, new RegExp(translate(key)));
  const goBack = () => pressButton(page, translate('common:actions.back'));

  await openTab(page, translate('pharmacies:staff.title'));
  await pressRow('pharmacies:exceptions.title');
  await pressFirstButton(page, /\d\d:\d\d/);
  await captureScreen(page, 'staff-exception-editor');
  await goBack();
  await goBack();
  await pressRow('advice:title');
  await pressRow('advice:statuses.scheduled');
  await pressRow('advice:editor.preview');
  await captureScreen(page, 'staff-advice-preview');
});

test(
  'appointment on a closed day',
  { tag: '@fr' },
  async ({ openApp, patient, pharmacist, translate }) => {
    const service = await createService(pharmacist);
    const { startsAt } = await createAppointment({ patient, service });
    const date = startsAt.slice(0, 10);
    await pharmacist.api.put(`/staff/pharmacy/exceptions/${randomUUID()}`, {
      startDate: date,
      endDate: date,
      intervals: [],
    });
    const page = await openApp({ user: pharmacist });

    await openTab(page, translate('pharmacies:staff.title'));
    await expect(page.getByRole('alert')).toBeVisible();
    await captureScreen(page, 'staff-closed-day');
  },
);
