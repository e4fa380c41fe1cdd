import { getSuccessBody, sendRequest } from '../../test/support/server/serverRequests.js';

export async function fetchLatestCode(apiUrl, email) {
  return getSuccessBody(await sendRequest(`${apiUrl}/dev/codes/${encodeURIComponent(email)}`)).code;
}

/** Signs in to the dev server, and returns `callApi(method, path, options)` for that account. */
export async function createAccountClient(apiUrl, email) {
  const callPublicApi = async (method, path, options) =>
    getSuccessBody(await sendRequest(apiUrl + path, { method, ...options }));

  await callPublicApi('POST', '/auth/request', { json: { email } });
  const code = await fetchLatestCode(apiUrl, email);
  const { token } = await callPublicApi('POST', '/auth/verify', { json: { email, code } });
  return (method, path, options) => callPublicApi(method, path, { token, ...options });
}
