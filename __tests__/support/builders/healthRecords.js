import { randomUUID } from 'node:crypto';

import { SELF_PROFILE } from './profiles';

const buildRecord = fields => ({
  id: randomUUID(),
  profileId: SELF_PROFILE.id,
  revision: 1,
  updatedAt: '2025-01-04T08:00:00Z',
  ...fields,
});

export const buildAllergy = overrides =>
  buildRecord({
    type: 'allergy',
    substance: 'Penicillin',
    severity: 'moderate',
    notes: null,
    ...overrides,
  });

export const buildTreatment = overrides =>
  buildRecord({
    type: 'treatment',
    name: 'Amlodipine',
    dosage: '1 tablet',
    startDate: '2025-01-01',
    endDate: null,
    ...overrides,
  });

export const buildReminder = (times, overrides) => ({
  times,
  weekdays: [0, 1, 2, 3, 4, 5, 6],
  effectiveDate: '2025-01-01',
  ...overrides,
});

export const buildHealthEntry = overrides =>
  buildRecord({
    type: 'healthEntry',
    kind: 'weight',
    value: '64.2',
    recordedAt: '2025-01-04T12:00:00Z',
    ...overrides,
  });

export const buildHealthChanges = (items = [], overrides) => ({
  items,
  deletedProfileIds: [],
  serverTime: new Date().toISOString(),
  ...overrides,
});
