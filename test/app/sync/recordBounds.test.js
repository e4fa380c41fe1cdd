import { addMemory } from '../../support/fixtures.js';
import { syncDevice } from '../../support/sync.js';
import {
  addOwnerPhone,
  expectNoFurtherChange,
  findMemory,
  saveRow,
  startOwnerScenario,
} from '../../support/syncScenario.js';

test('a server that lacks a memory with an overlong timestamp gets it in milliseconds', async () => {
  const { server, phone, child } = await startOwnerScenario();
  const memory = await addMemory(phone, child, { title: 'Bath' });
  const updatedAt = `2026-01-02T10:00:00.123${'4'.repeat(100)}Z`;
  await saveRow(phone, 'memory', { ...memory, updatedAt });

  await syncDevice(phone);

  const otherPhone = await addOwnerPhone(server);
  expect(await findMemory(otherPhone, memory)).toMatchObject({
    updatedAt: '2026-01-02T10:00:00.123Z',
  });
  await expectNoFurtherChange(phone, otherPhone);
});
