import { encodeUuid } from '../dev/services/database';
import { expect, test } from './support/fixtures';
import { getButton, getHeading, pressButton } from './support/locators';
import { getNotification } from './support/phone';

test('a notification opens its prescription and is then read', async ({
  factory,
  openApp,
  patient,
  pharmacist,
}) => {
  await factory.createPrescription({
    patient,
    pharmacist,
    status: 'received',
  });
  const page = await openApp({ user: patient });

  await pressButton(page, 'Notifications, 1 new');
  await pressButton(page, /^Unread/);

  await expect(getHeading(page, 'Received')).toBeVisible();
  await expect
    .poll(() => patient.api.get('/notifications/unread-count'))
    .toEqual({ count: 0 });
});

test('a muted category reaches the bell without an alert', async ({
  factory,
  openApp,
  patient,
  pharmacist,
}) => {
  const page = await openApp({ user: pharmacist });
  await pressButton(page, 'Notifications');
  await pressButton(page, 'Notification settings');
  await Promise.all([
    page.waitForResponse(response => response.request().method() === 'PATCH'),
    page.getByRole('switch', { name: 'Prescriptions' }).click(),
  ]);
  await pressButton(page, 'Back');

  await factory.createPrescription({ patient, pharmacist, status: 'sent' });

  await expect(getButton(page, /A new prescription/)).toBeVisible();
  expect(await getNotification(page).count()).toBe(0);
});

test('a notification that no phone displayed is emailed', async ({
  backend,
  database,
  factory,
  patient,
  pharmacist,
}) => {
  await factory.createPrescription({ patient, pharmacist, status: 'received' });
  const query = new URLSearchParams({ 'to.address': patient.email });
  const readInbox = async () =>
    (await fetch(`${backend.inboxUrl}/email?${query}`)).text();

  await database.query(
    'UPDATE notifications SET email_due_at = email_due_at - INTERVAL 2 MINUTE WHERE user_id = ?',
    [encodeUuid(patient.id)],
  );

  // The job runs every 15 s, which is also the default timeout.
  await expect
    .poll(readInbox, { timeout: 60_000 })
    .toContain('Your prescription status changed.');
});
