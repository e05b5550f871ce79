import { readFile } from 'node:fs/promises';
import {
  backdateAppointment,
  createAppointment,
  createService,
} from '../dev/factories/appointments';
import { expect, test } from './support/fixtures';
import {
  fillField,
  getButton,
  getHeading,
  openTab,
  pressButton,
} from './support/locators';
import { getNotification, relaunchApp } from './support/phone';
import { holdRequests } from './support/requests';

const getRadio = (page, name) => page.getByRole('radio', { name, exact: true });

const openBooking = async (page, pharmacy) => {
  await openTab(page, 'Pharmacies');
  await page.getByRole('checkbox', { name: 'Vaccination' }).click();
  await page.getByRole('searchbox').fill(pharmacy.name);
  await pressButton(page, new RegExp(pharmacy.name));
  await pressButton(page, /Flu vaccination/);
};

test(
  'of two patients who book a slot of capacity 1 at once, one sees "Slot just taken"',
  { tag: '@check-6' },
  async ({ factory, openApp, patient, pharmacist, pharmacy }) => {
    await createService(pharmacist);
    // Both phones must show the pharmacy's 09:00, whatever their own time zone.
    const pages = [
      await openApp({ user: patient, timezoneId: 'America/Martinique' }),
      await openApp({
        user: await factory.createPatient(),
        timezoneId: 'Asia/Tokyo',
      }),
    ];
    const releaseFunctions = [];
    for (const page of pages) {
      await openBooking(page, pharmacy);
      await getRadio(page, '09:00').click();
      releaseFunctions.push(await holdRequests(page, '/appointments'));
      await pressButton(page, /^Book .* at 09:00$/);
    }

    const responses = pages.map(page =>
      page.waitForResponse(
        response =>
          response.request().method() === 'POST' &&
          response.url().endsWith('/appointments'),
      ),
    );
    releaseFunctions.forEach(releaseRequests => releaseRequests());
    const statuses = (await Promise.all(responses)).map(response =>
      response.status(),
    );

    expect(statuses.toSorted()).toEqual([200, 409]);
    const loserPage = pages[statuses.indexOf(409)];
    await expect(loserPage.getByText('Slot just taken')).toBeVisible();
    await expect(getRadio(loserPage, '09:00')).toBeHidden();
    await expect(getRadio(loserPage, '09:15')).toBeVisible();
    await expect(
      getHeading(pages[statuses.indexOf(200)], '09:00–09:15'),
    ).toBeVisible();
  },
);

test('a patient reschedules, exports and cancels an appointment', async ({
  openApp,
  patient,
  pharmacist,
}) => {
  await createAppointment({
    patient,
    service: await createService(pharmacist),
  });
  const page = await openApp({ user: patient });

  await pressButton(page, /Next appointment/);
  await pressButton(page, 'Reschedule');
  await getRadio(page, '09:30').click();
  await pressButton(page, /^Move to/);
  await expect(getHeading(page, '09:30–09:45')).toBeVisible();

  const download = page.waitForEvent('download');
  await pressButton(page, 'Add to calendar');
  expect(await readFile(await (await download).path(), 'utf8')).toContain(
    'SUMMARY:Flu vaccination',
  );

  await pressButton(page, 'Cancel appointment');
  await pressButton(page, 'Yes, cancel it');
  await expect(getButton(page, 'Book again')).toBeVisible();
});

test('the next appointment is readable offline', async ({
  openApp,
  patient,
  pharmacist,
}) => {
  await createAppointment({
    patient,
    service: await createService(pharmacist),
  });
  const page = await openApp({ user: patient });
  await expect(getButton(page, /Next appointment/)).toBeVisible();

  await page.context().setOffline(true);
  await relaunchApp(page);
  await pressButton(page, /Next appointment/);

  await expect(getHeading(page, '09:00–09:15')).toBeVisible();
});

test('a service that staff define can be booked', async ({
  openApp,
  patient,
  pharmacist,
  pharmacy,
}) => {
  const page = await openApp({ user: pharmacist });

  await openTab(page, 'Agenda');
  await pressButton(page, 'Services');
  await pressButton(page, 'Add a service');
  await fillField(page, 'Name', 'Covid booster');
  await pressButton(page, 'Save');
  await expect(page.getByText(/slots in eight weeks/)).toBeVisible();
  await pressButton(page, 'Save');
  await expect(getButton(page, /09:00–12:00/)).toBeVisible();

  const { items } = await patient.api.get(
    `/pharmacies/${pharmacy.id}/services`,
  );
  const appointment = await createAppointment({ patient, service: items[0] });
  expect(appointment.service.name).toBe('Covid booster');
});

test('a cancellation in the agenda reaches the patient', async ({
  database,
  openApp,
  patient,
  pharmacist,
}) => {
  const appointment = await createAppointment({
    patient,
    service: await createService(pharmacist),
  });
  await backdateAppointment(database, appointment, new Date());
  const patientPage = await openApp({
    user: patient,
    permissions: { notifications: 'granted' },
  });
  await pressButton(patientPage, /Next appointment/);
  const staffPage = await openApp({
    user: pharmacist,
    timezoneId: 'Europe/Paris',
  });

  await openTab(staffPage, 'Agenda');
  await pressButton(staffPage, /Camille Martin/);
  await pressButton(staffPage, 'Cancel appointment');
  await pressButton(staffPage, 'Yes, cancel it');

  await expect(getNotification(patientPage)).toContainText(
    'There is a change to one of your appointments.',
  );
  await expect(patientPage.getByText(/pharmacy had to cancel/)).toBeVisible();
});
