import { createApi } from '@reduxjs/toolkit/query/react';

import { baseQuery } from './baseQuery';

export const TAG_TYPES = [
  'AccessLog',
  'Account',
  'Advice',
  'Appointment',
  'Availability',
  'Consent',
  'FailedImage',
  'HealthRecord',
  'Home',
  'Loyalty',
  'Message',
  'Notification',
  'Pharmacy',
  'Prescription',
  'PrescriptionList',
  'Product',
  'Profile',
  'Reservation',
  'Reward',
  'SavedReply',
  'Thread',
  'ThreadList',
];

export const baseApi = createApi({
  baseQuery,
  tagTypes: TAG_TYPES,
  // With the default, 'delayed', one slow upload would postpone every live update.
  invalidationBehavior: 'immediately',
  endpoints: () => ({}),
});
