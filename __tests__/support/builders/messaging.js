import { randomUUID } from 'node:crypto';

const SENT_AT = '2027-01-04T12:00:00Z';

export const buildThread = overrides => ({
  id: randomUUID(),
  patientId: randomUUID(),
  pharmacyId: randomUUID(),
  chatRef: `thread:${randomUUID()}`,
  patientName: { firstName: 'Camille', lastName: 'Martin' },
  patientReadCount: 1,
  staffReadCount: 1,
  messageCount: 1,
  needsReply: false,
  lastMessageAt: SENT_AT,
  ...overrides,
});

export const buildThreadSummary = thread => ({
  ...thread,
  pharmacyName: 'Pharmacie des Terreaux',
  preview: 'Hello',
  isLastFromStaff: true,
  unreadCount: 0,
});

export const buildMessage = overrides => ({
  id: randomUUID(),
  sequenceNumber: 1,
  isFromStaff: false,
  authorName: null,
  text: 'Hello',
  hasImage: false,
  reference: null,
  createdAt: SENT_AT,
  ...overrides,
});
