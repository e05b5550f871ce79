import { createApi } from '@reduxjs/toolkit/query/react';

import { baseQuery } from './baseQuery';

export const TAG_TYPES = [
  'Account',
  'Advice',
  'FailedImage',
  'Home',
  'Loyalty',
  'Notification',
  'Pharmacy',
  'Prescription',
  'PrescriptionList',
  'Product',
  'Profile',
  'Reservation',
  'Reward',
];

export const baseApi = createApi({
  baseQuery,
  tagTypes: TAG_TYPES,
  // With the default, 'delayed', one slow upload would postpone every live update.
  invalidationBehavior: 'immediately',
  endpoints: () => ({}),
});
