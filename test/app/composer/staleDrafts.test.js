import { screen, waitFor } from '@testing-library/react-native';
import { commitDraft, openDraft, saveDraft } from '../../../src/services/composer/drafts.js';
import { deleteMemory, saveMemory } from '../../../src/services/memories.js';
import { purgeDeletedMemories } from '../../../src/services/recentlyDeleted.js';
import { createDeviceWithChild } from '../../support/device.js';
import {
  listSavedMemories,
  openComposer,
  recordVideo,
  submitComposer,
} from '../../support/features/composer.js';
import { setMembership } from '../../support/features/membership.js';
import { addMemory } from '../../support/fixtures.js';
import { renderApp } from '../../support/renderApp.js';
import { listStoredFiles } from '../../support/storage.js';
import { typeText } from '../../support/userActions.js';

let device;
let child;

beforeEach(async () => {
  ({ device, child } = await createDeviceWithChild({ plan: 'free' }));
});

async function storeDraft(target, changes) {
  const draft = await openDraft(device.context, target);
  await saveDraft(device.context, { ...draft, memory: { ...draft.memory, ...changes } });
}

describe('the draft of a new memory', () => {
  beforeEach(() => storeDraft({ childId: child.id }, { body: 'Half a sentence' }));

  test('keeps the date on which it was begun', async () => {
    device.adapters.clock.setNow('2026-06-20T12:00');

    const draft = await openDraft(device.context, { childId: child.id });

    expect(draft.memory.date).toBe('2026-06-17');
  });

  test('names the date on which it was begun', async () => {
    device.adapters.clock.setNow('2026-06-20T12:00');

    await openComposer(device);

    expect(screen.getByText(/^You started this on June 17, 2026\./)).toBeOnTheScreen();
  });

  test('takes the date of today once its content is erased', async () => {
    device.adapters.clock.setNow('2026-07-06T12:00');
    await openComposer(device, 'Text');

    await typeText('Story', '');
    await typeText('Story', 'Something else');
    await submitComposer();

    expect(await listSavedMemories(device, child)).toMatchObject([{ date: '2026-07-06' }]);
  });

  test('takes the date of a video that is recorded before the text is erased', async () => {
    device.adapters.clock.setNow('2026-07-06T12:00');
    await openComposer(device, 'Video');

    await recordVideo(device);
    await screen.findByRole('button', { name: 'Remove video' });
    await typeText('Story', '');
    await submitComposer();

    expect(await listSavedMemories(device, child)).toMatchObject([{ date: '2026-07-06' }]);
  });

  test('is private if it was begun before the child was shared', async () => {
    await setMembership(device, child, { sharedCloud: true });

    await openComposer(device);

    expect(screen.getByRole('switch', { name: 'Private' })).toBeChecked();
  });

  test('stays shared once the user has turned Private off', async () => {
    await setMembership(device, child, { sharedCloud: true });
    await storeDraft({ childId: child.id }, { isPrivate: false });

    const draft = await openDraft(device.context, { childId: child.id });

    expect(draft.memory.isPrivate).toBe(false);
  });
});

describe('the draft of an edit', () => {
  let memory;

  beforeEach(async () => {
    memory = await addMemory(device, child, { kind: 'photo', isPrivate: true });
    await storeDraft({ memoryId: memory.id }, { body: 'Draft text' });
  });

  test('shows that the memory has been shared in the meantime', async () => {
    await saveMemory(device.context, { ...memory, isPrivate: false }, memory);

    const draft = await openDraft(device.context, { memoryId: memory.id });

    expect(draft.memory).toMatchObject({ body: 'Draft text', isPrivate: false });
  });

  test('keeps both texts if the memory has been rewritten in the meantime', async () => {
    await saveMemory(device.context, { ...memory, body: 'Synced text' }, memory);

    await commitDraft(device.context, await openDraft(device.context, { memoryId: memory.id }));

    const memories = await listSavedMemories(device, child);
    expect(memories.map(({ body }) => body).sort()).toEqual(['Draft text', 'Synced text']);
  });

  test('survives a restart', async () => {
    await device.restartApp();
    await renderApp(device);

    const draft = await openDraft(device.context, { memoryId: memory.id });

    expect(draft.memory.body).toBe('Draft text');
  });

  test('releases the files of a permanently deleted memory at the next start', async () => {
    await deleteMemory(device.context, memory.id);
    await purgeDeletedMemories(device.context, [memory.id]);

    await renderApp(device);

    await waitFor(async () => expect(await listStoredFiles(device)).toEqual([]));
  });
});
