import { formatWeekdays } from '../../src/utils/openingHours';

it.each([
  [[1, 2, 3, 4, 5], 'Monday – Friday'],
  [[0, 5, 6], 'Friday – Sunday'],
  [[0, 1, 2], 'Monday, Tuesday, Sunday'],
  [[2, 1], 'Monday, Tuesday'],
  [[6], 'Saturday'],
])('formats the weekdays %j as "%s"', (weekdays, expected) => {
  expect(formatWeekdays(weekdays)).toBe(expected);
});
