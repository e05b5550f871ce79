import { randomUUID } from 'node:crypto';

export const buildOpeningStatus = overrides => ({
  state: 'open',
  nextChangeAt: null,
  nextChangeInDays: null,
  validUntil: '2099-01-01T00:00:00Z',
  ...overrides,
});

export const buildPharmacy = overrides => ({
  id: randomUUID(),
  name: 'Pharmacie des Terreaux',
  street: '8 rue des Lilas',
  postcode: '69001',
  city: 'Lyon',
  phone: '04 65 71 20 14',
  lat: 45.7674,
  lng: 4.8335,
  timezone: 'Europe/Paris',
  offersApp: true,
  loyaltyEnabled: false,
  openingStatus: buildOpeningStatus(),
  distanceMeters: null,
  ...overrides,
});

export const buildPharmacyDetail = overrides =>
  buildPharmacy({
    today: '2027-01-09',
    openingHours: [],
    openingExceptions: [],
    ...overrides,
  });

export const buildOpeningException = overrides => ({
  id: randomUUID(),
  startDate: '2027-01-17',
  endDate: '2027-01-17',
  label: 'Stocktaking',
  intervals: [],
  ...overrides,
});

export const buildAdvice = overrides => ({
  id: randomUUID(),
  pharmacyId: randomUUID(),
  title: 'Getting through winter',
  body: 'Wash your hands.\n\nAir each room daily.',
  publishedAt: '2027-01-06T08:00:00Z',
  expiresAt: null,
  status: 'published',
  ...overrides,
});
