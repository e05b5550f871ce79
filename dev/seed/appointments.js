const { startOfHour, subMinutes } = require('date-fns');
const { minutesInDay } = require('date-fns/constants');
const {
  backdateAppointment,
  createAppointment,
  createService,
  getDateInDays,
} = require('../factories/appointments');

const buildTemplate = (weekdays, ...intervals) => ({
  weekdays,
  intervals: intervals.map(([opens, closes]) => ({ opens, closes })),
  startDate: getDateInDays(-60),
  endDate: null,
});

const SERVICES = {
  flu: {
    author: 'sarah',
    name: 'Flu vaccination',
    preparationNotes:
      'Bring your carte Vitale, and your voucher if you received one. Plan to stay 15 minutes afterwards.',
    templates: [
      buildTemplate([1, 2, 3, 4, 5], ['09:00', '11:00'], ['15:00', '16:00']),
      buildTemplate([6], ['10:00', '11:00'], ['15:00', '17:00']),
    ],
  },
  asthma: {
    author: 'thomas',
    name: 'Asthma follow-up',
    category: 'follow_up',
    durationMin: 30,
    preparationNotes: 'Bring all your inhalers and your latest prescription.',
    templates: [buildTemplate([2, 4], ['17:00', '19:00'])],
  },
  diabetes: {
    author: 'sarah',
    name: 'Diabetes screening',
    category: 'screening',
    durationMin: 10,
    active: false,
    templates: [buildTemplate([3], ['11:00', '12:00'])],
  },
  bloodPressure: {
    author: 'elise',
    name: 'Blood pressure check',
    category: 'screening',
    templates: [buildTemplate([1, 3, 5], ['10:00', '12:00'])],
  },
};

/** An entry with `minutesAgo` is moved to that long before the current hour. */
const APPOINTMENTS = [
  {
    patient: 'camille',
    service: 'flu',
    minutesAgo: 42 * minutesInDay,
    status: 'attended',
  },
  { patient: 'henri', service: 'flu', minutesAgo: 90, status: 'attended' },
  { patient: 'malik', service: 'flu', minutesAgo: 60, status: 'no_show' },
  { patient: 'ines', service: 'asthma', minutesAgo: 30 },
  { patient: 'jeanne', service: 'flu', slotIndex: 1 },
  { patient: 'malik', service: 'flu', slotIndex: 10 },
  { patient: 'camille', profile: 'odile', service: 'flu', slotIndex: 24 },
  { patient: 'camille', profile: 'leo', service: 'asthma', slotIndex: 9 },
];

const seedAppointments = async ({
  database,
  familyProfiles,
  patients,
  pharmacists,
}) => {
  const services = {};
  for (const [key, { author, ...fields }] of Object.entries(SERVICES)) {
    services[key] = await createService(pharmacists[author], fields);
  }

  for (const { minutesAgo, status, ...entry } of APPOINTMENTS) {
    const appointment = await createAppointment({
      patient: patients[entry.patient],
      profile: familyProfiles[entry.profile],
      service: services[entry.service],
      slotIndex: entry.slotIndex,
    });
    if (minutesAgo) {
      const startsAt = subMinutes(startOfHour(new Date()), minutesAgo);
      await backdateAppointment(database, appointment, startsAt);
    }
    if (status) {
      await pharmacists.sarah.api.post(
        `/staff/appointments/${appointment.id}/status`,
        { status },
      );
    }
  }
  await database.query(
    "DELETE FROM notifications WHERE kind = 'agenda_changed'",
  );
};

module.exports = seedAppointments;
