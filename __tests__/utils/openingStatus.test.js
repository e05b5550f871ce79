import { formatOpeningStatus } from '../../src/utils/openingStatus';

const MONDAY_EVENING = new Date('2027-01-11T23:50:00+01:00');

beforeEach(() => jest.useFakeTimers({ now: MONDAY_EVENING }));

it.each([
  ['Hours not provided', 'unknown', null, null],
  ['Open · 24 hours a day', 'open', null, null],
  ['Open · Closes at 03:00', 'open', '2027-01-12T03:00:00+01:00', 1],
  ['Closing soon · Closes at 00:15', 'open', '2027-01-12T00:15:00+01:00', 1],
  ['Open · Closes Friday at 20:00', 'open', '2027-01-15T20:00:00+01:00', 4],
  ['Closed', 'closed', null, null],
  ['Closed · Opens at 20:00', 'closed', '2027-01-11T20:00:00-04:00', 0],
  [
    'Closed · Opens tomorrow at 08:30',
    'closed',
    '2027-01-12T08:30:00+01:00',
    1,
  ],
  [
    'Closed · Opens Thursday at 08:30',
    'closed',
    '2027-01-14T08:30:00+11:00',
    2,
  ],
  [
    'Closed · Opens Mon 18 Jan at 08:30',
    'closed',
    '2027-01-18T08:30:00+01:00',
    7,
  ],
])('formats "%s"', (expected, state, nextChangeAt, nextChangeInDays) => {
  expect(formatOpeningStatus({ state, nextChangeAt, nextChangeInDays })).toBe(
    expected,
  );
});
