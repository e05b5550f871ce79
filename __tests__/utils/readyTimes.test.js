import { listReadyTimes } from '../../src/utils/readyTimes';
import {
  buildOpeningException,
  buildOpeningStatus,
  buildPharmacyDetail,
} from '../support/builders/pharmacies';
import { setTimeZone } from '../support/timeZone';

const MONDAY_TO_SATURDAY = [1, 2, 3, 4, 5, 6].map(weekday => ({
  weekday,
  opens: '08:30',
  closes: '19:30',
}));

/** Lists the times offered in Paris at 19:00 on a Saturday, as "MM-DDTHH:MM" in UTC. */
const listSaturdayTimes = ({ today = '2027-01-09', ...overrides } = {}) => {
  const pharmacy = buildPharmacyDetail({
    today,
    openingHours: MONDAY_TO_SATURDAY,
    openingStatus: buildOpeningStatus({
      nextChangeAt: `${today}T19:30:00+01:00`,
    }),
    ...overrides,
  });
  return listReadyTimes(pharmacy, new Date(`${today}T18:00:00Z`)).map(
    ({ readyBy }) => readyBy.slice(5, 16),
  );
};

it.each(['Europe/Paris', 'America/Martinique'])(
  'replaces the times after closing with the next opening, on a phone in %s',
  timeZone => {
    setTimeZone(timeZone);

    expect(listSaturdayTimes()).toEqual([
      '01-09T18:15',
      '01-11T07:30',
      '01-11T18:00',
    ]);
  },
);

it('follows a change to summer time', () => {
  setTimeZone('Europe/Paris');

  expect(listSaturdayTimes({ today: '2027-03-27' })[1]).toBe('03-29T06:30');
});

it('skips a day that an exception closes', () => {
  const openingExceptions = [
    buildOpeningException({ startDate: '2027-01-11', endDate: '2027-01-11' }),
  ];

  expect(listSaturdayTimes({ openingExceptions })).toEqual([
    '01-09T18:15',
    '01-12T07:30',
  ]);
});

it.each(['24:00', '02:00'])(
  'keeps the evening before a closing at %s',
  closes => {
    const openingHours = [{ weekday: 6, opens: '08:30', closes }];

    expect(listSaturdayTimes({ openingHours })).toEqual([
      '01-09T18:15',
      '01-09T18:30',
      '01-09T19:00',
      '01-09T21:00',
      '01-16T07:30',
    ]);
  },
);

it('keeps every delay for a pharmacy without hours', () => {
  const openingStatus = buildOpeningStatus({ state: 'unknown' });

  expect(listSaturdayTimes({ openingHours: [], openingStatus })).toHaveLength(
    6,
  );
});
