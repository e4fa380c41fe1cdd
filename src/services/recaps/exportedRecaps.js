import { isRecapAutomatic } from '@minnebo/domain/recaps/recap.js';
import { selectModelStories } from '../../database/recaps/modelStories.js';
import { indexById, listIds } from '../../utils/collections.js';
import { getTimestamp } from '../common/time.js';
import { getTranslator } from '../settings.js';
import { buildMarker, loadContent, loadStoryInputs } from './content.js';
import { isRecapWriter, listRecapHeaders } from './periods.js';
import { findModelStory } from './story/modelStory.js';

/** HTML holds the automatic recaps as the app shows them. JSON omits what a restore derives again. */
export async function listExportedRecaps(context, { children: [child], recaps }, format) {
  const headers = isRecapWriter(child) ? await listRecapHeaders(context, child, {}) : [];
  const automaticHeaders = headers.filter(isRecapAutomatic);
  if (format === 'json') {
    const storedRecaps = recaps.map((recap) =>
      isRecapAutomatic(recap) ? buildMarker(recap) : recap,
    );
    const modelRecaps = await listModelRecaps(context, child, automaticHeaders);
    return [...indexById([...storedRecaps, ...modelRecaps]).values()];
  }
  const exportedRecaps = recaps.filter((recap) => !isRecapAutomatic(recap));
  for (const header of automaticHeaders) {
    exportedRecaps.push((await loadContent(context, child, header)).recap);
  }
  return exportedRecaps;
}

/** Returns a recap for each of `headers` that has a model story which is current at `updatedAt`. */
async function listModelRecaps(context, child, headers) {
  const t = await getTranslator(context);
  const storedIds = new Set(listIds(await selectModelStories(context.database, child.id)));
  const updatedAt = getTimestamp(context);
  const recaps = [];
  for (const header of headers.filter(({ id }) => storedIds.has(id))) {
    const inputs = await loadStoryInputs(context, child, header);
    const story = (await findModelStory(context, t, inputs))?.story;
    if (story) recaps.push({ ...header, story, memoryIds: listIds(inputs.memories), updatedAt });
  }
  return recaps;
}
