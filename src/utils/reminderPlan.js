import { parseISO } from 'date-fns/parseISO';

import { addCalendarDays, getCalendarDate } from './dates';
import { getDoseKey, listDoseTimes } from './doses';
import { MAX_DATE } from './healthRecords';

// iOS keeps at most 64 pending notifications.
const MAX_REMINDER_COUNT = 60;
const EXPIRY_WARNING_COUNT = 6;

/** Stops past `MAX_REMINDER_COUNT`, which is enough to tell whether the plan is truncated. */
const listUpcomingTimestamps = (treatment, loggedKeys, now) => {
  const { id: treatmentId, startDate, endDate, reminder } = treatment;
  const timestamps = new Set();
  let date = [getCalendarDate(now), startDate, reminder.effectiveDate]
    .sort()
    .at(-1);
  while (
    timestamps.size <= MAX_REMINDER_COUNT &&
    date <= (endDate ?? MAX_DATE)
  ) {
    for (const time of listDoseTimes(treatment, date)) {
      // A local time that a clock change skips moves forward, and a repeated one is its first occurrence.
      const instant = parseISO(`${date}T${time}`);
      const isLogged = loggedKeys.has(getDoseKey({ treatmentId, date, time }));
      if (instant > now && !isLogged) {
        timestamps.add(instant.getTime());
      }
    }
    date = addCalendarDays(date, 1);
  }
  return [...timestamps];
};

/**
 * Returns the next notifications, one for all the doses of an instant: `{ timestamp, warnsOfExpiry }`.
 * When doses remain beyond the plan, its last entries ask the user to open the app, which extends it.
 */
export const buildReminderPlan = (treatments, logs, now) => {
  const loggedKeys = new Set(
    logs.filter(log => log.status !== 'pending').map(getDoseKey),
  );
  const timestamps = new Set(
    treatments
      .filter(treatment => treatment.reminder)
      .flatMap(treatment => listUpcomingTimestamps(treatment, loggedKeys, now)),
  );
  const isTruncated = timestamps.size > MAX_REMINDER_COUNT;

  return [...timestamps]
    .sort((first, second) => first - second)
    .slice(0, MAX_REMINDER_COUNT)
    .map((timestamp, index) => ({
      timestamp,
      warnsOfExpiry:
        isTruncated && index >= MAX_REMINDER_COUNT - EXPIRY_WARNING_COUNT,
    }));
};
