import {
  countCodePoints,
  normalizeParagraphs,
  stripEnclosingQuotes,
} from '@minnebo/domain/text.js';
import { awaitWithTimeout } from '../../utils/cancellation.js';
import { logUnexpectedError } from '../../utils/errors.js';

const REFUSAL_PATTERN =
  /^(sorry|i['’]m sorry|i am sorry|i apologi|i can['’]t|i cannot|i['’]m unable|as an ai|tyvärr|jag är ledsen|jag beklagar|jag kan (tyvärr )?inte)/i;

/**
 * Asks the on-device model. Returns null if it is unavailable, slow or refusing, or if its answer is
 * empty or longer than `maxLength`. `request` is `{ instructions, prompt, maxTokens }`.
 */
export async function generateText(context, request, { maxLength, timeoutMs }) {
  // Every model failure has the same result: the caller uses its template.
  const answer = await awaitWithTimeout(requestAnswer(context, request), timeoutMs).catch(
    (error) => {
      logUnexpectedError(context, error);
      return '';
    },
  );
  const text = stripEnclosingQuotes(normalizeParagraphs(answer));
  const isUsable =
    text.length > 0 && countCodePoints(text) <= maxLength && !REFUSAL_PATTERN.test(text);
  return isUsable ? text : null;
}

async function requestAnswer({ textModel }, request) {
  return (await textModel.isAvailable()) ? textModel.generateText(request) : '';
}
