import {
  createAppointment,
  createService,
} from '../dev/factories/appointments';
import { openThread, sendMessage } from '../dev/factories/messaging';
import { createLoyaltyCard, createProduct } from '../dev/factories/shop';
import { openPharmacy } from './support/directory';
import { expect, test } from './support/fixtures';
import { getButton, getHeading, pressButton } from './support/locators';

const expectLink = async (page, buttonName, destination) => {
  await pressButton(page, buttonName);
  await expect(destination).toBeVisible();
  await pressButton(page, 'Back');
};

test('each item on Home opens its screen', async ({
  factory,
  openApp,
  patient,
  pharmacist,
  pharmacy,
}) => {
  await factory.createPrescription({ patient, pharmacist, status: 'sent' });
  await createAppointment({
    patient,
    service: await createService(pharmacist),
  });
  await createLoyaltyCard({ patient, pharmacist });
  await sendMessage(
    pharmacist,
    await openThread(patient, pharmacy.id),
    'It has arrived.',
  );
  await patient.api.put('/account/favourite-pharmacy', {
    pharmacyId: pharmacy.id,
  });
  const page = await openApp({ user: patient });

  await expectLink(page, /Your prescription/, getHeading(page, 'Sent'));
  await expectLink(page, /Next appointment/, getHeading(page, '09:00–09:15'));
  await expectLink(page, /Loyalty 0 points/, getHeading(page, 'Loyalty card'));
  await expectLink(
    page,
    /8 place des Terreaux/,
    getHeading(page, 'Opening hours'),
  );
  await pressButton(page, '1 unread message');
  await expect(getButton(page, /It has arrived/)).toBeVisible();
});

test('each button of a pharmacy opens its screen', async ({
  openApp,
  patient,
  pharmacist,
  pharmacy,
}) => {
  await createService(pharmacist);
  await createProduct(pharmacist);
  const page = await openApp({ user: patient });
  await openPharmacy(page, pharmacy);

  await expectLink(
    page,
    'Message',
    page.getByRole('textbox', { name: 'Write a message' }),
  );
  await expectLink(page, 'Book', page.getByRole('radio', { name: '09:00' }));
  await expectLink(page, 'Shop', getButton(page, 'Add Hand cream'));
});
