import addFormats from 'ajv-formats';
import Ajv from 'ajv/dist/2020';

import openApi from '../../server/openapi.json';

const ajv = addFormats(new Ajv({ strict: false })).addSchema(
  openApi,
  'openapi',
);

const toCamelCase = name =>
  name.replace(/_(.)/g, (_match, letter) => letter.toUpperCase());

// Sorted so that a literal segment is matched before a parameter in the same position.
const OPERATIONS = Object.keys(openApi.paths)
  .sort()
  .flatMap(path =>
    Object.entries(openApi.paths[path]).map(([method, operation]) => ({
      name: toCamelCase(operation.operationId),
      method: method.toUpperCase(),
      pattern: new RegExp(`^${path.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`),
      schemaRef: `openapi#/paths/${encodeURIComponent(path.replaceAll('/', '~1'))}/${method}/responses/200/content/application~1json/schema`,
    })),
  );

const schemaViolations = [];

afterEach(() => expect(schemaViolations.splice(0)).toEqual([]));

const buildJsonResponse = (status, body) =>
  new Response(JSON.stringify(body), {
    status,
    headers: { 'content-type': 'application/json' },
  });

export const buildErrorResponse = (status, code, details) =>
  buildJsonResponse(status, { code, message: code, details });

export const buildPage = (items, nextCursor = null) => ({ items, nextCursor });

export const failConnection = () =>
  Promise.reject(new TypeError('Network request failed'));

const readBody = request => {
  const contentType = request.headers.get('content-type') ?? '';
  if (contentType.includes('multipart')) {
    return request.formData();
  }
  return contentType.includes('json') ? request.json() : undefined;
};

const buildResponse = (operation, result) => {
  if (result instanceof Response) {
    return result;
  }
  if (result === undefined) {
    return new Response(null, { status: 204 });
  }
  if (!ajv.validate(operation.schemaRef, result)) {
    schemaViolations.push(`${operation.name}: ${ajv.errorsText()}`);
  }
  return buildJsonResponse(200, result);
};

/**
 * Returns a `fetch` that answers by operation name. A handler is a response body, or a function
 * from `{ params, body, headers }` to a body or a Response. A body that `openapi.json` does not
 * allow fails the test, and an operation without a handler fails like a lost connection.
 */
export const createFakeApi = (initialHandlers = {}) => {
  const handlers = { ...initialHandlers };
  const requests = [];

  const fetch = async request => {
    const url = new URL(request.url);
    const operation = OPERATIONS.find(
      ({ method, pattern }) =>
        method === request.method && pattern.test(url.pathname),
    );
    const call = {
      name: operation.name,
      params: {
        ...operation.pattern.exec(url.pathname).groups,
        ...Object.fromEntries(url.searchParams),
      },
      body: await readBody(request),
      headers: Object.fromEntries(request.headers),
    };
    requests.push(call);

    const handler = handlers[operation.name] ?? failConnection;
    return buildResponse(
      operation,
      typeof handler === 'function' ? await handler(call) : handler,
    );
  };

  return {
    fetch,
    setHandlers: changes => Object.assign(handlers, changes),
    getRequests: (...names) =>
      requests.filter(({ name }) => names.includes(name)),
  };
};
