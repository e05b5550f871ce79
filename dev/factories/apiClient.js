const encodeBody = body =>
  body === undefined || body instanceof FormData
    ? body
    : new Blob([JSON.stringify(body)], { type: 'application/json' });

/** Each method resolves the response's JSON, or null if it is empty, and rejects on an error status. */
const createApiClient = ({ apiUrl }, accessToken) => {
  const sendRequest = async (method, route, body) => {
    const response = await fetch(apiUrl + route, {
      method,
      headers: accessToken ? { Authorization: `Bearer ${accessToken}` } : {},
      body: encodeBody(body),
    });
    const text = await response.text();
    if (!response.ok) {
      throw new Error(
        `${method} ${route} returned ${response.status}: ${text}`,
      );
    }
    return text ? JSON.parse(text) : null;
  };

  return {
    get: route => sendRequest('GET', route),
    post: (route, body) => sendRequest('POST', route, body),
    put: (route, body) => sendRequest('PUT', route, body),
    patch: (route, body) => sendRequest('PATCH', route, body),
    delete: (route, body) => sendRequest('DELETE', route, body),
  };
};

module.exports = { createApiClient };
