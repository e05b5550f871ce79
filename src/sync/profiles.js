import { enqueueEntry } from './outbox/entries';

/** Creates or edits a profile. It applies at once and reaches the server through the outbox. */
export const saveProfile = (
  profileId,
  { firstName, lastName, birthDate, relationship },
) =>
  enqueueEntry('profile', {
    profileId,
    fields: {
      firstName: firstName.trim(),
      lastName: lastName.trim(),
      birthDate,
      relationship,
    },
  });
