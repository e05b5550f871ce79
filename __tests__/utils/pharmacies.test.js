import { formatDistance } from '../../src/utils/pharmacies';

it.each([
  [0, '50 m'],
  [340, '350 m'],
  [990, '1 km'],
  [1440, '1.4 km'],
  [27_600, '28 km'],
])('formats %i meters as %s', (meters, expected) => {
  expect(formatDistance(meters)).toBe(expected);
});
