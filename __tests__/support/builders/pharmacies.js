import { randomUUID } from 'node:crypto';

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
  ...overrides,
});
