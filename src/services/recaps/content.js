import { AppError } from '@minnebo/domain/errors.js';
import { isRecapAutomatic, MIN_RECAP_MEMORY_COUNT } from '@minnebo/domain/recaps/recap.js';
import { selectById } from '../../database/common/table.js';
import {
  selectAuthorNames,
  selectListedSummaries,
  selectPeriodSummaries,
} from '../../database/recaps/recapMemories.js';
import { recapTable } from '../../database/recaps/recaps.js';
import { listIds } from '../../utils/collections.js';
import { getTranslator } from '../settings.js';
import { findRecapHeader } from './periods.js';
import { findModelStory } from './story/modelStory.js';
import { buildTemplateStory } from './story/templateStory.js';

/** Returns `{ child, recap, memories }`, where `memories` are summaries of its shared memories. */
export async function loadRecap(context, id) {
  const { child, header } = await findRecapHeader(context, id);
  const content = await loadContent(context, child, header);
  if (isRecapAutomatic(header) && content.memories.length < MIN_RECAP_MEMORY_COUNT) {
    throw new AppError('not_found', `recapId ${id} has memoryCount ${content.memories.length}`, {
      reason: 'recapMemories',
      minimum: MIN_RECAP_MEMORY_COUNT,
    });
  }
  return content;
}

/** For an automatic `header`, derives `story` and `memoryIds`, and ignores the stored ones. */
export async function loadContent(context, child, header) {
  const { database } = context;
  if (!isRecapAutomatic(header)) {
    // A sync can have removed the row since the header was read.
    const recap = (await selectById(database, recapTable, header.id)) ?? buildMarker(header);
    return { child, recap, memories: await selectListedSummaries(database, recap) };
  }
  const t = await getTranslator(context);
  const inputs = await loadStoryInputs(context, child, header);
  const { memories } = inputs;
  if (memories.length === 0) return { child, recap: buildMarker(header), memories };
  const story = (await findModelStory(context, t, inputs))?.story ?? buildTemplateStory(t, inputs);
  return { child, recap: { ...header, story, memoryIds: listIds(memories) }, memories };
}

/** Returns the inputs of a new story about the period of `recap`. */
export async function loadStoryInputs({ database }, child, recap) {
  return {
    child,
    recap,
    memories: await selectPeriodSummaries(database, recap),
    authorNames: await selectAuthorNames(database, child.id),
  };
}

/** A marker is a stored recap without content. It says that its period ended during Premium. */
export function buildMarker(header) {
  return { ...header, story: '', memoryIds: [], isOutdated: false };
}
