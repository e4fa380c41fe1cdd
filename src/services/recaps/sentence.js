import { normalizeParagraphs } from '@minnebo/domain/text.js';
import { validateRequiredText, validateTextLength } from '@minnebo/domain/validation.js';
import { buildMemory, saveMemory } from '../memories.js';
import { MAX_EXCERPT_LENGTH } from './story/inputs.js';

/** Stores the owner's sentence as a text memory, so the recap stays automatic and quotes it whole. */
export async function saveRecapSentence(context, { recap, sentence }) {
  const body = normalizeParagraphs(sentence);
  validateRequiredText('sentence', body);
  validateTextLength('sentence', body, MAX_EXCERPT_LENGTH);
  const fields = { childId: recap.childId, kind: 'text', date: recap.end, body };
  await saveMemory(context, buildMemory(context, fields));
}
