import i18n from '../i18n';

export const MAX_PROFILE_COUNT = 20;
export const MAX_NAME_LENGTH = 100;
export const MIN_BIRTH_DATE = '1900-01-01';
export const DEPENDANT_RELATIONSHIPS = ['child', 'partner', 'parent', 'other'];

/** "Me" for the account holder, otherwise the first name. */
export const formatShortName = profile =>
  profile.relationship === 'self' ? i18n.t('profiles:me') : profile.firstName;

/** Returns JSON `data` without the profile and its records, in whichever list they are. */
export const omitProfileItems = (data, profileId) => {
  if (Array.isArray(data)) {
    return data
      .filter(item => item?.id !== profileId && item?.profileId !== profileId)
      .map(item => omitProfileItems(item, profileId));
  }
  if (data === null || typeof data !== 'object') {
    return data;
  }
  return Object.fromEntries(
    Object.entries(data).map(([key, value]) => [
      key,
      omitProfileItems(value, profileId),
    ]),
  );
};
