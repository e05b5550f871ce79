import { format } from 'date-fns/format';

import { buildReminderPlan } from '../../src/utils/reminderPlan';
import {
  buildReminder,
  buildTreatment,
} from '../support/builders/healthRecords';
import { setTimeZone } from '../support/timeZone';

const NOW = new Date('2027-01-11T05:00:00Z');

const listInstants = plan =>
  plan.map(({ timestamp }) => new Date(timestamp).toISOString());

const listLocalTimes = plan =>
  plan.map(({ timestamp }) => format(timestamp, 'MM-dd HH:mm'));

const buildDailyTreatment = (times, overrides) =>
  buildTreatment({ reminder: buildReminder(times), ...overrides });

beforeEach(() => setTimeZone('Europe/Paris'));

it.each([
  [
    '2027-03-27',
    '2027-03-28',
    ['2027-03-27T07:00:00.000Z', '2027-03-28T06:00:00.000Z'],
  ],
  [
    '2027-10-30',
    '2027-10-31',
    ['2027-10-30T06:00:00.000Z', '2027-10-31T07:00:00.000Z'],
  ],
])('keeps 08:00 local from %s to %s', (startDate, endDate, expected) => {
  const treatment = buildDailyTreatment(['08:00'], { startDate, endDate });

  expect(listInstants(buildReminderPlan([treatment], [], NOW))).toEqual(
    expected,
  );
});

it.each([
  ['2027-03-28', '2027-03-28T01:30:00.000Z'],
  ['2027-10-31', '2027-10-31T00:30:00.000Z'],
])('plans 02:30 once on %s', (date, expected) => {
  const treatment = buildDailyTreatment(['02:30'], {
    startDate: date,
    endDate: date,
  });

  expect(listInstants(buildReminderPlan([treatment], [], NOW))).toEqual([
    expected,
  ]);
});

it('does not plan 02:30 again during the repeated hour', () => {
  const treatment = buildDailyTreatment(['02:30'], { endDate: '2027-10-31' });

  expect(
    buildReminderPlan([treatment], [], new Date('2027-10-31T01:10:00Z')),
  ).toEqual([]);
});

it('groups eight treatments of three profiles by time, within 60 notifications', () => {
  const treatments = Array.from({ length: 24 }, (_, index) =>
    buildDailyTreatment(['08:00', '13:00', '20:00'], {
      profileId: `profile-${index % 3}`,
    }),
  );

  const times = listLocalTimes(buildReminderPlan(treatments, [], NOW));

  expect(times).toHaveLength(60);
  expect(times.slice(0, 4)).toEqual([
    '01-11 08:00',
    '01-11 13:00',
    '01-11 20:00',
    '01-12 08:00',
  ]);
});

it.each([
  ['2027-03-11', 0],
  ['2027-03-12', 6],
])('for a treatment until %s, warns of expiry %d times', (endDate, count) => {
  const plan = buildReminderPlan(
    [buildDailyTreatment(['08:00'], { endDate })],
    [],
    NOW,
  );

  expect(plan.filter(entry => entry.warnsOfExpiry)).toEqual(
    plan.slice(60 - count),
  );
});

it('plans only the chosen weekdays', () => {
  const treatment = buildTreatment({
    endDate: '2027-01-20',
    reminder: buildReminder(['08:00'], { weekdays: [0, 3] }),
  });

  expect(listLocalTimes(buildReminderPlan([treatment], [], NOW))).toEqual([
    '01-13 08:00',
    '01-17 08:00',
    '01-20 08:00',
  ]);
});

it('plans nothing for an ended treatment', () => {
  const treatment = buildDailyTreatment(['08:00'], { endDate: '2027-01-10' });

  expect(buildReminderPlan([treatment], [], NOW)).toEqual([]);
});

it('leaves out a dose that is already logged', () => {
  const date = '2027-01-11';
  const treatment = buildDailyTreatment(['08:00', '20:00'], { endDate: date });
  const log = {
    treatmentId: treatment.id,
    date,
    time: '08:00',
    status: 'taken',
  };

  expect(listLocalTimes(buildReminderPlan([treatment], [log], NOW))).toEqual([
    '01-11 20:00',
  ]);
});
