import { act, screen, waitFor } from '@testing-library/react-native';
import { saveChild } from '../../../src/services/children/children.js';
import { getLifetimeMap } from '../../../src/services/lifetimeMap.js';
import { updateTimelineQuery } from '../../../src/store/timelineQuery.js';
import { createDeviceWithChild } from '../../support/device.js';
import {
  exportArchive,
  openArchive,
  renderRestorePreview,
  restoreArchive,
  restoreOnNewPhone,
} from '../../support/features/backup.js';
import { listSavedMemories } from '../../support/features/composer.js';
import { addMemory } from '../../support/fixtures.js';
import { renderApp } from '../../support/renderApp.js';
import { editMemory, listRows, listTitles, purgeRow } from '../../support/syncScenario.js';

let phone;
let child;
let memory;
let archiveUri;

// Only the backup has the memory, and the phone has a birth date after it.
beforeEach(async () => {
  ({ device: phone, child } = await createDeviceWithChild());
  memory = await addMemory(phone, child, { title: 'First night', date: '2025-03-14' });
  archiveUri = await exportArchive(phone);
  phone.adapters.clock.setNow('2026-06-18T12:00');
  await purgeRow(phone, 'memory', memory);
  child = await saveChild(phone.context, { ...child, birthDate: '2025-04-14' });
});

test('the preview says that a memory is before the birth date', async () => {
  await renderRestorePreview(phone, archiveUri);

  expect(
    await screen.findByText(/one memory is dated before Mira’s birth date, April 14, 2025/),
  ).toBeOnTheScreen();
});

test("the preview counts a stored memory that is before the backup's birth date", async () => {
  const tablet = await restoreOnNewPhone(archiveUri);

  const { changes } = await openArchive(tablet, await exportArchive(phone));

  expect(changes.earlyMemoryCounts).toEqual([{ name: 'Mira', birthDate: '2025-04-14', count: 1 }]);
});

describe('after the restore', () => {
  beforeEach(() => restoreArchive(phone, archiveUri));

  test('the map counts as many memories as the Timeline', async () => {
    const map = await getLifetimeMap(phone.context, { childId: child.id, today: '2026-06-18' });

    expect(map.memoryCount).toBe(1);
    expect(await listSavedMemories(phone, child)).toHaveLength(1);
  });

  test("the Timeline's first year of life shows the memory", async () => {
    await addMemory(phone, child, { title: 'Second summer' });
    await renderApp(phone);
    await screen.findByText('Second summer');

    act(() => updateTimelineQuery({ ageInYears: 0 }));
    await waitFor(() => expect(screen.queryByText('Second summer')).not.toBeOnTheScreen());

    expect(await screen.findByText('First night')).toBeOnTheScreen();
    expect(screen.getByText(/Apr 14, 2025 – Apr 13, 2026/)).toBeOnTheScreen();
  });

  test('the memory can be edited', async () => {
    await editMemory(phone, memory, { title: 'Edited' });

    expect(await listTitles(phone)).toEqual(['Edited']);
  });

  test('the child can be renamed', async () => {
    await saveChild(phone.context, { ...child, name: 'Mira Lee' });

    expect(await listRows(phone, 'child')).toMatchObject([{ name: 'Mira Lee' }]);
  });
});
