const { randomUUID } = require('node:crypto');

/** `resource` is `treatments`, `allergies` or `health-entries`. The profile defaults to the patient's own. */
const createHealthRecord = (patient, resource, fields) =>
  patient.api.put(`/${resource}/${randomUUID()}`, {
    profileId: patient.profile.id,
    updatedAt: new Date(),
    ...fields,
  });

const buildDailyReminder = (times, effectiveDate) => ({
  times,
  weekdays: [0, 1, 2, 3, 4, 5, 6],
  effectiveDate,
});

const setConsent = (patient, pharmacyId, category, granted = true) =>
  patient.api.put('/consents', { pharmacyId, category, granted });

module.exports = { buildDailyReminder, createHealthRecord, setConsent };
