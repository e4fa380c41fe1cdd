import { AppError } from '@minnebo/domain/errors.js';
import { SignJWT } from 'jose';
import { z } from 'zod';

const OAUTH_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const GRANT_TYPE = 'urn:ietf:params:oauth:grant-type:jwt-bearer';

const tokenResponseSchema = z.object({ access_token: z.string() });
const subscriptionSchema = z.object({
  subscriptionState: z.string(),
  acknowledgementState: z.string().optional(),
  linkedPurchaseToken: z.string().optional(),
  lineItems: z.array(z.object({ productId: z.string(), expiryTime: z.coerce.date().optional() })),
});

/** Returns an authorized client of the Google Play Developer API. `signal` aborts its requests. */
export async function createGooglePlayClient({ packageName, serviceAccount, apiUrl }, signal) {
  const headers = { Authorization: `Bearer ${await requestAccessToken(serviceAccount, signal)}` };
  const purchasesUrl = new URL(
    `/androidpublisher/v3/applications/${packageName}/purchases`,
    apiUrl,
  );

  function getSubscription(purchaseToken) {
    const url = `${purchasesUrl}/subscriptionsv2/tokens/${purchaseToken}`;
    return sendRequest('lookup', url, { headers, signal, responseSchema: subscriptionSchema });
  }

  function acknowledgeSubscription(productId, purchaseToken) {
    const url = `${purchasesUrl}/subscriptions/${productId}/tokens/${purchaseToken}:acknowledge`;
    return sendRequest('acknowledgement', url, {
      method: 'POST',
      headers: { ...headers, 'Content-Type': 'application/json' },
      body: '{}',
      signal,
    });
  }

  return { getSubscription, acknowledgeSubscription };
}

async function requestAccessToken({ email, privateKey, tokenUrl }, signal) {
  const assertion = await new SignJWT({ scope: OAUTH_SCOPE })
    .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
    .setIssuer(email)
    .setAudience(tokenUrl)
    .setIssuedAt()
    .setExpirationTime('10m')
    .sign(privateKey);
  const tokenResponse = await sendRequest('token exchange', tokenUrl, {
    method: 'POST',
    body: new URLSearchParams({ grant_type: GRANT_TYPE, assertion }),
    signal,
    responseSchema: tokenResponseSchema,
  });
  return tokenResponse.access_token;
}

/**
 * Returns the response body, parsed with `responseSchema` when one is given. Every failure is
 * `service_unavailable`, with the HTTP status in `details.storeStatus` if Google answered.
 */
async function sendRequest(operation, url, { responseSchema, ...fetchOptions }) {
  let response;
  try {
    response = await fetch(url, fetchOptions);
    const body = await response.text();
    if (!response.ok) throw new Error(`status ${response.status}`);
    return responseSchema?.parse(JSON.parse(body));
  } catch (error) {
    throw new AppError('service_unavailable', `Google Play ${operation} failed: ${error.message}`, {
      storeStatus: response?.status,
    });
  }
}
