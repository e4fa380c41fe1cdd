import { decodeChapter, listChapterRanges } from '@minnebo/domain/yearbook.js';
import { selectEditedRecaps } from '../../database/family/family.js';
import { selectYearbooks } from '../../database/yearbooks.js';
import { formatRecapTitle } from '../../utils/recapFormatters.js';
import { getChild, getUserId, isOwnRecord } from '../common/access.js';
import { getTranslator } from '../settings.js';
import { getChapterHeading, listTitles } from '../yearbooks/headings.js';

/**
 * Returns `{ id, title, subtitle, text }` for each text that the user has written in the child's
 * yearbooks and recaps. A former owner reads them here, without the family's memories around them.
 */
export async function listOwnTexts(context, childId) {
  const t = await getTranslator(context);
  const child = await getChild(context, childId);
  const userId = await getUserId(context);
  const yearbooks = await selectYearbooks(context.database, childId);
  const recaps = await selectEditedRecaps(context.database, childId);
  return [
    ...yearbooks.flatMap((yearbook) => listYearbookTexts(t, yearbook, child)),
    ...recaps
      .filter((recap) => isOwnRecord('recap', recap, userId))
      .map((recap) => buildRecapText(t, recap, child)),
  ].filter(({ text }) => text);
}

function listYearbookTexts(t, yearbook, child) {
  const [title] = listTitles(t, yearbook, child);
  const ranges = listChapterRanges(yearbook, child.birthDate);
  return [
    { id: yearbook.id, title, subtitle: t('ownTexts.dedication'), text: yearbook.dedication },
    ...yearbook.chapters.map((chapter, index) => ({
      id: `${yearbook.id} ${chapter.month}`,
      title,
      subtitle: getChapterHeading(t, yearbook, ranges[index], child).title,
      text: decodeChapter(chapter).text,
    })),
  ];
}

function buildRecapText(t, recap, child) {
  const title = formatRecapTitle(t, child, recap);
  return { id: recap.id, title, subtitle: t('ownTexts.recap'), text: recap.story };
}
