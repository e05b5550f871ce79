import { randomUUID } from 'node:crypto';

import { buildPharmacy } from './pharmacies';
import { SELF_PROFILE } from './profiles';

const SENT_AT = '2027-01-04T08:12:00Z';

const buildCommonFields = ({ status = 'sent' } = {}) => ({
  id: randomUUID(),
  status,
  note: null,
  rejectReason: null,
  pages: [{ id: randomUUID(), order: 1 }],
  events: [{ status, createdAt: SENT_AT }],
  notices: [],
  readyBy: null,
  sentAt: SENT_AT,
  updatedAt: SENT_AT,
});

export const buildPrescription = overrides => {
  const pharmacy = overrides?.status === 'stored' ? null : buildPharmacy();
  return {
    ...buildCommonFields(overrides),
    profileId: SELF_PROFILE.id,
    pharmacy,
    pharmacyId: pharmacy?.id ?? null,
    title: null,
    pickupCode: overrides?.status === 'ready' ? '7KP4M3XD' : null,
    validUntil: null,
    renewalWeeks: null,
    renewalDueAt: null,
    createdAt: SENT_AT,
    ...overrides,
  };
};

export const buildStaffPrescription = overrides => ({
  ...buildCommonFields(overrides),
  patient: { firstName: 'Odile', lastName: 'Martin', birthDate: '1951-02-14' },
  handlerName: null,
  isRepeat: false,
  allowedStatuses: ['received'],
  ...overrides,
});

/** Returns the list row of a patient's or a pharmacist's prescription. */
export const buildSummary = prescription => ({
  ...prescription,
  pharmacyName: prescription.pharmacy?.name ?? null,
  pageCount: prescription.pages.length,
  firstPageId: prescription.pages[0]?.id ?? null,
});
