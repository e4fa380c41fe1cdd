import { MAX_TITLE_LENGTH } from '@minnebo/domain/records/fields.js';
import { openComposer } from '../../utils/navigation.js';
import { shortenText } from '../../utils/shortenText.js';

/** `question` becomes the title, and exceeds MAX_TITLE_LENGTH if the child's name is long. */
export function openAnswerComposer({ childId, questionKey, question }) {
  openComposer({ childId, questionKey, title: shortenText(question, MAX_TITLE_LENGTH) });
}
