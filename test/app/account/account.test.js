import { i18n } from '../../../src/i18n/index.js';
import {
  requestSignInCode,
  signOut,
  verifySignInCode,
} from '../../../src/services/account/account.js';
import { sendApiRequest } from '../../../src/services/common/api.js';
import { discardStaleToken, getAccount, getToken } from '../../../src/services/common/session.js';
import { getSetting, updateSettings } from '../../../src/services/settings.js';
import { getOutboxSummary } from '../../../src/services/sync/index.js';
import { getErrorMessage } from '../../../src/utils/errors.js';
import { createDevice } from '../../support/device.js';
import { addMemory } from '../../support/fixtures.js';
import { signInWithCode } from '../../support/sync.js';
import { OTHER_EMAIL, OWNER_EMAIL, startOwnerScenario } from '../../support/syncScenario.js';

let server;
let phone;
let child;

beforeEach(async () => {
  ({ server, phone, child } = await startOwnerScenario());
});

function fetchStatus({ context }, options) {
  return sendApiRequest(context, { path: '/sync/status', ...options });
}

function verifyCode(code) {
  return verifySignInCode(phone.context, { email: OWNER_EMAIL, code });
}

describe('sendApiRequest', () => {
  test.each([
    ['offline', (network) => network.setOnline(false)],
    ['server_unreachable', (network) => network.failRequests('')],
    ['server_unreachable', (network) => network.failRequests('', { status: 408 })],
    ['server_not_configured', (network) => Object.assign(network, { apiUrl: null })],
  ])('rejects with %s', async (code, configureNetwork) => {
    configureNetwork(phone.adapters.network);

    await expect(fetchStatus(phone)).rejects.toMatchObject({ code });
  });

  test('rejects after timeoutMs', async () => {
    phone.adapters.network.holdResponse('GET /sync/status');

    await expect(fetchStatus(phone, { timeoutMs: 200 })).rejects.toMatchObject({
      code: 'server_unreachable',
    });
  });

  test.each([
    ['<html>413 Request Entity Too Large</html>', 'payload_too_large'],
    ['', 'payload_too_large'],
    ['{"error":"Request Entity Too Large"}', 'payload_too_large'],
    ['{"error":{"code":"quota_exceeded"}}', 'quota_exceeded'],
  ])('rejects a 413 with body %j as %s', async (body, code) => {
    phone.adapters.network.interceptRequests('', () => new Response(body, { status: 413 }));

    await expect(fetchStatus(phone)).rejects.toMatchObject({ code });
  });

  test('rejects a 200 whose body is not JSON', async () => {
    phone.adapters.network.interceptRequests('', () => new Response('<html>'));

    await expect(fetchStatus(phone)).rejects.toMatchObject({ code: 'server_unreachable' });
  });

  test('keeps the session when a captive portal answers 401', async () => {
    phone.adapters.network.interceptRequests('', () => new Response('<html>', { status: 401 }));

    await expect(fetchStatus(phone)).rejects.toMatchObject({ code: 'server_unreachable' });

    expect(await getAccount(phone.context)).not.toBeNull();
  });
});

describe('sign-in', () => {
  test('rejects an incomplete email address', async () => {
    await expect(requestSignInCode(phone.context, 'elin@')).rejects.toMatchObject({
      code: 'email_invalid',
    });
  });

  test('rejects an incomplete code', async () => {
    await expect(verifyCode('1234')).rejects.toMatchObject({ code: 'code_incomplete' });
  });

  test('accepts a code that is pasted with its surrounding text', async () => {
    await requestSignInCode(phone.context, OWNER_EMAIL);
    const code = await server.getLatestCode(OWNER_EMAIL);

    const account = await verifyCode(`Code: ${code.slice(0, 4)}-${code.slice(4)}\n`);

    expect(account.email).toBe(OWNER_EMAIL);
  });

  test('reports the minutes of the lock after five wrong codes', async () => {
    for (let tryIndex = 0; tryIndex < 5; tryIndex += 1) {
      await expect(verifyCode('00000000')).rejects.toMatchObject({ code: 'invalid_code' });
    }

    await expect(verifyCode('00000000')).rejects.toMatchObject({
      code: 'email_locked',
      details: { retryAfterMinutes: 15 },
    });
  });

  test('says how long to wait at the fifth wrong code', async () => {
    await Promise.allSettled(Array.from({ length: 4 }, () => verifyCode('00000000')));

    const error = await verifyCode('00000000').catch((rejection) => rejection);

    expect(getErrorMessage(i18n.getFixedT('en'), error)).toBe(
      'Code not accepted, and that was the last try. Ask for a new code in 15 min.',
    );
  });

  test('reports the minutes to wait after ten codes in an hour', async () => {
    const requestCode = () => requestSignInCode(phone.context, OTHER_EMAIL);
    for (let codeIndex = 0; codeIndex < 10; codeIndex += 1) await requestCode();

    await expect(requestCode()).rejects.toMatchObject({
      code: 'rate_limited',
      details: { retryAfterMinutes: 60 },
    });
  });

  test.each([
    [OWNER_EMAIL, { plan: 'premium' }],
    [OTHER_EMAIL, null],
  ])('as %s leaves the entitlement %j', async (email, expectedEntitlement) => {
    await updateSettings(phone.context, { entitlement: { plan: 'premium' } });
    await signOut(phone.context);

    await signInWithCode(phone, server, email);

    expect(await getSetting(phone.context, 'entitlement')).toEqual(expectedEntitlement);
  });
});

describe('the token of an earlier installation', () => {
  let newInstallation;

  beforeEach(async () => {
    newInstallation = await createDevice({ server });
    await newInstallation.context.secureStore.setValue(
      'sessionToken',
      await getToken(phone.context),
    );
  });

  test('is not sent', async () => {
    await expect(fetchStatus(newInstallation)).rejects.toMatchObject({ code: 'unauthenticated' });
  });

  test('is discarded', async () => {
    await discardStaleToken(newInstallation.context);

    expect(newInstallation.adapters.secureStore.values.size).toBe(0);
  });
});

describe('signOut', () => {
  test('revokes the token', async () => {
    const headers = { Authorization: `Bearer ${await getToken(phone.context)}` };

    await signOut(phone.context);

    expect((await fetch(`${server.url}/sync/status`, { headers })).status).toBe(401);
  });

  test('works offline and keeps the outbox', async () => {
    await addMemory(phone, child);
    phone.adapters.network.setOnline(false);

    await signOut(phone.context);

    expect(await getAccount(phone.context)).toBeNull();
    expect(await getOutboxSummary(phone.context)).toMatchObject({ pendingCount: 1 });
  });
});
