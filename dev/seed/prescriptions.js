const { addMinutes, sub } = require('date-fns');
const { createPrescription } = require('../factories/prescriptions');
const { encodeUuid } = require('../services/database');

const MINUTES_FROM_CREATION_TO_STATUS = {
  stored: 0,
  sent: 1,
  cancelled: 4,
  received: 9,
  rejected: 15,
  in_preparation: 26,
  ready: 44,
  collected: 190,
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

const backdatePrescription = async (database, prescription, createdAt) => {
  const id = encodeUuid(prescription.id);
  const getStatusTime = status =>
    addMinutes(createdAt, MINUTES_FROM_CREATION_TO_STATUS[status]);

  await database.query(
    'UPDATE prescriptions SET created_at = ?, sent_at = ?, updated_at = ? WHERE id = ?',
    [
      createdAt,
      prescription.sentAt && getStatusTime('sent'),
      getStatusTime(prescription.status),
      id,
    ],
  );
  for (const { status } of prescription.events) {
    await database.query(
      'UPDATE prescription_events SET created_at = ? WHERE prescription_id = ? AND status = ?',
      [getStatusTime(status), id, status],
    );
  }
};

const seedPrescriptions = async context => {
  const now = new Date();
  await Promise.all(
    [
      ...listFamilyPrescriptions(context),
      ...listOtherPrescriptions(context),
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
