import { addMemory } from '../../support/fixtures.js';
import { syncDevices } from '../../support/sync.js';
import {
  addOwnerPhone,
  editMemory,
  expectNoFurtherChange,
  findMemory,
  listTitles,
  saveRow,
  startOwnerScenario,
} from '../../support/syncScenario.js';

let newPhone;
let oldPhone;
let child;

beforeEach(async () => {
  const scenario = await startOwnerScenario();
  ({ phone: newPhone, child } = scenario);
  oldPhone = await addOwnerPhone(scenario.server);
});

/** Renames a field or type in every pull of `oldPhone`, so that its code does not know it. */
function renameInPulls(name) {
  oldPhone.adapters.network.interceptRequests(
    ({ path }) => path.endsWith('/pull'),
    async (request, forwardRequest) => {
      const json = await (await forwardRequest()).text();
      return new Response(json.replaceAll(`"${name}"`, '"unknownName"'));
    },
  );
}

test.each([
  ['an edit', { title: 'Edited' }],
  ['an edit that hides it', { title: 'Edited', isPrivate: true }],
])('a field of a memory survives %s by an app that lacks it', async (description, fields) => {
  renameInPulls('copyReason');
  const memory = await addMemory(newPhone, child, { copyReason: 'restore' });
  await syncDevices(newPhone, oldPhone);

  await editMemory(oldPhone, memory, fields);
  await syncDevices(oldPhone, newPhone);

  expect(await findMemory(newPhone, memory)).toMatchObject({ ...fields, copyReason: 'restore' });
  await expectNoFurtherChange(oldPhone, newPhone);
});

test('an app skips the records of a type that it lacks', async () => {
  renameInPulls('memory');
  await addMemory(newPhone, child);

  await syncDevices(newPhone, oldPhone);

  expect(await listTitles(oldPhone)).toEqual([]);
  await expectNoFurtherChange(oldPhone, newPhone);
});

test('an overlong timestamp from version 1.0.0 is pushed with three decimals', async () => {
  const memory = await addMemory(oldPhone, child);
  const updatedAt = `2026-01-02T10:00:00.123${'4'.repeat(100)}Z`;
  await saveRow(oldPhone, 'memory', { ...memory, updatedAt });

  await syncDevices(oldPhone, newPhone);

  expect((await findMemory(newPhone, memory)).updatedAt).toBe('2026-01-02T10:00:00.123Z');
  await expectNoFurtherChange(oldPhone, newPhone);
});
