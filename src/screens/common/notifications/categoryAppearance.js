export const CATEGORY_APPEARANCE = {
  prescriptions: { icon: 'file-document-outline', tone: 'primary' },
  appointments: { icon: 'calendar-check-outline', tone: 'success' },
  messages: { icon: 'message-text-outline', tone: 'info' },
  reservations: { icon: 'shopping-outline', tone: 'primary' },
  loyalty: { icon: 'star-four-points-outline', tone: 'warning' },
};
