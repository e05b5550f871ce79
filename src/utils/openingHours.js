import i18n from '../i18n';
import { formatWeekday, formatWeekdayAndDate } from './dates';
import { capitalizeText } from './text';

/** In display order. Weekday 0 is Sunday. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 0];
export const MAX_INTERVALS_PER_DAY = 6;

/** "Monday" or "Lundi", for the start of a line. */
export const formatWeekdayTitle = weekday =>
  capitalizeText(formatWeekday(weekday));

/** "Monday – Friday" for three consecutive days or more, otherwise "Tuesday, Thursday". */
export const formatWeekdays = weekdays => {
  const days = WEEKDAYS.filter(weekday => weekdays.includes(weekday));
  const span = WEEKDAYS.indexOf(days.at(-1)) - WEEKDAYS.indexOf(days[0]) + 1;
  const names = days.map(formatWeekday);
  return capitalizeText(
    days.length > 2 && span === days.length
      ? `${names[0]} – ${names.at(-1)}`
      : names.join(', '),
  );
};

export const getDayIntervals = (openingHours, weekday) =>
  openingHours
    .filter(row => row.weekday === weekday)
    .map(({ opens, closes }) => ({ opens, closes }));

const formatInterval = ({ opens, closes }) =>
  opens === '00:00' && closes === '24:00'
    ? i18n.t('pharmacies:opening.allDay')
    : `${opens}–${closes}`;

export const formatIntervals = intervals =>
  intervals.map(formatInterval).join(', ') ||
  i18n.t('pharmacies:opening.closed');

export const formatExceptionDates = ({ startDate, endDate }) =>
  capitalizeText(
    [...new Set([startDate, endDate])].map(formatWeekdayAndDate).join(' – '),
  );

/** Returns `{days, hours, isToday}` rows. Consecutive days with the same hours share one, except today. */
export const groupWeeklyHours = (openingHours, currentWeekday) => {
  const groups = [];
  for (const weekday of WEEKDAYS) {
    const day = formatWeekdayTitle(weekday);
    const hours = formatIntervals(getDayIntervals(openingHours, weekday));
    const isToday = weekday === currentWeekday;
    const lastGroup = groups.at(-1);
    if (lastGroup?.hours === hours && !lastGroup.isToday && !isToday) {
      lastGroup.dayRange[1] = day;
    } else {
      groups.push({ dayRange: [day], hours, isToday });
    }
  }
  return groups.map(({ dayRange, ...group }) => ({
    ...group,
    days: dayRange.join(' – '),
  }));
};
