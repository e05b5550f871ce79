const { format, parseISO, subDays } = require('date-fns');

const HISTORY_DAY_COUNT = 7;
const SKIPPED_DOSE = { age: 3, time: '20:00' };

/** Logs every past dose of the last week as taken, except one. */
const seedDoses = async ({ patients: { camille } }) => {
  const now = new Date();
  const { items: treatments } = await camille.api.get('/treatments');

  for (let age = 0; age < HISTORY_DAY_COUNT; age += 1) {
    const date = format(subDays(now, age), 'yyyy-MM-dd');
    const logs = treatments
      .filter(({ reminder, startDate }) => reminder && startDate <= date)
      .flatMap(({ id: treatmentId, profileId, reminder }) =>
        reminder.times.map(time => ({
          treatmentId,
          profileId,
          date,
          time,
          status:
            age === SKIPPED_DOSE.age && time === SKIPPED_DOSE.time
              ? 'skipped'
              : 'taken',
          updatedAt: parseISO(`${date}T${time}`),
        })),
      )
      .filter(log => log.updatedAt < now);
    await Promise.all(logs.map(log => camille.api.put('/dose-logs', log)));
  }
};

module.exports = seedDoses;
