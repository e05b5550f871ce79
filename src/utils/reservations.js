import i18n from '../i18n';
import { formatOffsetTime, formatWeekdayAndDate, getOffsetDate } from './dates';

export const OPEN_STATUSES = ['requested', 'preparing', 'ready'];
export const CLOSED_STATUSES = ['collected', 'expired', 'cancelled'];

export const STATUS_APPEARANCE = {
  requested: { tone: 'info', icon: 'send-outline' },
  preparing: { tone: 'primary', icon: 'progress-clock' },
  ready: { tone: 'success', icon: 'check-circle' },
  collected: { tone: 'neutral', icon: 'shopping-outline' },
  expired: { tone: 'neutral', icon: 'clock-remove-outline' },
  cancelled: { tone: 'neutral', icon: 'close-circle-outline' },
};

export const isOpen = reservation => OPEN_STATUSES.includes(reservation.status);

/** "Thu 14 Jan, 09:30", at the pharmacy. Null for a reservation that was never ready. */
export const formatCollectBy = ({ collectBy }) =>
  collectBy &&
  i18n.t('dates.dayAndTime', {
    day: formatWeekdayAndDate(getOffsetDate(collectBy)),
    time: formatOffsetTime(collectBy),
  });

export const formatLine = ({ qty, name }) => `${qty} × ${name}`;

export const formatCustomerName = name =>
  name || i18n.t('reservations:unnamedCustomer');
