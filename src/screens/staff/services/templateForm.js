import { getTodayDate } from '../../../utils/dates';
import { parseTimeOfDay } from '../../../utils/timeOfDay';

export const CAPACITY_RANGE = { min: 1, max: 50 };

export const buildFormValues = template => ({
  weekdays: template?.weekdays ?? [1, 2, 3, 4, 5],
  intervals: template?.intervals ?? [{ opens: '09:00', closes: '12:00' }],
  capacity: String(template?.capacity ?? 1),
  startDate: template?.startDate ?? getTodayDate(),
  hasEndDate: Boolean(template?.endDate),
  endDate: template?.endDate ?? '',
});

export const buildRequestBody = values => ({
  weekdays: [...values.weekdays].sort(),
  intervals: values.intervals.map(({ opens, closes }) => ({
    opens: parseTimeOfDay(opens),
    closes: parseTimeOfDay(closes, { allowsEndOfDay: true }),
  })),
  capacity: Number(values.capacity),
  startDate: values.startDate,
  endDate: values.hasEndDate ? values.endDate : null,
});

/** Returns null while the days, times or dates are incomplete. Capacity does not affect a preview. */
export const buildPreviewBody = values => {
  const body = { ...buildRequestBody(values), capacity: CAPACITY_RANGE.min };
  const isComplete =
    body.weekdays.length > 0 &&
    body.intervals.every(
      ({ opens, closes }) => opens && closes && opens !== closes,
    ) &&
    (body.endDate === null || body.endDate >= body.startDate);
  return isComplete ? body : null;
};
