import { previewExport } from '../../../src/services/backup/export/contents.js';
import { deleteMemory } from '../../../src/services/memories.js';
import { addPhotos, editChapter } from '../../support/features/yearbooks.js';
import { createYearbookScenario } from './scenario.js';

test.each([
  ['keeps a yearbook that does not quote it', 'Strawberries every day.', 1, []],
  ['omits and names a yearbook that quotes it', 'The fever lasted all night.', 0, ['Mira in 2026']],
])(
  'an export without a deleted memory %s',
  async (title, text, yearbooks, omittedYearbookTitles) => {
    const { device, child, id } = await createYearbookScenario();
    const memory = await addPhotos(device, child, { body: 'The fever lasted all night.' });
    await editChapter(device, id, { text, photoIds: memory.photoIds });
    await deleteMemory(device.context, memory.id);

    const preview = await previewExport(device.context, { format: 'json', includesPrivate: false });

    expect(preview).toMatchObject({ counts: { yearbooks }, omittedYearbookTitles });
  },
);
