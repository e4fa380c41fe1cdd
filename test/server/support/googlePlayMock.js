import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { jwtVerify } from 'jose';

export const PURCHASE_TOKEN = 'abcdefghijklmnop.AO-J1O_token';

const ACCOUNT_EMAIL = 'billing@example.test';
const ACCESS_TOKEN = 'access-token';
const PURCHASES_PATH = '/androidpublisher/v3/applications/app.minnebo/purchases';
const LOOKUP_PATH = `${PURCHASES_PATH}/subscriptionsv2/tokens/${PURCHASE_TOKEN}`;
const ACKNOWLEDGEMENT_PATH = `${PURCHASES_PATH}/subscriptions/app.minnebo.premium.monthly/tokens/${PURCHASE_TOKEN}:acknowledge`;
const OPERATIONS_BY_ROUTE = {
  'POST /token': 'tokenExchange',
  [`GET ${LOOKUP_PATH}`]: 'lookup',
  [`POST ${ACKNOWLEDGEMENT_PATH}`]: 'acknowledgement',
};

const { privateKey, publicKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });

async function hasValidAssertion(request) {
  const form = new URLSearchParams(await text(request));
  const { payload } = await jwtVerify(form.get('assertion'), publicKey, {
    algorithms: ['RS256'],
    issuer: ACCOUNT_EMAIL,
    audience: `http://${request.headers.host}/token`,
    requiredClaims: ['iat', 'exp'],
  });
  return (
    form.get('grant_type') === 'urn:ietf:params:oauth:grant-type:jwt-bearer' &&
    payload.scope === 'https://www.googleapis.com/auth/androidpublisher'
  );
}

async function createResponse(operation, request, subscription) {
  if (operation === 'tokenExchange') {
    if (!(await hasValidAssertion(request))) return { status: 400 };
    return { status: 200, body: { access_token: ACCESS_TOKEN, expires_in: 3599 } };
  }
  if (request.headers.authorization !== `Bearer ${ACCESS_TOKEN}`) return { status: 401 };
  if (operation === 'lookup') return { status: 200, body: subscription };
  if (operation === 'acknowledgement') return { status: 204 };
  return { status: 404 };
}

/**
 * Serves Google's token, lookup and acknowledgement endpoints on loopback, with `subscription`
 * under PURCHASE_TOKEN. `failures` maps an operation to an HTTP status, or to `timeout`.
 */
export async function startGooglePlayMock({ subscription, failures = {} }) {
  const operations = [];
  const server = createServer(async (request, response) => {
    const operation = OPERATIONS_BY_ROUTE[`${request.method} ${request.url}`];
    operations.push(operation);
    if (failures[operation] === 'timeout') return;
    const { status, body } = await createResponse(operation, request, subscription);
    response.writeHead(failures[operation] ?? status).end(JSON.stringify(body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const url = `http://127.0.0.1:${server.address().port}`;
  const serviceAccountKey = {
    client_email: ACCOUNT_EMAIL,
    private_key: privateKey.export({ type: 'pkcs8', format: 'pem' }),
    token_uri: `${url}/token`,
  };

  function stopServer() {
    server.close();
    server.closeAllConnections();
  }

  return { url, serviceAccountKey, operations, stopServer };
}
