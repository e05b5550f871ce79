import { randomUUID } from 'node:crypto';

export const buildNotification = overrides => ({
  id: randomUUID(),
  kind: 'prescription_status',
  category: 'prescriptions',
  targetId: randomUUID(),
  text: 'Your prescription status changed.',
  isRead: false,
  createdAt: '2027-01-04T08:12:00Z',
  ...overrides,
});
