const { createPatient, createPharmacist } = require('../factories/accounts');
const { createProfile } = require('../factories/profiles');
const { PATIENT_LOGINS, PHARMACIST_LOGINS } = require('./logins');

const createAccounts = async (logins, createAccount) =>
  Object.fromEntries(
    await Promise.all(
      Object.entries(logins).map(async ([key, login]) => [
        key,
        await createAccount(login),
      ]),
    ),
  );

const seedAccounts = async ({ backend, pharmacies }) => {
  const patients = await createAccounts(PATIENT_LOGINS, login =>
    createPatient(backend, login),
  );
  const pharmacists = await createAccounts(PHARMACIST_LOGINS, login =>
    createPharmacist(backend, {
      ...login,
      pharmacy: pharmacies[login.pharmacyExternalId],
    }),
  );
  const familyProfiles = {
    camille: patients.camille.profile,
    leo: await createProfile(patients.camille, {
      firstName: 'Léo',
      birthDate: '2018-05-23',
      relationship: 'child',
    }),
    odile: await createProfile(patients.camille, {
      firstName: 'Odile',
      birthDate: '1951-02-14',
      relationship: 'parent',
    }),
  };
  return { patients, pharmacists, familyProfiles };
};

module.exports = seedAccounts;
