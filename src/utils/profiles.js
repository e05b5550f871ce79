import i18n from '../i18n';

export const MAX_PROFILE_COUNT = 20;
export const MAX_NAME_LENGTH = 100;
export const MIN_BIRTH_DATE = '1900-01-01';
export const DEPENDANT_RELATIONSHIPS = ['child', 'partner', 'parent', 'other'];

/** "Me" for the account holder, otherwise the first name. */
export const formatShortName = profile =>
  profile.relationship === 'self' ? i18n.t('profiles:me') : profile.firstName;
