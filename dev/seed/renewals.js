const { randomUUID } = require('node:crypto');
const { addMinutes } = require('date-fns');
const { getDateInDays } = require('../factories/appointments');

const findPrescription = async (patient, predicate) => {
  const { items } = await patient.api.get('/prescriptions');
  return items.find(predicate);
};

const seedRenewals = async ({
  patients: { camille, henri, malik, marie },
  pharmacists: { elise, thomas },
}) => {
  const setRenewal = async (title, settings) => {
    const { id } = await findPrescription(
      camille,
      item => item.title === title,
    );
    await camille.api.put(`/prescriptions/${id}/renewal`, settings);
  };
  const findRoute = async (patient, status) => {
    const { id } = await findPrescription(
      patient,
      item => item.status === status,
    );
    return `/prescriptions/${id}`;
  };

  await setRenewal('Blood pressure', {
    validUntil: getDateInDays(92),
    renewalWeeks: 12,
  });
  await setRenewal('Asthma renewal', { validUntil: getDateInDays(12) });
  await henri.api.post(`${await findRoute(henri, 'collected')}/repeat`, {
    id: randomUUID(),
  });
  await thomas.api.post(`/staff${await findRoute(marie, 'received')}/notices`, {
    kind: 'item_on_order',
  });
  await elise.api.put(
    `/staff${await findRoute(malik, 'in_preparation')}/ready-by`,
    { readyBy: addMinutes(new Date(), 45) },
  );
};

module.exports = seedRenewals;
