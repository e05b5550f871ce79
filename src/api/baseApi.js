import { createApi } from '@reduxjs/toolkit/query/react';

import { baseQuery } from './baseQuery';

export const TAG_TYPES = [
  'Account',
  'AccessLog',
  'Advice',
  'Consent',
  'FailedImage',
  'HealthRecord',
  'Home',
  'Notification',
  'Pharmacy',
  'Prescription',
  'PrescriptionList',
  'Profile',
];

export const baseApi = createApi({
  baseQuery,
  tagTypes: TAG_TYPES,
  // With the default, 'delayed', one slow upload would postpone every live update.
  invalidationBehavior: 'immediately',
  endpoints: () => ({}),
});
