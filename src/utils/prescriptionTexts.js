import i18n from '../i18n';
import { formatDayAndTime } from './dates';

/** "Your prescription" or "Léo’s prescription". `profile` is undefined until profiles have loaded. */
export const formatPrescriptionName = profile => {
  if (!profile) {
    return i18n.t('prescriptions:name.unknown');
  }
  if (profile.relationship === 'self') {
    return i18n.t('prescriptions:name.self');
  }
  // French elides "de" before a vowel: "Ordonnance d’Odile".
  const context = /^[aeiouàâéèêîïô]/i.test(profile.firstName)
    ? 'vowel'
    : undefined;
  return i18n.t('prescriptions:name.dependant', {
    name: profile.firstName,
    context,
  });
};

/** For example "Started today, 09:37". */
export const formatLastChange = ({ status, updatedAt }) =>
  i18n.t(
    [`prescriptions:lastChange.${status}`, 'prescriptions:lastChange.draft'],
    {
      time: formatDayAndTime(updatedAt),
    },
  );
