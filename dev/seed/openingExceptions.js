const { randomUUID } = require('node:crypto');
const { addDays, format, nextSunday } = require('date-fns');

const formatDate = date => format(date, 'yyyy-MM-dd');

const listExceptions = ({ sarah, elise }, today) => [
  {
    pharmacist: sarah,
    label: 'On duty',
    start: nextSunday(today),
    dayCount: 1,
    intervals: [{ opens: '09:00', closes: '19:00' }],
  },
  {
    pharmacist: sarah,
    label: 'Stocktaking',
    start: addDays(nextSunday(today), 15),
    dayCount: 1,
    intervals: [],
  },
  {
    pharmacist: elise,
    label: 'Annual holiday',
    start: addDays(nextSunday(today), 8),
    dayCount: 13,
    intervals: [],
  },
];

const seedOpeningExceptions = async ({ pharmacists }) => {
  await Promise.all(
    listExceptions(pharmacists, new Date()).map(
      ({ pharmacist, start, dayCount, ...exception }) =>
        pharmacist.api.put(`/staff/pharmacy/exceptions/${randomUUID()}`, {
          ...exception,
          startDate: formatDate(start),
          endDate: formatDate(addDays(start, dayCount - 1)),
        }),
    ),
  );
};

module.exports = seedOpeningExceptions;
