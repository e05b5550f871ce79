import { minutesInHour } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';

import i18n from '../i18n';
import { formatDay, formatDayAndTime } from './dates';

const EXPIRY_WARNING_DAY_COUNT = 14;
const ESTIMATE_STEP_MINUTES = 5;

/** "Your prescription" or "Léo’s prescription". `profile` is undefined until profiles have loaded. */
export const formatPrescriptionName = profile => {
  if (!profile) {
    return i18n.t('prescriptions:name.unknown');
  }
  if (profile.relationship === 'self') {
    return i18n.t('prescriptions:name.self');
  }
  return i18n.t('prescriptions:name.dependant', { name: profile.firstName });
};

/** For example "Started today, 09:37". */
export const formatLastChange = ({ status, updatedAt }) =>
  i18n.t(
    [`prescriptions:lastChange.${status}`, 'prescriptions:lastChange.draft'],
    {
      time: formatDayAndTime(updatedAt),
    },
  );

export const formatReadyBy = readyBy =>
  i18n.t('prescriptions:estimate.readyBy', { time: formatDayAndTime(readyBy) });

/** Rounds up to five minutes, or from two hours on to the nearest hour. Opening hours never make days. */
export const formatPreparationTime = minutes =>
  minutes < 2 * minutesInHour
    ? i18n.t('durations.minutes', {
        count:
          Math.ceil(minutes / ESTIMATE_STEP_MINUTES) * ESTIMATE_STEP_MINUTES,
      })
    : i18n.t('durations.hours', { count: Math.round(minutes / minutesInHour) });

export const formatRenewalDue = renewalDueAt =>
  i18n.t('prescriptions:renewal.due', { day: formatDay(renewalDueAt) });

/** Returns the `tone` and `label` of the countdown to `validUntil`, which is the last valid day. */
export const describeValidity = (validUntil, now) => {
  const count = differenceInCalendarDays(parseISO(validUntil), now);
  if (count < 0) {
    return { tone: 'neutral', label: i18n.t('prescriptions:validity.expired') };
  }
  return {
    tone: count <= EXPIRY_WARNING_DAY_COUNT ? 'warning' : 'neutral',
    label:
      count === 0
        ? i18n.t('prescriptions:validity.lastDay')
        : i18n.t('prescriptions:validity.remaining', { count }),
  };
};
