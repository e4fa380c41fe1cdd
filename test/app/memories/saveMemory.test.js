import { deleteMemory, undeleteMemory, saveMemory } from '../../../src/services/memories.js';
import { createDeviceWithChild } from '../../support/device.js';
import { listSavedMemories } from '../../support/features/composer.js';
import { addMemory, createPhotoAsset } from '../../support/fixtures.js';

let device;
let child;

beforeEach(async () => {
  ({ device, child } = await createDeviceWithChild());
});

test.each([
  ['2025-03-13', 'date_before_birth'],
  ['2026-06-18', 'date_in_future'],
  ['2026-02-31', 'date_invalid'],
])('rejects the date %s with %s', async (date, expectedCode) => {
  await expect(addMemory(device, child, { date })).rejects.toMatchObject({ code: expectedCode });
});

test('normalizes spaces, accents and line breaks', async () => {
  const memory = await addMemory(device, child, {
    title: '  A\u030Asa   ler ',
    body: 'One\r\nTwo\n',
  });

  expect(memory).toMatchObject({ title: 'Åsa ler', body: 'One\nTwo' });
});

test('leaves no memory when its media row cannot be written', async () => {
  const itemWithoutKeys = { id: 'item', type: 'photo' };

  await expect(
    addMemory(device, child, { kind: 'photo', media: [itemWithoutKeys] }),
  ).rejects.toThrow('NOT NULL');

  expect(await listSavedMemories(device, child)).toEqual([]);
});

test('keeps a multi-photo memory editable after a lapse', async () => {
  const assets = [createPhotoAsset(device), createPhotoAsset(device)];
  const memory = await addMemory(device, child, { kind: 'photo', assets });
  device.adapters.billing.setPlan('lapsed');

  await saveMemory(device.context, { ...memory, title: 'Edited' }, memory);

  expect(await listSavedMemories(device, child)).toMatchObject([
    { title: 'Edited', media: { length: 2 } },
  ]);
});

test('undeletes a voice memory above the free limit', async () => {
  const memories = [];
  for (let index = 0; index < 4; index += 1) {
    memories.push(await addMemory(device, child, { kind: 'voice' }));
  }
  await deleteMemory(device.context, memories[0].id);
  device.adapters.billing.setPlan('lapsed');

  await undeleteMemory(device.context, memories[0].id);

  expect(await listSavedMemories(device, child)).toHaveLength(4);
});

describe('when the memory changed during the edit', () => {
  test('keeps the changes to different fields', async () => {
    const memory = await addMemory(device, child);
    await saveMemory(device.context, { ...memory, isPrivate: true }, memory);

    await saveMemory(device.context, { ...memory, body: 'Edited' }, memory);

    expect(await listSavedMemories(device, child)).toMatchObject([
      { body: 'Edited', isPrivate: true },
    ]);
  });

  test('keeps a second version of the body in a private conflict copy', async () => {
    const memory = await addMemory(device, child);
    await saveMemory(device.context, { ...memory, body: 'First' }, memory);

    await saveMemory(device.context, { ...memory, body: 'Second' }, memory);

    expect(await listSavedMemories(device, child)).toMatchObject([
      { body: 'Second', isConflictCopy: true, isPrivate: true },
      { body: 'First', id: memory.id },
    ]);
  });
});
