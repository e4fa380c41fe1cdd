import { MAX_TITLE_LENGTH } from '@minnebo/domain/records/fields.js';
import { openComposer } from '../../utils/navigation.js';
import { shortenText } from '../../utils/shortenText.js';

/** The question becomes the title, which a long name can push over its limit. */
export function openAnswerComposer({ childId, questionKey, question }) {
  openComposer({ childId, questionKey, title: shortenText(question, MAX_TITLE_LENGTH) });
}
