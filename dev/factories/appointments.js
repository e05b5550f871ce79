const { randomUUID } = require('node:crypto');
const { addDays, format } = require('date-fns');
const { encodeUuid } = require('../services/database');

const getDateInDays = dayCount =>
  format(addDays(new Date(), dayCount), 'yyyy-MM-dd');

/** By default the service has four slots from 09:00, on the third day from now only. */
const createService = async (
  pharmacist,
  { templates = [{}], ...fields } = {},
) => {
  const route = `/staff/services/${randomUUID()}`;
  const service = await pharmacist.api.put(route, {
    name: 'Flu vaccination',
    category: 'vaccination',
    durationMin: 15,
    active: true,
    ...fields,
  });
  for (const template of templates) {
    await pharmacist.api.put(`${route}/templates/${randomUUID()}`, {
      weekdays: [0, 1, 2, 3, 4, 5, 6],
      intervals: [{ opens: '09:00', closes: '10:00' }],
      capacity: 1,
      startDate: getDateInDays(3),
      endDate: getDateInDays(3),
      ...template,
    });
  }
  return service;
};

/** Books the free slot at `slotIndex` among the service's first 100 slots. */
const createAppointment = async ({
  patient,
  profile = patient.profile,
  service,
  slotIndex = 0,
}) => {
  const { items } = await patient.api.get(
    `/services/${service.id}/slots?limit=100`,
  );
  const freeSlots = items.filter(slot => slot.booked < slot.capacity);
  return patient.api.post('/appointments', {
    id: randomUUID(),
    slotId: freeSlots[slotIndex].id,
    profileId: profile.id,
  });
};

/** Moves the slot of `appointment` to `startsAt`, which the API allows only for the future. */
const backdateAppointment = (database, appointment, startsAt) => {
  const durationMs =
    Date.parse(appointment.endsAt) - Date.parse(appointment.startsAt);
  const [start, end] = [
    startsAt,
    new Date(startsAt.getTime() + durationMs),
  ].map(time => time.toISOString().replace('Z', ''));
  return database.query(
    `UPDATE slots JOIN appointments ON slot_id = slots.id
     SET starts_at = ?, ends_at = ?, slot_starts_at = ? WHERE slots.id = ?`,
    [start, end, start, encodeUuid(appointment.slotId)],
  );
};

module.exports = {
  backdateAppointment,
  createAppointment,
  createService,
  getDateInDays,
};
