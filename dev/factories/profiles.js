const { randomUUID } = require('node:crypto');

const createProfile = (patient, fields) =>
  patient.api.put(`/profiles/${randomUUID()}`, {
    firstName: 'Léo',
    lastName: 'Martin',
    birthDate: '2018-05-23',
    relationship: 'child',
    ...fields,
  });

module.exports = { createProfile };
