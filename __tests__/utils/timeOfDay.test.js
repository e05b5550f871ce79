import { parseTimeOfDay } from '../../src/utils/timeOfDay';

it.each([
  ['830', '08:30'],
  ['0830', '08:30'],
  ['8h30', '08:30'],
  [' 8 H 30 ', '08:30'],
  ['08:30', '08:30'],
  ['8.30', '08:30'],
  ['8', '08:00'],
  ['19', '19:00'],
  ['19h', '19:00'],
  ['130', '01:30'],
  ['0', '00:00'],
  ['2359', '23:59'],
])('reads %j as %s', (text, expected) => {
  expect(parseTimeOfDay(text)).toBe(expected);
});

it.each(['', 'noon', '8:3', '8:60', '25', '24:00', '12345', '-8'])(
  'rejects %j',
  text => {
    expect(parseTimeOfDay(text)).toBeNull();
  },
);

it.each([
  ['24', '24:00'],
  ['24:00', '24:00'],
  ['24:01', null],
])('reads %j as %s where the end of the day is allowed', (text, expected) => {
  expect(parseTimeOfDay(text, { allowsEndOfDay: true })).toBe(expected);
});
