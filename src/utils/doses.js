import { addCalendarDays, getWeekday } from './dates';

export const MAX_DOSE_TIME_COUNT = 12;
const HISTORY_DAY_COUNT = 7;

/** Identifies a dose, and its log. */
export const getDoseKey = ({ treatmentId, date, time }) =>
  `${treatmentId} ${date} ${time}`;

/** The last seven dates, ending with `today`. */
export const listHistoryDates = today =>
  Array.from({ length: HISTORY_DAY_COUNT }, (_, index) =>
    addCalendarDays(today, index + 1 - HISTORY_DAY_COUNT),
  );

/** The "HH:MM" times at which `treatment` is due on `date`. */
export const listDoseTimes = ({ startDate, endDate, reminder }, date) => {
  const isDue =
    reminder &&
    date >= startDate &&
    date >= reminder.effectiveDate &&
    (!endDate || date <= endDate) &&
    reminder.weekdays.includes(getWeekday(date));
  return isDue ? reminder.times : [];
};

const listTreatmentDoses = (treatment, logs, date) => {
  const statusByTime = new Map([
    ...listDoseTimes(treatment, date).map(time => [time, 'pending']),
    ...logs
      .filter(log => log.treatmentId === treatment.id && log.date === date)
      .filter(log => log.status !== 'pending')
      .map(log => [log.time, log.status]),
  ]);
  return [...statusByTime].map(([time, status]) => ({
    treatmentId: treatment.id,
    treatment,
    date,
    time,
    status,
  }));
};

/** The doses of `date` in order of time. A logged dose stays listed after its reminder has changed. */
export const listDoses = (treatments, logs, date) =>
  treatments
    .flatMap(treatment => listTreatmentDoses(treatment, logs, date))
    .sort(
      (first, second) =>
        first.time.localeCompare(second.time) ||
        first.treatment.name.localeCompare(second.treatment.name),
    );

export const countDoses = (doses, status) =>
  doses.filter(dose => dose.status === status).length;
