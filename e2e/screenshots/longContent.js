// A patient and a pharmacy whose every text has the maximum length that the server accepts.
import { randomUUID } from 'node:crypto';
import { subHours } from 'date-fns';
import {
  backdateAppointment,
  createAppointment,
  createService,
  getDateInDays,
} from '../../dev/factories/appointments';
import {
  buildDailyReminder,
  createHealthRecord,
  setConsent,
} from '../../dev/factories/healthRecords';
import { openThread, sendMessage } from '../../dev/factories/messaging';
import {
  createLoyaltyCard,
  createProduct,
  createReservation,
  createReward,
  createVoucher,
} from '../../dev/factories/shop';

const ROW_COUNT = 12;

const repeatText = (text, length) => ''.padEnd(length, `${text} `).trimEnd();

const buildParagraph = length =>
  repeatText(
    'Please prepare three months at once if you can, as we will be abroad until the end of April.',
    length,
  );

const buildName = firstName => ({
  firstName: repeatText(`${firstName} Marie-Bénédicte`, 100),
  lastName: repeatText('de La Rochefoucauld-Montmorency', 100),
});

const addPrescriptions = async ({ factory, patient, pharmacist, profile }) => {
  const statuses = [
    ...Array(ROW_COUNT).fill('sent'),
    'collected',
    'rejected',
    'stored',
    'in_preparation',
    'ready',
  ];
  for (const status of statuses) {
    await factory.createPrescription({
      patient,
      pharmacist,
      profile,
      status,
      pageCount: status === 'sent' ? 1 : 5,
      title: repeatText('Cardiology follow-up after the hospital stay', 120),
      note: buildParagraph(1000),
      rejectReason: buildParagraph(500),
    });
  }
};

const addHealthRecords = async ({ patient, pharmacist, profile }) => {
  const startDate = getDateInDays(-7);
  for (const { id: profileId } of [patient.profile, profile]) {
    await createHealthRecord(patient, 'treatments', {
      profileId,
      name: repeatText('Amoxicillin and clavulanic acid 500 mg/62.5 mg', 200),
      dosage: repeatText('1 tablet in the morning with a glass of water', 500),
      startDate,
      reminder: buildDailyReminder(['06:00', '12:00', '18:00'], startDate),
    });
    await createHealthRecord(patient, 'allergies', {
      profileId,
      substance: repeatText('Non-steroidal anti-inflammatory medicines', 200),
      severity: 'severe',
      notes: buildParagraph(2000),
    });
  }
  for (const category of ['treatments', 'allergies']) {
    await setConsent(patient, pharmacist.pharmacyId, category);
  }
  const { items } = await patient.api.get('/prescriptions?status=ready');
  await pharmacist.api.get(`/staff/prescriptions/${items[0].id}/shared-record`);
};

const addAppointments = async ({ database, patient, pharmacist, profile }) => {
  const service = await createService(pharmacist, {
    name: repeatText('Medication review for long-term conditions', 100),
    preparationNotes: buildParagraph(1000),
  });
  const booking = { patient, profile, service };
  await createAppointment(booking);
  await backdateAppointment(
    database,
    await createAppointment(booking),
    subHours(new Date(), 1),
  );
};

const addShop = async ({ patient, pharmacist }) => {
  const lines = [];
  for (let index = 0; index < ROW_COUNT; index += 1) {
    const product = await createProduct(pharmacist, {
      name: repeatText('Soothing repair cream for very dry skin,', 200),
      description: buildParagraph(2000),
      priceCents: 99_999,
      initialStock: 9999,
    });
    lines.push([product, 10]);
  }
  for (const status of ['requested', 'ready']) {
    await createReservation({ patient, pharmacist, lines, status });
  }
  const reward = await createReward(
    pharmacist,
    repeatText('Half price on any sun care product for children', 120),
    1000,
  );
  await createLoyaltyCard({
    patient,
    pharmacist,
    amountsCents: Array(ROW_COUNT).fill(99_999),
  });
  await createVoucher(patient, reward);
};

const addMessages = async ({ patient, pharmacist }) => {
  const thread = await openThread(patient, pharmacist.pharmacyId);
  await sendMessage(pharmacist, thread, buildParagraph(4000));
  await sendMessage(patient, thread, buildParagraph(4000));
  await pharmacist.api.put(`/staff/saved-replies/${randomUUID()}`, {
    text: buildParagraph(1000),
  });
};

const addPharmacyContent = async ({ pharmacist }) => {
  await pharmacist.api.put(`/staff/advice/${randomUUID()}`, {
    title: repeatText('What to pack in a first aid kit for a long trip', 120),
    body: buildParagraph(10_000),
    publishedAt: subHours(new Date(), 1),
  });
  await pharmacist.api.put(`/staff/pharmacy/exceptions/${randomUUID()}`, {
    label: repeatText('Closed for the renovation of the shop front', 60),
    startDate: getDateInDays(5),
    endDate: getDateInDays(30),
    intervals: [],
  });
};

export const createLongContentAccounts = async ({ database, factory }) => {
  // It is far from the seed's pharmacies, so that it stays out of their screenshots.
  const pharmacy = await factory.createPharmacy({
    name: repeatText('Pharmacie mutualiste du Centre hospitalier', 200),
    street: repeatText('128 boulevard du Maréchal de Lattre de Tassigny', 200),
    city: repeatText('Saint-Remy-en-Bouzemont-Saint-Genest-et-Isson', 100),
    lat: 48.63,
  });
  const pharmacist = await factory.createPharmacist({
    pharmacy,
    ...buildName('Anne-Charlotte'),
  });
  const patient = await factory.createPatient(buildName('Maximilienne'));
  await patient.api.put('/account/favourite-pharmacy', {
    pharmacyId: pharmacy.id,
  });
  const profile = await factory.createProfile(patient, buildName('Éléonore'));

  const context = { database, factory, patient, pharmacist, profile };
  await addPrescriptions(context);
  await addHealthRecords(context);
  await addAppointments(context);
  await addShop(context);
  await addMessages(context);
  await addPharmacyContent(context);
  return { patient, pharmacist };
};
