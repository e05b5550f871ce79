const { format, set, subDays } = require('date-fns');
const {
  buildDailyReminder,
  createHealthRecord,
  setConsent,
} = require('../factories/healthRecords');

// Each row starts with a key of `familyProfiles`. Numbers are ages in days.
const TREATMENTS = [
  ['camille', 'Salbutamol 100 µg', '2 puffs when needed', 400],
  ['camille', 'Budesonide 200 µg', '1 puff morning and evening', 120],
  ['camille', 'Amoxicillin 1 g', '1 tablet twice a day', 33, 27],
  ['leo', 'Cetirizine syrup', '5 ml in the evening', 1, -13],
  ['odile', 'Amlodipine 5 mg', '1 tablet every morning', 88],
  ['odile', 'Vitamin D3', '1 ampoule a month', 210],
];
const DOSE_TIMES = {
  'Budesonide 200 µg': ['08:00', '20:00'],
  'Cetirizine syrup': ['20:00'],
  'Amlodipine 5 mg': ['08:00'],
};
const ALLERGIES = [
  ['camille', 'Birch pollen', 'mild', 'Runny nose in spring'],
  ['camille', 'Aspirin', 'severe', 'Asthma attack in 2016'],
  ['camille', 'Shellfish', 'moderate'],
  ['leo', 'Peanuts', 'moderate', 'Hives'],
  ['odile', 'Penicillin', 'severe', 'Swelling of the face in 1998'],
  ['odile', 'Latex', 'mild'],
];
const BLOOD_PRESSURES = [
  '128/79',
  '135/81',
  '131/83',
  '134/82',
  '144/89',
  '138/85',
  '142/88',
];
const PEAK_FLOWS = ['440', '425', '430', '380', '350', '410'];
const HEALTH_ENTRIES = [
  ...BLOOD_PRESSURES.map((value, index) => [
    'odile',
    'blood_pressure',
    value,
    1 + 7 * index,
  ]),
  ...PEAK_FLOWS.map((value, index) => [
    'camille',
    'peak_flow',
    value,
    2 + 8 * index,
  ]),
  ['camille', 'vaccination', 'Flu vaccine', 70],
  ['leo', 'height', '129', 20],
  ['leo', 'height', '124.5', 290],
  ['leo', 'temperature', '38.4', 2],
  ['odile', 'weight', '64.2', 2],
  ['odile', 'weight', '65.1', 45],
  ['odile', 'note', 'Dizzy after getting up', 5],
];

const getPastTime = dayCount =>
  set(subDays(new Date(), dayCount), { hours: 8, minutes: 5 });

const getPastDate = dayCount => format(getPastTime(dayCount), 'yyyy-MM-dd');

const seedRecords = async ({ patients, familyProfiles }) => {
  const createRecord = (resource, profileKey, fields) =>
    createHealthRecord(patients.camille, resource, {
      profileId: familyProfiles[profileKey].id,
      ...fields,
    });

  for (const [profileKey, name, dosage, startAge, endAge] of TREATMENTS) {
    const startDate = getPastDate(startAge);
    const endDate = endAge && getPastDate(endAge);
    await createRecord('treatments', profileKey, {
      name,
      dosage,
      startDate,
      endDate,
      reminder:
        DOSE_TIMES[name] && buildDailyReminder(DOSE_TIMES[name], startDate),
    });
  }
  for (const [profileKey, substance, severity, notes] of ALLERGIES) {
    await createRecord('allergies', profileKey, { substance, severity, notes });
  }
  for (const [profileKey, kind, value, age] of HEALTH_ENTRIES) {
    await createRecord('health-entries', profileKey, {
      kind,
      value,
      recordedAt: getPastTime(age),
    });
  }
};

const seedSharing = async ({
  patients: { camille },
  pharmacists: { sarah },
}) => {
  await setConsent(camille, sarah.pharmacyId, 'allergies');
  await setConsent(camille, sarah.pharmacyId, 'treatments');

  const { items } = await camille.api.get(
    '/prescriptions?status=in_preparation',
  );
  const route = `/staff/prescriptions/${items[0].id}`;
  await sarah.api.get(`${route}/shared-record`);
};

const seedHealthRecords = async context => {
  await seedRecords(context);
  await seedSharing(context);
};

module.exports = seedHealthRecords;
