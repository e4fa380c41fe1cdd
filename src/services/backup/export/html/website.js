import { groupByKey } from '../../../../utils/collections.js';
import { runSteps } from '../../../../utils/progress.js';
import { getLanguage, getTranslator } from '../../../settings.js';
import { renderIndexPage } from './indexPage.js';
import { PAGES_DIRECTORY, renderChildPage, STYLESHEET_PATH } from './layout.js';
import { listPages } from './pages.js';
import { getFontFileName, STYLESHEET } from './stylesheet.js';

/** Writes everything but the media to `directory`, which is relative to the cache directory. */
export async function writeWebsite(context, { records, exportedAt, directory }, task) {
  const { files, fonts } = context;
  const getUri = (path) => files.getCacheUri(`${directory}/${path}`);
  const t = await getTranslator(context);
  const site = { t, language: await getLanguage(context), exportedAt };
  const journals = records.children.map((child) => buildJournal(t, records, child));

  await files.writeText(getUri('index.html'), String(renderIndexPage(site, journals)));
  await files.writeText(getUri(STYLESHEET_PATH), STYLESHEET);
  for (const [variant, uri] of Object.entries(await fonts.getFontUris())) {
    await files.copyFile(uri, getUri(`${PAGES_DIRECTORY}/${getFontFileName(variant)}`));
  }
  const steps = journals.flatMap((journal) => journal.pages.map((page) => ({ journal, page })));
  await runSteps(steps, task, ({ journal, page }) =>
    files.writeText(
      getUri(`${PAGES_DIRECTORY}/${page.fileName}`),
      String(renderChildPage(site, journal, page)),
    ),
  );
}

function buildJournal(t, records, child) {
  const belongsToChild = (record) => record.childId === child.id;
  const journal = {
    child,
    childNumber: records.children.indexOf(child) + 1,
    memories: addFeedback(records.memories.filter(belongsToChild), records),
    recaps: records.recaps.filter(belongsToChild),
    letters: records.letters.filter(belongsToChild),
  };
  return { ...journal, pages: listPages(t, journal) };
}

function addFeedback(memories, { comments, reactions }) {
  const commentsByMemoryId = groupByMemory(comments);
  const reactionsByMemoryId = groupByMemory(reactions);
  return memories.map((memory) => ({
    ...memory,
    comments: commentsByMemoryId.get(memory.id) ?? [],
    reactions: reactionsByMemoryId.get(memory.id) ?? [],
  }));
}

/** Each group has its oldest row first. */
function groupByMemory(rows) {
  const sortedRows = [...rows].sort(
    (first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt),
  );
  return groupByKey(sortedRows, (row) => row.memoryId);
}
