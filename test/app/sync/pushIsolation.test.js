import { addMemory } from '../../support/fixtures.js';
import { syncDevice, syncDevices } from '../../support/sync.js';
import {
  addOwnerPhone,
  expectConvergence,
  listRows,
  listTitles,
  startOwnerScenario,
} from '../../support/syncScenario.js';

describe.each([
  ['the server', JSON.stringify({ error: { code: 'internal_error', message: 'Injected' } })],
  ['a proxy', '<html><body><h1>500 Internal Server Error</h1></body></html>'],
])('while %s answers every push of one memory with a 500', (description, responseBody) => {
  let phone;
  let otherPhone;
  let child;

  function failSync() {
    return expect(syncDevice(phone)).rejects.toMatchObject({ code: 'internal_error' });
  }

  beforeEach(async () => {
    const scenario = await startOwnerScenario();
    ({ phone, child } = scenario);
    otherPhone = await addOwnerPhone(scenario.server);
    for (const title of ['First', 'Failing', 'Third']) await addMemory(phone, child, { title });
    phone.adapters.network.interceptRequests(
      ({ body }) => body?.includes('Failing'),
      () => new Response(responseBody, { status: 500 }),
    );
    await failSync();
  });

  test('only that memory waits', async () => {
    const memories = await listRows(phone, 'memory');

    expect(memories.map(({ syncState }) => syncState)).toEqual(['synced', 'pending', 'synced']);
  });

  test('the phone still pulls', async () => {
    await addMemory(otherPhone, child, { title: 'Pulled' });
    await syncDevice(otherPhone);

    await failSync();

    expect(await listTitles(phone)).toContain('Pulled');
  });

  test('the memory syncs once the failure ends', async () => {
    phone.adapters.network.clearInterceptors();

    await syncDevices(phone, otherPhone);

    await expectConvergence(phone, otherPhone);
  });
});
