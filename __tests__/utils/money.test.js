import { formatAmount, parseAmount } from '../../src/utils/money';

it.each([
  ['23,80', 2380],
  ['23.80', 2380],
  ['19,99', 1999],
  ['1 234,50', 123450],
  ['1\u202f234,50 €', 123450],
  ['0,99', 99],
  [',5', 50],
  ['€7', 700],
])('parses %s as %i cents', (text, expectedCents) => {
  expect(parseAmount(text)).toBe(expectedCents);
});

it.each(['-5', '', ',', '1,234', '23 80', '1e3', '1.2.3'])(
  'refuses "%s"',
  text => {
    expect(parseAmount(text)).toBeNull();
  },
);

it('formats an amount that parses back', () => {
  expect(parseAmount(formatAmount(123450))).toBe(123450);
});
