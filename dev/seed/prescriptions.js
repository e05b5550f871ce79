const {
  addMinutes,
  differenceInMinutes,
  setHours,
  sub,
  subBusinessDays,
} = require('date-fns');
const { createPrescription } = require('../factories/prescriptions');
const { encodeUuid } = require('../services/database');

const TIMELINE = {
  stored: { column: 'created_at', minutesAfterCreation: 0 },
  sent: { column: 'sent_at', minutesAfterCreation: 1 },
  received: { column: 'received_at', minutesAfterCreation: 9 },
  in_preparation: { column: 'in_preparation_at', minutesAfterCreation: 26 },
  ready: { column: 'ready_at', minutesAfterCreation: 44 },
  collected: { column: 'closed_at', minutesAfterCreation: 190 },
  rejected: { column: 'closed_at', minutesAfterCreation: 15 },
  cancelled: { column: 'closed_at', minutesAfterCreation: 4 },
};

const listFamilyPrescriptions = ({
  patients,
  familyProfiles: { camille, leo, odile },
  pharmacists: { sarah, thomas, elise },
}) =>
  [
    {
      profile: odile,
      status: 'collected',
      age: { days: 88 },
      pharmacist: thomas,
      title: 'Blood pressure',
      firstSpecimenIndex: 2,
    },
    { profile: leo, status: 'cancelled', age: { days: 61 }, pharmacist: elise },
    {
      profile: camille,
      status: 'rejected',
      age: { days: 40 },
      pharmacist: elise,
      firstSpecimenIndex: 1,
      rejectReason:
        'This prescription has expired. Please ask your doctor for a new one.',
    },
    {
      profile: camille,
      status: 'collected',
      age: { days: 33 },
      pharmacist: sarah,
      title: 'Sinusitis',
    },
    {
      profile: camille,
      status: 'stored',
      age: { days: 26 },
      title: 'Asthma renewal',
      pageCount: 2,
      firstSpecimenIndex: 1,
    },
    {
      profile: leo,
      status: 'ready',
      age: { days: 1 },
      pharmacist: thomas,
      note: 'Syrup rather than tablets, if possible.',
    },
    {
      profile: odile,
      status: 'in_preparation',
      age: { minutes: 30 },
      pharmacist: sarah,
      note: 'Three months’ supply if possible, please.',
      pageCount: 2,
      firstSpecimenIndex: 2,
    },
  ].map(prescription => ({ ...prescription, patient: patients.camille }));

const listOtherPrescriptions = ({
  patients: { henri, ines, jeanne, malik, marie },
  pharmacists: { sarah, thomas, elise },
}) =>
  [
    {
      patient: henri,
      status: 'collected',
      age: { days: 12 },
      pharmacist: sarah,
    },
    { patient: jeanne, status: 'ready', age: { hours: 3 }, pharmacist: sarah },
    {
      patient: marie,
      status: 'received',
      age: { minutes: 55 },
      pharmacist: thomas,
    },
    {
      patient: henri,
      status: 'sent',
      age: { minutes: 43 },
      pharmacist: sarah,
      note: 'Leaving on holiday this afternoon.',
      pageCount: 3,
    },
    { patient: ines, status: 'sent', age: { minutes: 19 }, pharmacist: sarah },
    {
      patient: malik,
      status: 'sent',
      age: { minutes: 7 },
      pharmacist: sarah,
      note: 'Generic brands are fine.',
      pageCount: 2,
    },
    {
      patient: malik,
      status: 'in_preparation',
      age: { minutes: 35 },
      pharmacist: elise,
    },
    {
      patient: jeanne,
      status: 'sent',
      age: { minutes: 12 },
      pharmacist: elise,
    },
  ].map((prescription, index) => ({
    ...prescription,
    firstSpecimenIndex: index,
  }));

/** Enough history for Pharmacie des Terreaux to have a usual preparation time. */
const listPastPrescriptions = (
  { patients: { ines, jeanne }, pharmacists: { sarah } },
  now,
) =>
  Array.from({ length: 8 }, (_, index) => ({
    patient: index % 2 === 0 ? ines : jeanne,
    status: 'collected',
    age: {
      minutes: differenceInMinutes(
        now,
        setHours(subBusinessDays(now, 2 + 4 * index), 10),
      ),
    },
    pharmacist: sarah,
  }));

const backdatePrescription = (database, prescription, createdAt) => {
  const times = { created_at: createdAt, updated_at: createdAt };
  for (const { status } of prescription.events) {
    const { column, minutesAfterCreation } = TIMELINE[status];
    times[column] = addMinutes(createdAt, minutesAfterCreation);
    times.updated_at = times[column];
  }
  return database.query('UPDATE prescriptions SET ? WHERE id = ?', [
    times,
    encodeUuid(prescription.id),
  ]);
};

const seedPrescriptions = async context => {
  const now = new Date();
  await Promise.all(
    [
      ...listFamilyPrescriptions(context),
      ...listOtherPrescriptions(context),
      ...listPastPrescriptions(context, now),
    ].map(async ({ age, ...options }) =>
      backdatePrescription(
        context.database,
        await createPrescription(options),
        sub(now, age),
      ),
    ),
  );
};

module.exports = seedPrescriptions;
