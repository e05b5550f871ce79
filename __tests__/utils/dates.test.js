import i18n from '../../src/i18n';
import {
  formatCalendarDate,
  formatDay,
  formatDayAndTime,
  formatDuration,
  getAge,
  getTodayDate,
} from '../../src/utils/dates';

const buildInstant = localDateTime => new Date(localDateTime).toISOString();

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-03-01T00:30') });
  return i18n.changeLanguage('en');
});

it.each([
  ['2027-03-01T23:59', 'today'],
  ['2027-02-28T23:59', 'yesterday'],
  ['2027-03-02T00:00', 'tomorrow'],
  ['2027-02-14T12:00', '14 Feb'],
  ['2026-12-14T12:00', '14 Dec 2026'],
])('formatDay formats %s as "%s"', (localDateTime, expected) => {
  expect(formatDay(buildInstant(localDateTime))).toBe(expected);
});

it.each([
  ['en', 'today, 21:05'],
  ['fr', 'aujourd’hui, 21:05'],
])('formatDayAndTime in %s gives "%s"', async (language, expected) => {
  await i18n.changeLanguage(language);

  expect(formatDayAndTime(buildInstant('2027-03-01T21:05'))).toBe(expected);
});

it.each([
  ['en', '14 Feb 1951'],
  ['fr', '14 févr. 1951'],
  ['fr-CA', '14 févr. 1951'],
  ['de', '14 Feb 1951'],
])('formatCalendarDate in %s gives "%s"', async (language, expected) => {
  await i18n.changeLanguage(language);

  expect(formatCalendarDate('1951-02-14')).toBe(expected);
});

it.each([
  [-2, '0 min'],
  [59.9, '59 min'],
  [60, '1 h'],
  [1439, '23 h'],
  [2880, '2 d'],
])('formatDuration formats %d minutes as "%s"', (minutes, expected) => {
  expect(formatDuration(minutes)).toBe(expected);
});

it.each([
  ['2019-03-01', 8],
  ['2019-03-02', 7],
  ['2020-02-29', 7],
])('getAge of %s is %i', (birthDate, expected) => {
  expect(getAge(birthDate)).toBe(expected);
});

it.each(['00:30', '23:30'])('getTodayDate gives the local date at %s', time => {
  jest.setSystemTime(new Date(`2027-03-01T${time}`));

  expect(getTodayDate()).toBe('2027-03-01');
});
