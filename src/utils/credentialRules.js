// react-hook-form rules for the credentials that the server checks again.
import i18n from '../i18n';
import { countCharacters } from './text';

export const CODE_LENGTH = 6;
export const MIN_PASSWORD_LENGTH = 10;
const MAX_PASSWORD_LENGTH = 256;
const MAX_EMAIL_LENGTH = 254;
const EMAIL_PATTERN = /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/;

const validateMaxLength = (text, count) =>
  countCharacters(text) <= count || i18n.t('validation.maxLength', { count });

export const emailRules = {
  validate: {
    required: email =>
      email.trim() !== '' || i18n.t('validation.emailRequired'),
    maxLength: email => validateMaxLength(email.trim(), MAX_EMAIL_LENGTH),
    pattern: email =>
      EMAIL_PATTERN.test(email.trim()) || i18n.t('validation.emailInvalid'),
  },
};

export const currentPasswordRules = {
  validate: {
    required: password =>
      password !== '' || i18n.t('validation.passwordRequired'),
    maxLength: password => validateMaxLength(password, MAX_PASSWORD_LENGTH),
  },
};

export const newPasswordRules = {
  validate: {
    minLength: password =>
      countCharacters(password) >= MIN_PASSWORD_LENGTH ||
      i18n.t('validation.minLength', { count: MIN_PASSWORD_LENGTH }),
    maxLength: password => validateMaxLength(password, MAX_PASSWORD_LENGTH),
  },
};

export const codeRules = {
  validate: code =>
    code.length === CODE_LENGTH ||
    i18n.t('validation.codeIncomplete', { count: CODE_LENGTH }),
};
