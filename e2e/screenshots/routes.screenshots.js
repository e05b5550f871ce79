// Opens every route and tab directly, and captures it in each of STATES. The files of each feature
// capture the states that take user actions.
import { createUniqueSuffix } from '../../dev/factories/uniqueSuffix';
import { PATIENT_LOGINS, PHARMACIST_LOGINS } from '../../dev/seed/logins';
import { expect, test } from '../support/fixtures';
import { relaunchApp, submitSignIn } from '../support/phone';
import { failRequests, holdRequests } from '../support/requests';
import { captureScreen } from '../support/screenshots';
import { createLongContentAccounts } from './longContent';
import {
  needsRecord,
  PATIENT_ROUTE_PARAMETERS,
  SIGNED_OUT_ROUTE_PARAMETERS,
  STAFF_ROUTE_PARAMETERS,
} from './routeParameters';

const DATA_ROUTES = /^\/(?!auth)/;
const LIGHT_ONLY = ['light'];
const ROUTE_PATTERN = new RegExp(process.env.ROUTES ?? '');

const ROLE_PARAMETERS = {
  patient: PATIENT_ROUTE_PARAMETERS,
  pharmacist: STAFF_ROUTE_PARAMETERS,
};

const signInSeedAccounts = async ({ factory }) => ({
  patient: await factory.signIn(PATIENT_LOGINS.camille),
  pharmacist: await factory.signIn(PHARMACIST_LOGINS.sarah),
});

const createEmptyAccounts = async ({ factory }) => {
  const pharmacy = await factory.createPharmacy({
    name: 'Pharmacie Nouvelle',
    phone: '',
    openingHours: '',
    lat: 46.3,
  });
  const patient = await factory.createPatient({ hasProfile: false });
  await patient.api.put('/account/favourite-pharmacy', {
    pharmacyId: pharmacy.id,
  });
  return { patient, pharmacist: await factory.createPharmacist({ pharmacy }) };
};

const waitForTabs = page => page.getByRole('tab').first().waitFor();

const openRoute = async (page, { label, ...route }) => {
  await page.evaluate(
    routes => window.navigationRef.reset({ routes }),
    [route],
  );
  await page.waitForFunction(
    name => window.navigationRef.getCurrentRoute().name === name,
    label,
  );
};

const waitForContent = (page, translate) =>
  expect(
    page.getByRole('progressbar', { name: translate('states.loading') }),
  ).toHaveCount(0);

const restartApp = async page => {
  await relaunchApp(page);
  await waitForTabs(page);
};

/** Opens `routes` first, so that each saves what it keeps for offline use. */
const restartOffline = async (page, routes, translate) => {
  for (const route of routes) {
    await openRoute(page, route);
    await waitForContent(page, translate);
  }
  await page.context().setOffline(true);
  await restartApp(page);
};

/** A state has the seed's data and a working network, unless it says otherwise. */
const STATES = {
  filled: { tag: '@fr' },
  empty: { getAccounts: createEmptyAccounts },
  long: { getAccounts: createLongContentAccounts },
  loading: {
    beforeSignIn: page => holdRequests(page, DATA_ROUTES),
    // Otherwise the requests of earlier routes time out.
    beforeRoute: restartApp,
  },
  error: { beforeSignIn: page => failRequests(page, DATA_ROUTES) },
  offline: { afterSignIn: restartOffline },
};

const listTabRoutes = page =>
  page.evaluate(() => {
    const [{ name, state }] = window.navigationRef.getRootState().routes;
    return state.routeNames.map(screen => ({
      label: screen,
      name,
      params: { screen },
    }));
  });

const listStackRoutes = (entries, ...apiClients) =>
  Promise.all(
    entries.map(async ([name, getParams]) => ({
      label: name,
      name,
      params: await getParams(...apiClients),
    })),
  );

const selectRoutes = routes =>
  routes.filter(({ label }) => ROUTE_PATTERN.test(label));

const searchWithoutMatch = async page => {
  // A repeated search would be answered from the cache.
  const search = createUniqueSuffix();
  await Promise.all([
    page.waitForResponse(response => {
      const request = response.request();
      return `${request.url()} ${request.postData()}`.includes(search);
    }),
    page.getByRole('searchbox').fill(search),
  ]);
};

test.describe.configure({ timeout: 600_000 });

test('signed-out routes', { tag: '@fr' }, async ({ openApp }) => {
  const page = await openApp();
  await page.getByRole('button').first().waitFor();
  const routes = await listStackRoutes(
    Object.entries(SIGNED_OUT_ROUTE_PARAMETERS),
  );

  for (const route of selectRoutes(routes)) {
    await openRoute(page, route);
    await captureScreen(page, `${route.label}-filled`);
  }
});

for (const [role, parameters] of Object.entries(ROLE_PARAMETERS)) {
  for (const [state, options] of Object.entries(STATES)) {
    const { getAccounts = signInSeedAccounts, tag, ...hooks } = options;
    const colorSchemes = state === 'filled' ? undefined : LIGHT_ONLY;
    const entries = Object.entries(parameters).filter(
      ([, getParams]) => state !== 'empty' || !needsRecord(getParams),
    );

    test(
      `${role} routes, ${state}`,
      { tag },
      async ({ database, factory, locale, openApp, translate }) => {
        const accounts = await getAccounts({ database, factory });
        const user = accounts[role];
        const page = await openApp({ reducedMotion: 'reduce' });
        await hooks.beforeSignIn?.(page);
        await submitSignIn(page, user, locale);
        await waitForTabs(page);
        const routes = selectRoutes([
          ...(await listTabRoutes(page)),
          ...(await listStackRoutes(entries, user.api, accounts.patient.api)),
        ]);
        await hooks.afterSignIn?.(page, routes, translate);

        for (const route of routes) {
          await hooks.beforeRoute?.(page);
          await openRoute(page, route);
          if (state !== 'loading') {
            await waitForContent(page, translate);
          }
          await captureScreen(page, `${route.label}-${state}`, colorSchemes);

          if (
            state === 'filled' &&
            (await page.getByRole('searchbox').isVisible())
          ) {
            await searchWithoutMatch(page);
            await waitForContent(page, translate);
            await captureScreen(page, `${route.label}-no-match`, LIGHT_ONLY);
          }
        }
      },
    );
  }
}
