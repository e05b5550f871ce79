import { randomUUID } from 'node:crypto';

import { buildPharmacy } from './pharmacies';
import { SELF_PROFILE } from './profiles';

export const buildService = overrides => ({
  id: randomUUID(),
  pharmacyId: randomUUID(),
  name: 'Flu vaccination',
  category: 'vaccination',
  durationMin: 15,
  preparationNotes: null,
  active: true,
  nextFreeAt: null,
  templates: [],
  ...overrides,
});

export const buildSlot = overrides => ({
  id: randomUUID(),
  serviceId: randomUUID(),
  startsAt: '2099-01-13T09:00:00+01:00',
  cancelUntil: '2099-01-13T07:00:00+01:00',
  capacity: 1,
  booked: 0,
  ...overrides,
});

export const buildAppointment = overrides => ({
  id: randomUUID(),
  slotId: randomUUID(),
  profileId: SELF_PROFILE.id,
  status: 'booked',
  isCancelledByPharmacy: false,
  startsAt: '2099-01-13T09:00:00+01:00',
  endsAt: '2099-01-13T09:15:00+01:00',
  cancelUntil: '2099-01-13T07:00:00+01:00',
  profile: SELF_PROFILE,
  service: buildService(),
  pharmacy: buildPharmacy(),
  ...overrides,
});
