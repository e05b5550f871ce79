import { randomUUID } from 'node:crypto';

export const buildProfile = overrides => ({
  id: randomUUID(),
  ownerId: randomUUID(),
  firstName: 'Léo',
  lastName: 'Martin',
  birthDate: '2018-05-23',
  relationship: 'child',
  ...overrides,
});

export const SELF_PROFILE = buildProfile({
  firstName: 'Camille',
  birthDate: '1985-09-12',
  relationship: 'self',
});
