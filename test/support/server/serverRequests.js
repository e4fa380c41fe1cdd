/**
 * Sends `json`, or the raw `body`, and returns `{ status, headers, body }`. A JSON response body is
 * parsed, and any other is a Buffer.
 */
export async function sendRequest(url, { method = 'GET', token, json, body, headers } = {}) {
  const response = await fetch(url, {
    method,
    headers: {
      ...(token && { Authorization: `Bearer ${token}` }),
      ...(json && { 'Content-Type': 'application/json' }),
      ...headers,
    },
    body: json ? JSON.stringify(json) : body,
    duplex: 'half',
  });
  const isJson = response.headers.get('Content-Type')?.startsWith('application/json');
  return {
    status: response.status,
    headers: response.headers,
    body: isJson ? await response.json() : Buffer.from(await response.arrayBuffer()),
  };
}

/** Returns the body of a 2xx response, and throws for any other. */
export function getSuccessBody({ status, body }) {
  if (status >= 300) throw new Error(`unexpected status ${status}: ${JSON.stringify(body)}`);
  return body;
}

/** Signs in with the emailed code, and returns `{ token, account }`. */
export async function signInByEmail(url, inbox, email) {
  getSuccessBody(await sendRequest(`${url}/auth/request`, { method: 'POST', json: { email } }));
  const json = { email, code: inbox.getLatestCode(email) };
  return getSuccessBody(await sendRequest(`${url}/auth/verify`, { method: 'POST', json }));
}
