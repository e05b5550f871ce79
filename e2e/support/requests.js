import { getEnvironment } from './environment';

/** `pathPattern` is an API path without its query, or a RegExp for one. */
const createUrlMatcher = pathPattern => url =>
  url.origin === getEnvironment().backend.apiUrl &&
  (pathPattern instanceof RegExp
    ? pathPattern.test(url.pathname)
    : url.pathname === pathPattern);

/** Leaves matching requests pending. Resolves a function that lets them, and later ones, through. */
export const holdRequests = async (page, pathPattern) => {
  let releaseRequests;
  const release = new Promise(resolve => {
    releaseRequests = resolve;
  });
  await page.route(createUrlMatcher(pathPattern), async route => {
    await release;
    await route.fallback();
  });
  return releaseRequests;
};

/** Answers matching requests with a server error. Resolves a function that restores them. */
export const failRequests = async (page, pathPattern) => {
  const matchUrl = createUrlMatcher(pathPattern);
  await page.route(matchUrl, route =>
    route.fulfill({
      status: 500,
      json: { code: 'internal_error', message: 'Internal server error' },
    }),
  );
  return () => page.unroute(matchUrl);
};
