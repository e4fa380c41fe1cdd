import { RECORD_TYPES } from '@minnebo/domain/records/index.js';
import { screen } from '@testing-library/react-native';
import { i18n } from '../../../src/i18n/index.js';
import { deleteMemory } from '../../../src/services/memories.js';
import { deleteYearbook } from '../../../src/services/yearbooks/yearbooks.js';
import { createDevice, createDeviceWithChild } from '../../support/device.js';
import {
  addRecap,
  exportArchive,
  openArchive,
  renderRestorePreview,
  restoreOnNewPhone,
} from '../../support/features/backup.js';
import { addYearbook } from '../../support/features/yearbooks.js';
import { addMemory } from '../../support/fixtures.js';

test.each(Object.keys(RECORD_TYPES))('the preview has a name for the type %s', (type) => {
  const key = `backup.counts.${RECORD_TYPES[type].export.key}`;

  expect(i18n.exists(key, { count: 2 })).toBe(true);
});

describe('the preview', () => {
  let phone;
  let child;
  let memory;

  beforeEach(async () => {
    ({ device: phone, child } = await createDeviceWithChild());
    memory = await addMemory(phone, child);
  });

  test('names each type that it adds', async () => {
    await addRecap(phone, memory);
    await addYearbook(phone, child);

    await renderRestorePreview(await createDevice(), await exportArchive(phone));

    expect(
      await screen.findByText('1 child, 1 memory, 1 recap and 1 yearbook will be added'),
    ).toBeOnTheScreen();
  });

  test('counts a record of another type when every memory is already here', async () => {
    const tablet = await restoreOnNewPhone(await exportArchive(phone));
    await addRecap(phone, memory);

    const { changes } = await openArchive(tablet, await exportArchive(phone));

    expect(changes.typeCounts.added).toEqual({ recap: 1 });
  });

  test('leaves out a deleted yearbook', async () => {
    await deleteYearbook(phone.context, await addYearbook(phone, child));

    const { changes } = await openArchive(await createDevice(), await exportArchive(phone));

    expect(changes.typeCounts.added).toEqual({ child: 1, memory: 1 });
  });

  test('counts a memory that goes to Recently deleted separately', async () => {
    await deleteMemory(phone.context, memory.id);

    const { changes } = await openArchive(await createDevice(), await exportArchive(phone));

    expect(changes.typeCounts.added).toEqual({ child: 1 });
    expect(changes.counts.addedAsDeleted).toBe(1);
  });
});
