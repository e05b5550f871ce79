import { emailRules, newPasswordRules } from '../../src/utils/credentialRules';

const getFirstError = (rules, value) =>
  Object.values(rules.validate)
    .map(validate => validate(value))
    .find(result => result !== true);

it.each([' Camille@Example.com ', "o'neil+arnica@mail.example.fr"])(
  'accepts the email "%s"',
  email => {
    expect(getFirstError(emailRules, email)).toBeUndefined();
  },
);

it.each([
  'camille',
  'camille@example',
  'a b@example.com',
  'a@example..com',
  'a@b@example.com',
])('rejects the email "%s"', email => {
  expect(getFirstError(emailRules, email)).toBe(
    'Enter an email like name@example.com.',
  );
});

it.each([
  [9, 'a', 'Use at least 10 characters.'],
  [5, '🌼', 'Use at least 10 characters.'],
  [10, 'a', undefined],
  [256, '🌼', undefined],
  [257, 'a', 'Use 256 characters at most.'],
])(
  'a new password of %i times %s has the error %p',
  (count, character, expectedError) => {
    expect(getFirstError(newPasswordRules, character.repeat(count))).toBe(
      expectedError,
    );
  },
);
