const encodeBody = body =>
  body === undefined || body instanceof FormData
    ? body
    : new Blob([JSON.stringify(body)], { type: 'application/json' });

/** Each method rejects on an error status. All but `fetchResponse` resolve the JSON, or null if it is empty. */
const createApiClient = ({ apiUrl }, accessToken) => {
  const fetchResponse = async (method, route, body) => {
    const response = await fetch(apiUrl + route, {
      method,
      headers: accessToken ? { Authorization: `Bearer ${accessToken}` } : {},
      body: encodeBody(body),
    });
    const { ok, status } = response;
    if (!ok) {
      throw new Error(
        `${method} ${route} returned ${status}: ${await response.text()}`,
        { cause: { status } },
      );
    }
    return response;
  };

  const sendRequest = async (method, route, body) => {
    const text = await (await fetchResponse(method, route, body)).text();
    return text ? JSON.parse(text) : null;
  };

  return {
    fetchResponse,
    get: route => sendRequest('GET', route),
    post: (route, body) => sendRequest('POST', route, body),
    put: (route, body) => sendRequest('PUT', route, body),
    patch: (route, body) => sendRequest('PATCH', route, body),
    delete: (route, body) => sendRequest('DELETE', route, body),
  };
};

module.exports = { createApiClient };
