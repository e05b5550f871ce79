import { accountRoutes } from './accountRoutes';
import { appointmentRoutes } from './appointmentRoutes';
import { healthRoutes } from './healthRoutes';
import { loyaltyRoutes } from './loyaltyRoutes';
import { messagingRoutes } from './messagingRoutes';
import { pharmacyRoutes } from './pharmacyRoutes';
import { prescriptionRoutes } from './prescriptionRoutes';
import { shopRoutes } from './shopRoutes';

/**
 * Each feature gives `patient` and `staff` (route name to screen), and
 * `notifications` (notification kind to a function from the target id to a route).
 */
const FEATURE_ROUTES = [
  accountRoutes,
  appointmentRoutes,
  healthRoutes,
  loyaltyRoutes,
  messagingRoutes,
  pharmacyRoutes,
  prescriptionRoutes,
  shopRoutes,
];

const mergeRoutes = group =>
  Object.assign({}, ...FEATURE_ROUTES.map(routes => routes[group]));

export const PATIENT_ROUTES = mergeRoutes('patient');
export const STAFF_ROUTES = mergeRoutes('staff');
export const NOTIFICATION_ROUTES = mergeRoutes('notifications');
