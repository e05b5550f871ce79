// Metro does not tree-shake, so date-fns is imported one function at a time.
import { addDays } from 'date-fns/addDays';
import { daysInWeek, minutesInDay, minutesInHour } from 'date-fns/constants';
import { differenceInYears } from 'date-fns/differenceInYears';
import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { isTomorrow } from 'date-fns/isTomorrow';
import { isYesterday } from 'date-fns/isYesterday';
import { enGB } from 'date-fns/locale/en-GB';
import { fr } from 'date-fns/locale/fr';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import i18n from '../i18n';
import { capitalizeText } from './text';

const LOCALES = { en: enGB, fr };

const formatInLocale = (date, pattern) =>
  format(date, pattern, { locale: LOCALES[i18n.resolvedLanguage] });

/** "09:12", in the phone's time zone. */
export const formatTime = instant => formatInLocale(instant, 'HH:mm');

/** "today", "yesterday", "tomorrow", "14 Dec", or "14 Dec 2024" in another year. */
export const formatDay = instant => {
  if (isToday(instant)) {
    return i18n.t('dates.today');
  }
  if (isYesterday(instant)) {
    return i18n.t('dates.yesterday');
  }
  if (isTomorrow(instant)) {
    return i18n.t('dates.tomorrow');
  }
  return formatInLocale(instant, isThisYear(instant) ? 'd MMM' : 'd MMM yyyy');
};

/** "today, 09:12". */
export const formatDayAndTime = instant =>
  i18n.t('dates.dayAndTime', {
    day: formatDay(instant),
    time: formatTime(instant),
  });

/**
 * "14 Feb 1951" for "1951-02-14". `parseISO` reads a date without a time as
 * local; `new Date` would read it as UTC and shift it west of Greenwich.
 */
export const formatCalendarDate = calendarDate =>
  formatInLocale(parseISO(calendarDate), 'd MMM yyyy');

/** "42 min", "3 h" or "2 d", rounded down. */
export const formatDuration = minutes => {
  if (minutes >= minutesInDay) {
    return i18n.t('durations.days', {
      count: Math.floor(minutes / minutesInDay),
    });
  }
  if (minutes >= minutesInHour) {
    return i18n.t('durations.hours', {
      count: Math.floor(minutes / minutesInHour),
    });
  }
  return i18n.t('durations.minutes', {
    count: Math.max(0, Math.floor(minutes)),
  });
};

/** Full years since `birthDate` ("YYYY-MM-DD"). */
export const getAge = birthDate =>
  differenceInYears(new Date(), parseISO(birthDate));

/** The date of `instant` in the phone's time zone, as "YYYY-MM-DD". */
export const getCalendarDate = instant => format(instant, 'yyyy-MM-dd');

/** The phone's current date as "YYYY-MM-DD". */
export const getTodayDate = () => getCalendarDate(new Date());

/** "Monday" for 1. Weekday 0 is Sunday. */
export const formatWeekday = weekday =>
  LOCALES[i18n.resolvedLanguage].localize.day(weekday);

/** "Tue 12 Jan" for "2027-01-12". */
export const formatWeekdayAndDate = calendarDate =>
  formatInLocale(parseISO(calendarDate), 'EEE d MMM');

export const getWeekday = calendarDate => parseISO(calendarDate).getDay();

export const getDayOfMonth = calendarDate => parseISO(calendarDate).getDate();

/** "Mon" for 1. */
export const formatShortWeekday = weekday =>
  LOCALES[i18n.resolvedLanguage].localize.day(weekday, {
    width: 'abbreviated',
  });

const formatAsTitle = (calendarDate, pattern) =>
  capitalizeText(formatInLocale(parseISO(calendarDate), pattern));

/** "January 2027" for "2027-01-12". */
export const formatMonth = calendarDate =>
  formatAsTitle(calendarDate, 'LLLL yyyy');

/** "Tuesday 12 January" for "2027-01-12", followed by the year if that is not the current one. */
export const formatLongDate = calendarDate =>
  formatAsTitle(
    calendarDate,
    isThisYear(parseISO(calendarDate)) ? 'EEEE d MMMM' : 'EEEE d MMMM yyyy',
  );

export const addCalendarDays = (calendarDate, dayCount) =>
  getCalendarDate(addDays(parseISO(calendarDate), dayCount));

/** The dates from Monday to Sunday of the week that contains `calendarDate`. */
export const listWeekDates = calendarDate => {
  const monday = getCalendarDate(startOfISOWeek(parseISO(calendarDate)));
  return Array.from({ length: daysInWeek }, (_, index) =>
    addCalendarDays(monday, index),
  );
};

// An offset time is an RFC 3339 string with a pharmacy's UTC offset. It is shown
// as sent, whatever the phone's time zone.

/** "08:30" for "2027-01-11T08:30:00+01:00". */
export const formatOffsetTime = offsetTime => offsetTime.slice(11, 16);

/** "2027-01-11" for "2027-01-11T08:30:00+01:00". */
export const getOffsetDate = offsetTime => offsetTime.slice(0, 10);

/** `{day: "Tue 12 Jan", time: "10:30"}`, the values of a text about an offset time. */
export const formatDayAndTimeParts = offsetTime => ({
  day: formatWeekdayAndDate(getOffsetDate(offsetTime)),
  time: formatOffsetTime(offsetTime),
});

/** "Tue 12 Jan, 10:30". */
export const formatOffsetDayAndTime = offsetTime =>
  i18n.t('dates.dayAndTime', formatDayAndTimeParts(offsetTime));
