import { SELF_PROFILE } from './profiles';

export const buildHomeSummary = overrides => ({
  profiles: [SELF_PROFILE],
  activePrescriptions: [],
  dueRenewals: [],
  hasPrescriptions: false,
  upcomingAppointments: [],
  favouritePharmacy: null,
  unreadMessageCount: 0,
  readyReservations: [],
  loyaltyCard: null,
  ...overrides,
});
