import { openThread, sendMessage } from '../dev/factories/messaging';
import { expect, test } from './support/fixtures';
import { fillField, getButton, openTab, pressButton } from './support/locators';
import { relaunchApp } from './support/phone';

const sendText = async (page, text) => {
  await fillField(page, 'Write a message', text);
  await pressButton(page, 'Send');
};

/** Newest first, as the inverted list holds them. */
const getMessages = page => page.getByTestId('message');

const openConversation = async (page, pharmacy) => {
  await openTab(page, 'Messages');
  await pressButton(page, new RegExp(pharmacy.name));
  await getMessages(page).first().waitFor();
};

test('a patient and a pharmacist hold a live conversation with an image', async ({
  factory,
  openApp,
  patient,
  pharmacist,
}) => {
  await factory.createPrescription({
    patient,
    profile: await factory.createProfile(patient),
    pharmacist,
    status: 'received',
  });
  const staffPage = await openApp({ user: pharmacist });
  await openTab(staffPage, 'Messages');
  const page = await openApp({ user: patient });
  for (const name of [
    /Léo’s prescription/,
    'Message the pharmacy',
    'Add a photo',
    'Use the camera',
    'Take photo',
  ]) {
    await pressButton(page, name);
  }

  await sendText(page, 'Is this the right box?');
  await pressButton(staffPage, /Camille Martin.*1 unread message/);
  await expect(getButton(staffPage, /Léo Martin.*Prescription/)).toBeVisible();
  await expect(getButton(staffPage, 'View photo').locator('img')).toBeVisible();
  await sendText(staffPage, 'Yes, it is.');

  await expect(getMessages(page)).toHaveText([
    /Sarah B\..*Yes, it is\./,
    /right box\?.*Read/,
  ]);
});

test('messages written on both sides of an outage appear once, in order', async ({
  openApp,
  patient,
  pharmacist,
  pharmacy,
}) => {
  const thread = await openThread(patient, pharmacy.id);
  await sendMessage(patient, thread, 'Before');
  const page = await openApp({ user: patient });
  await openConversation(page, pharmacy);
  await page.context().setOffline(true);
  await sendText(page, 'Queued');
  await sendMessage(pharmacist, thread, 'First');
  await sendMessage(pharmacist, thread, 'Second');
  await expect(getMessages(page)).toHaveText([/Queued.*Not sent/, /Before/]);

  await page.context().setOffline(false);

  await expect(getMessages(page)).toHaveText([
    /Queued.*· Sent/,
    /Second/,
    /First/,
    /Before/,
  ]);
});

test('the composer keeps its draft across a restart', async ({
  openApp,
  patient,
  pharmacy,
}) => {
  await sendMessage(patient, await openThread(patient, pharmacy.id), 'Hello');
  const page = await openApp({ user: patient });
  await openConversation(page, pharmacy);
  await fillField(page, 'Write a message', 'One more thing');

  await relaunchApp(page);
  await openConversation(page, pharmacy);

  await expect(page.getByRole('textbox')).toHaveValue('One more thing');
});

test('older messages load on scroll without moving the thread', async ({
  openApp,
  patient,
  pharmacy,
}) => {
  const thread = await openThread(patient, pharmacy.id);
  for (let number = 1; number <= 30; number += 1) {
    await sendMessage(patient, thread, `Message ${number}.`);
  }
  const page = await openApp({ user: patient });
  await openConversation(page, pharmacy);
  const oldestShownMessage = getMessages(page).filter({
    hasText: 'Message 11.',
  });

  await oldestShownMessage.scrollIntoViewIfNeeded();
  const expectedBox = await oldestShownMessage.boundingBox();

  await expect(getMessages(page)).toHaveCount(30);
  expect(await oldestShownMessage.boundingBox()).toEqual(expectedBox);
});

test('staff start a thread from a prescription with a saved reply', async ({
  factory,
  openApp,
  patient,
  pharmacist,
}) => {
  await factory.createPrescription({ patient, pharmacist, status: 'sent' });
  const page = await openApp({ user: pharmacist });
  for (const name of [
    /Camille Martin/,
    'Message the patient',
    'Insert a saved reply',
    'Edit saved replies',
    'Add a reply',
  ]) {
    await pressButton(page, name);
  }
  await fillField(page, 'Reply', 'One item is on order.');

  await pressButton(page, 'Save');
  await expect(getButton(page, /One item is on order/)).toBeVisible();
  for (const name of [
    'Back',
    'Insert a saved reply',
    /One item is on order/,
    'Send',
  ]) {
    await pressButton(page, name);
  }

  await expect
    .poll(async () => (await patient.api.get('/threads')).items)
    .toMatchObject([{ preview: 'One item is on order.' }]);
});
