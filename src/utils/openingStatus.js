import {
  daysInWeek,
  millisecondsInDay,
  millisecondsInMinute,
} from 'date-fns/constants';

import i18n from '../i18n';
import {
  formatOffsetTime,
  formatWeekday,
  formatWeekdayAndDate,
  getOffsetDate,
  getWeekday,
} from './dates';

const CLOSING_SOON_MS = 30 * millisecondsInMinute;

const translate = (key, values) => i18n.t(`pharmacies:opening.${key}`, values);

/** `change` names a group of texts under `opening`. */
const describeChange = (change, offsetTime, dayCount) => {
  const time = formatOffsetTime(offsetTime);
  if (dayCount <= 1) {
    return translate(`${change}.${dayCount === 0 ? 'today' : 'tomorrow'}`, {
      time,
    });
  }
  const date = getOffsetDate(offsetTime);
  const day =
    dayCount < daysInWeek
      ? formatWeekday(getWeekday(date))
      : formatWeekdayAndDate(date);
  return translate(`${change}.later`, { day, time });
};

/** Words the server's opening status as a `badge` (`{tone, label}`) and a `detail`. Either can be null. */
export const describeOpeningStatus = ({
  state,
  nextChangeAt,
  nextChangeInDays,
}) => {
  if (state === 'unknown') {
    return { badge: null, detail: translate('unknown') };
  }
  if (state === 'closed') {
    return {
      badge: { tone: 'danger', label: translate('closed') },
      detail:
        nextChangeAt && describeChange('opens', nextChangeAt, nextChangeInDays),
    };
  }

  const openBadge = { tone: 'success', label: translate('open') };
  if (!nextChangeAt) {
    return { badge: openBadge, detail: translate('allDay') };
  }
  const remainingMs = Date.parse(nextChangeAt) - Date.now();
  return {
    badge:
      remainingMs <= CLOSING_SOON_MS
        ? { tone: 'warning', label: translate('closingSoon') }
        : openBadge,
    // Within a day, the time alone is unambiguous, even past midnight.
    detail: describeChange(
      'closes',
      nextChangeAt,
      remainingMs < millisecondsInDay ? 0 : nextChangeInDays,
    ),
  };
};

/** "Open · Closes at 19:30", where there is no room for a badge. */
export const formatOpeningStatus = status => {
  const { badge, detail } = describeOpeningStatus(status);
  return [badge?.label, detail].filter(Boolean).join(' · ');
};

/** "Collect today until 19:30", or null when `status` has no next opening or closing. */
export const formatCollectionHours = ({
  state,
  nextChangeAt,
  nextChangeInDays,
}) =>
  nextChangeAt &&
  describeChange(
    state === 'open' ? 'collectUntil' : 'collectFrom',
    nextChangeAt,
    nextChangeInDays,
  );
