import { MAX_TITLE_LENGTH } from '@minnebo/domain/records/fields.js';
import { normalizeLine, truncateText } from '@minnebo/domain/text.js';
import { formatAge } from '../../utils/formatters.js';
import { getChild } from '../common/access.js';
import { generateText } from '../common/textGeneration.js';
import { getTranslator } from '../settings.js';

const MODEL_TIMEOUT_MS = 5000;
const MAX_TOKEN_COUNT = 24;
const MAX_PROMPT_BODY_LENGTH = 500;

/** Returns the model's title, or null. The model cannot see the photo, so its prompt is only text. */
export async function generateTitle(context, { childId, date, body }) {
  const t = await getTranslator(context);
  const { name, birthDate } = await getChild(context, childId);
  const heading = t('titlePrompt.heading', { name, age: formatAge(t, birthDate, date), date });
  const title = await generateText(
    context,
    {
      instructions: t('titlePrompt.instructions'),
      prompt: `${heading}\n${truncateText(body, MAX_PROMPT_BODY_LENGTH)}`.trim(),
      maxTokens: MAX_TOKEN_COUNT,
    },
    { maxLength: MAX_TITLE_LENGTH, timeoutMs: MODEL_TIMEOUT_MS },
  );
  return title && normalizeLine(title);
}
