import { randomUUID } from 'node:crypto';

export const buildPatient = overrides => ({
  id: randomUUID(),
  email: 'camille@example.com',
  role: 'patient',
  language: 'en',
  pharmacyId: null,
  pharmacyName: null,
  firstName: null,
  lastName: null,
  createdAt: '2027-01-04T08:00:00Z',
  ...overrides,
});

export const buildPharmacist = overrides =>
  buildPatient({
    email: 'sarah@example.com',
    role: 'pharmacist',
    pharmacyId: randomUUID(),
    pharmacyName: 'Pharmacie des Terreaux',
    firstName: 'Sarah',
    lastName: 'Benali',
    ...overrides,
  });

export const buildSession = (user, overrides) => ({
  user,
  accessToken: 'access-token',
  refreshToken: 'refresh-token',
  ...overrides,
});
