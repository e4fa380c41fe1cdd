import { filterVisualMedia } from '@minnebo/domain/media/media.js';
import { sampleEvenly } from '@minnebo/domain/sampling.js';
import { selectRecapMemoryPage } from '../../database/recaps/recapMemories.js';
import { listIds } from '../../utils/collections.js';
import { loadRecap } from './content.js';

const MAX_MEMORY_COUNT = 60;

/**
 * Returns a slide for each paragraph of the story, and then for each photo, video or text of the
 * shared memories. A slide is `{ text, isQuote, date, item }`, of which a paragraph has only `text`.
 */
export async function listRecapSlides(context, id) {
  const { recap, memories: summaries } = await loadRecap(context, id);
  const memories = await selectRecapMemoryPage(
    context.database,
    { memoryIds: listIds(sampleEvenly(summaries, MAX_MEMORY_COUNT)) },
    { offset: 0, limit: MAX_MEMORY_COUNT },
  );
  const storySlides = recap.story.split(/\n{2,}/).map((text) => ({ text }));
  return [...storySlides, ...memories.flatMap(listMemorySlides)];
}

function listMemorySlides({ kind, date, title, titleSuggested, body, media }) {
  const caption = titleSuggested ? '' : title;
  const items = filterVisualMedia(media);
  if (items.length > 0) return items.map((item) => ({ text: caption, date, item }));
  const text = body || caption;
  return text ? [{ text, isQuote: kind === 'quote', date }] : [];
}
