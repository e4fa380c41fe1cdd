import { saveChild } from '../../../src/services/children/children.js';
import { saveMemory } from '../../../src/services/memories.js';
import { createDevice } from '../../support/device.js';
import { addChild, addMemory } from '../../support/fixtures.js';
import { setPhoneTimeZone } from '../../support/timeZone.js';

describe('after a flight from Stockholm to Los Angeles, where it is still the day before', () => {
  let context;
  let child;
  let memory;

  beforeEach(async () => {
    setPhoneTimeZone('Europe/Stockholm');
    const device = await createDevice({ now: '2026-06-17T05:00:00Z' });
    context = device.context;
    child = await addChild(device, { birthDate: '2026-06-17' });
    memory = await addMemory(device, child);
    setPhoneTimeZone('America/Los_Angeles');
  });

  test('saves an edit of a memory with an unchanged date', async () => {
    const savedMemory = await saveMemory(context, { ...memory, title: 'Landed' }, memory);

    expect(savedMemory).toMatchObject({ title: 'Landed', date: '2026-06-17' });
  });

  test('saves an edit of a child with an unchanged birthDate', async () => {
    const savedChild = await saveChild(context, { ...child, name: 'Mira Li' });

    expect(savedChild).toMatchObject({ name: 'Mira Li', birthDate: '2026-06-17' });
  });

  test('rejects a date that is changed to the future', async () => {
    const result = saveMemory(context, { ...memory, date: '2026-06-18' }, memory);

    await expect(result).rejects.toMatchObject({ code: 'date_in_future' });
  });
});
