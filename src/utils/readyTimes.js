import { addMinutes } from 'date-fns/addMinutes';
import { minutesInDay } from 'date-fns/constants';
import { parseISO } from 'date-fns/parseISO';
import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';

import {
  addCalendarDays,
  formatOffsetTime,
  getOffsetDate,
  getWeekday,
} from './dates';
import { getDayIntervals } from './openingHours';

const DELAYS_IN_MINUTES = [15, 30, 60, 180, minutesInDay, 2 * minutesInDay];
// The server accepts a time within 30 days.
const MAX_DAYS_AHEAD = 28;

const listIntervals = ({ openingHours, openingExceptions }, date) =>
  openingExceptions.find(
    ({ startDate, endDate }) => startDate <= date && date <= endDate,
  )?.intervals ?? getDayIntervals(openingHours, getWeekday(date));

/** Returns each opening from yesterday's on as `{ start, end }`, in epoch milliseconds. */
const listOpenPeriods = pharmacy => {
  const { nextChangeAt } = pharmacy.openingStatus;
  const parseLocalTime = (date, time) => parseISO(`${date}T${time}`).getTime();
  // Zero on a phone in the pharmacy's time zone.
  const zoneDifferenceMs =
    Date.parse(nextChangeAt) -
    parseLocalTime(getOffsetDate(nextChangeAt), formatOffsetTime(nextChangeAt));

  return Array.from({ length: MAX_DAYS_AHEAD + 2 }, (_, index) =>
    addCalendarDays(pharmacy.today, index - 1),
  )
    .flatMap(date =>
      listIntervals(pharmacy, date).map(({ opens, closes }) => {
        const closingDate = closes < opens ? addCalendarDays(date, 1) : date;
        return {
          start: parseLocalTime(date, opens) + zoneDifferenceMs,
          end: parseLocalTime(closingDate, closes) + zoneDifferenceMs,
        };
      }),
    )
    .sort((first, second) => first.start - second.start);
};

/**
 * Returns the times that staff can announce, each once: `{ readyBy, delayMinutes }`. A delay that ends
 * while `pharmacy` is closed gives its next opening instead, with a `delayMinutes` of null.
 */
export const listReadyTimes = (pharmacy, now) => {
  // `nextChangeAt` is null for a pharmacy that never closes or has given no hours.
  const periods = pharmacy.openingStatus.nextChangeAt
    ? listOpenPeriods(pharmacy)
    : [];

  return DELAYS_IN_MINUTES.map(delayMinutes => {
    const time = roundToNearestMinutes(addMinutes(now, delayMinutes), {
      nearestTo: 5,
      roundingMethod: 'ceil',
    });
    const period = periods.find(({ end }) => end > time);
    return period?.start > time
      ? { readyBy: new Date(period.start).toISOString(), delayMinutes: null }
      : { readyBy: time.toISOString(), delayMinutes };
  }).filter(
    ({ readyBy }, index, times) => readyBy !== times[index - 1]?.readyBy,
  );
};
