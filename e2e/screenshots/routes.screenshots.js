// Opens every route and tab directly, captures it loading, failed, filled and offline, and audits
// it with axe. The files of each feature capture the states that take user actions.
import { PATIENT_LOGINS, PHARMACIST_LOGINS } from '../../dev/seed/logins';
import { listSeriousViolations } from '../support/accessibility';
import { expect, test } from '../support/fixtures';
import { relaunchApp } from '../support/phone';
import { failRequests, holdRequests } from '../support/requests';
import { captureScreen } from '../support/screenshots';
import {
  PATIENT_ROUTE_PARAMETERS,
  SIGNED_OUT_ROUTE_PARAMETERS,
  STAFF_ROUTE_PARAMETERS,
} from './routeParameters';

const DATA_ROUTES = /^\/(?!auth)/;
const LIGHT_ONLY = ['light'];

const ROLES = [
  { name: 'signed-out', parameters: SIGNED_OUT_ROUTE_PARAMETERS },
  {
    name: 'patient',
    login: PATIENT_LOGINS.camille,
    parameters: PATIENT_ROUTE_PARAMETERS,
  },
  {
    name: 'staff',
    login: PHARMACIST_LOGINS.sarah,
    parameters: STAFF_ROUTE_PARAMETERS,
  },
];

const listTabRoutes = async page => {
  await page.getByRole('tab').first().waitFor();
  return page.evaluate(() => {
    const [{ name, state }] = window.navigationRef.getRootState().routes;
    return state.routeNames.map(screen => ({
      label: screen,
      name,
      params: { screen },
    }));
  });
};

const listRoutes = async (page, factory, { login, parameters }) => {
  const { api } = await factory.signIn(login ?? PATIENT_LOGINS.camille);
  const patient = await factory.signIn(PATIENT_LOGINS.camille);
  const routes = login ? await listTabRoutes(page) : [];
  for (const [name, getParams] of Object.entries(parameters)) {
    routes.push({
      label: name,
      name,
      params: await getParams(api, patient.api),
    });
  }
  return routes;
};

const openRoute = (page, { name, params }) =>
  page.evaluate(route => window.navigationRef.reset({ routes: [route] }), {
    name,
    params,
  });

const getSkeleton = (page, translate) =>
  page.getByRole('progressbar', { name: translate('states.loading') });

test.describe.configure({ timeout: 600_000 });

for (const role of ROLES) {
  test(
    `${role.name} routes, filled`,
    { tag: '@fr' },
    async ({ factory, openApp, translate }) => {
      const page = await openApp({ user: role.login });

      for (const route of await listRoutes(page, factory, role)) {
        await openRoute(page, route);
        await page.waitForFunction(
          name => window.navigationRef.getCurrentRoute().name === name,
          route.label,
        );
        await expect(getSkeleton(page, translate)).toHaveCount(0);
        await captureScreen(page, route.label);
        expect.soft(await listSeriousViolations(page), route.label).toEqual([]);
      }
    },
  );
}

for (const role of ROLES.filter(({ login }) => login)) {
  const conditions = {
    loading: page => holdRequests(page, DATA_ROUTES),
    error: page => failRequests(page, DATA_ROUTES),
    offline: page => page.context().setOffline(true),
  };

  for (const [state, applyCondition] of Object.entries(conditions)) {
    test(`${role.name} routes, ${state}`, async ({ factory, openApp }) => {
      const page = await openApp({ user: role.login, reducedMotion: 'reduce' });
      const routes = await listRoutes(page, factory, role);
      await applyCondition(page);
      await relaunchApp(page);
      await page.getByRole('tab').first().waitFor();

      for (const route of routes) {
        await openRoute(page, route);
        await captureScreen(page, `${route.label}-${state}`, LIGHT_ONLY);
      }
    });
  }
}
