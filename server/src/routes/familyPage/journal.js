import { calendarDateSchema } from '@minnebo/domain/calendarDate.js';
import { digestUpdateSchema } from '@minnebo/domain/family/digest.js';
import { idSchema } from '@minnebo/domain/records/fields.js';
import { childReferenceSchema } from '@minnebo/domain/requestSchemas.js';
import { z } from 'zod';
import { sendMediaFile } from '../../http/mediaResponse.js';
import { createView, redirectToPage, sendPage } from '../../http/pageSession.js';
import {
  renderDigestPage,
  renderMemoriesPage,
  renderRecapsPage,
} from '../../pages/journalPages.js';
import { renderMessagePage } from '../../pages/layout.js';
import { getJournalPath } from '../../pages/paths.js';
import { getDigestFrequency, setDigestFrequency } from '../../services/digests/subscriptions.js';
import {
  findDefaultChildId,
  getJournal,
  getMemoryPage,
  getRecapPage,
} from '../../services/familyPage/journals.js';
import { getSharedMediaRow } from '../../services/media/readableFiles.js';
import { parseInput } from '../../utils/parseInput.js';

const mediaParameterSchema = childReferenceSchema.extend({ remoteKey: idSchema });
const feedQuerySchema = z
  .object({ since: z.coerce.number().int().min(0), date: calendarDateSchema, id: idSchema })
  .partial()
  .transform(({ since, date, id }) => ({ since, cursor: date && id && { date, id } }));

export async function registerJournalPages(server) {
  const { context } = server;

  /** `renderPage(view, journal, content)` is a template of journalPages.js. */
  function sendJournalPage(reply, renderPage, content) {
    const { request } = reply;
    const journal = getJournal(context, request.accountId, getChildId(request));
    return sendPage(reply, renderPage(createView(request), journal, content));
  }

  server.get('/family', (request, reply) => {
    const childId = findDefaultChildId(context, request.accountId);
    if (childId) return redirectToPage(reply, getJournalPath(childId));
    const view = createView(request);
    const markup = renderMessagePage(view, {
      title: view.t('familyPage.noJournalTitle'),
      message: view.t('familyPage.noJournalMessage'),
      hasJournalLink: false,
    });
    return sendPage(reply, markup);
  });

  server.get('/family/:childId', (request, reply) => {
    const query = { ...parseInput(feedQuerySchema, request.query), childId: getChildId(request) };
    const page = getMemoryPage(context, request.accountId, query);
    return sendJournalPage(reply, renderMemoriesPage, { ...page, since: query.since });
  });

  server.get('/family/:childId/recaps', (request, reply) => {
    const query = { ...parseInput(feedQuerySchema, request.query), childId: getChildId(request) };
    return sendJournalPage(
      reply,
      renderRecapsPage,
      getRecapPage(context, request.accountId, query),
    );
  });

  server.get('/family/:childId/email', (request, reply) => {
    const frequency = getDigestFrequency(context, request.accountId, getChildId(request));
    return sendJournalPage(reply, renderDigestPage, { frequency, isSaved: false });
  });

  server.post('/family/:childId/email', async (request, reply) => {
    const { frequency } = parseInput(digestUpdateSchema, request.body);
    await setDigestFrequency(context, request.accountId, {
      childId: getChildId(request),
      frequency,
    });
    return sendJournalPage(reply, renderDigestPage, { frequency, isSaved: true });
  });

  server.get('/family/:childId/media/:remoteKey', async ({ accountId, params }, reply) => {
    const row = await getSharedMediaRow(
      context,
      accountId,
      parseInput(mediaParameterSchema, params),
    );
    return sendMediaFile(context, row, reply);
  });
}

function getChildId(request) {
  return parseInput(childReferenceSchema, request.params).childId;
}
