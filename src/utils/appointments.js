import i18n from '../i18n';
import { formatOffsetTime, formatWeekdayAndDate, getOffsetDate } from './dates';

export const SERVICE_ICONS = {
  vaccination: 'needle',
  screening: 'test-tube',
  follow_up: 'stethoscope',
  other: 'medical-bag',
};

/** `{day: "Tue 12 Jan", time: "10:30"}`, the values of a text about an offset time. */
export const formatDayAndTimeParts = offsetTime => ({
  day: formatWeekdayAndDate(getOffsetDate(offsetTime)),
  time: formatOffsetTime(offsetTime),
});

/** "Tue 12 Jan, 10:30". */
export const formatOffsetDayAndTime = offsetTime =>
  i18n.t('dates.dayAndTime', formatDayAndTimeParts(offsetTime));

/** "10:30–10:45". */
export const formatTimeRange = ({ startsAt, endsAt }) =>
  `${formatOffsetTime(startsAt)}–${formatOffsetTime(endsAt)}`;

export const formatServiceDuration = ({ durationMin }) =>
  i18n.t('durations.minutes', { count: durationMin });
