import { formatFullName, formatInitials } from '../../src/utils/names';

describe.each([
  [{ firstName: 'élodie', lastName: 'Martin' }, 'élodie Martin', 'ÉM'],
  [{ firstName: '𠮷田', lastName: null }, '𠮷田', '𠮷'],
  [{}, '', ''],
])('%j', (person, expectedName, expectedInitials) => {
  it(`has the full name "${expectedName}"`, () => {
    expect(formatFullName(person)).toBe(expectedName);
  });

  it(`has the initials "${expectedInitials}"`, () => {
    expect(formatInitials(person)).toBe(expectedInitials);
  });
});
