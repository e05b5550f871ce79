const { PASSWORD } = require('../factories/accounts');

const addCredentials = people =>
  Object.fromEntries(
    Object.entries(people).map(([key, person]) => [
      key,
      { ...person, email: `${key}@example.com`, password: PASSWORD },
    ]),
  );

const PATIENT_LOGINS = addCredentials({
  camille: {
    firstName: 'Camille',
    lastName: 'Martin',
    birthDate: '1985-09-12',
    description: 'Patient with two dependants and a history',
  },
  newcomer: { hasProfile: false, description: 'Patient with an empty account' },
  henri: { firstName: 'Henri', lastName: 'Roussel', birthDate: '1948-03-02' },
  ines: { firstName: 'Inès', lastName: 'Garnier', birthDate: '1999-07-19' },
  jeanne: { firstName: 'Jeanne', lastName: 'Colin', birthDate: '1955-05-08' },
  malik: { firstName: 'Malik', lastName: 'Perrin', birthDate: '1986-11-30' },
  marie: {
    firstName: 'Marie-Bénédicte',
    lastName: 'de La Tour d’Aubépine',
    birthDate: '1972-01-27',
  },
});

const PHARMACIST_LOGINS = addCredentials({
  sarah: {
    firstName: 'Sarah',
    lastName: 'Benali',
    pharmacyExternalId: 'terreaux',
    description: 'Pharmacist at Pharmacie des Terreaux',
  },
  thomas: {
    firstName: 'Thomas',
    lastName: 'Nguyen',
    pharmacyExternalId: 'terreaux',
    description: 'Second pharmacist at Pharmacie des Terreaux',
  },
  elise: {
    firstName: 'Élise',
    lastName: 'Faure',
    pharmacyExternalId: 'canuts',
    description: 'Pharmacist at Pharmacie du Métier à Tisser',
  },
});

module.exports = { PATIENT_LOGINS, PHARMACIST_LOGINS };
