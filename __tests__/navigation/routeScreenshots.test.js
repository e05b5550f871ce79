import {
  PATIENT_ROUTE_PARAMETERS,
  SIGNED_OUT_ROUTE_PARAMETERS,
  STAFF_ROUTE_PARAMETERS,
} from '../../e2e/screenshots/routeParameters';
import { SIGNED_OUT_ROUTES } from '../../src/navigation/AuthNavigator';
import { PATIENT_ROUTES, STAFF_ROUTES } from '../../src/navigation/routes';

it('has a screenshot for every registered route', () => {
  const registeredNames = Object.keys({
    ...SIGNED_OUT_ROUTES,
    ...PATIENT_ROUTES,
    ...STAFF_ROUTES,
  });

  const capturedNames = Object.keys({
    ...SIGNED_OUT_ROUTE_PARAMETERS,
    ...PATIENT_ROUTE_PARAMETERS,
    ...STAFF_ROUTE_PARAMETERS,
  });

  expect(capturedNames.sort()).toEqual(registeredNames.sort());
});
