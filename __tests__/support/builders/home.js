import { SELF_PROFILE } from './profiles';

export const buildHomeSummary = overrides => ({
  profiles: [SELF_PROFILE],
  activePrescriptions: [],
  favouritePharmacy: null,
  readyReservations: [],
  loyaltyCard: null,
  ...overrides,
});
