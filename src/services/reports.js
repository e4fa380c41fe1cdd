import { AppError } from '@minnebo/domain/errors.js';
import { filterVisualMedia } from '@minnebo/domain/media/media.js';
import { MAX_BODY_LENGTH } from '@minnebo/domain/records/fields.js';
import { MAX_REPORT_THUMBNAIL_LENGTH, REPORT_REASONS } from '@minnebo/domain/requestSchemas.js';
import { normalizeParagraphs } from '@minnebo/domain/text.js';
import { validateTextLength } from '@minnebo/domain/validation.js';
import {
  markReportSent,
  reportTable,
  selectLatestReport,
  selectUnsentReports,
} from '../database/reports.js';
import { awaitWithTimeout } from '../utils/cancellation.js';
import { logUnexpectedError } from '../utils/errors.js';
import { assertServerConfigured, sendApiRequest, TRANSFER_TIMEOUT_MS } from './common/api.js';
import { createId } from './common/ids.js';
import { getTimestamp } from './common/time.js';
import { getComment } from './feedback.js';
import { getMemory } from './memories.js';

// After this the form closes, and the request continues.
const SUBMISSION_TIMEOUT_MS = 5000;

/** Queues a report and tries to send it. Returns `{ isSent }`. Needs no account. */
export async function submitReport(context, { memoryId, commentId, reason, note: typedNote }) {
  if (!REPORT_REASONS.includes(reason)) {
    throw new AppError('reason_required', `reason ${reason} is not valid`, { field: 'reason' });
  }
  const note = normalizeParagraphs(typedNote);
  validateTextLength('note', note, MAX_BODY_LENGTH);
  assertServerConfigured(context);

  const content = commentId
    ? await readCommentContent(context, commentId)
    : await readMemoryContent(context, memoryId);
  const report = { id: createId(context), memoryId, commentId, reason, note, content };
  await context.database.runTransaction((transaction) =>
    reportTable.upsertRows(transaction, [report]),
  );
  try {
    await awaitWithTimeout(sendReport(context, report), SUBMISSION_TIMEOUT_MS);
    return { isSent: true };
  } catch (error) {
    logUnexpectedError(context, error);
    return { isSent: false };
  }
}

/** A report that fails stays queued, and does not block the others. */
export async function sendQueuedReports(context) {
  for (const report of await selectUnsentReports(context.database)) {
    await sendReport(context, report).catch((error) => logUnexpectedError(context, error));
  }
}

export function getLatestReport({ database }, memoryId, commentId = null) {
  return selectLatestReport(database, memoryId, commentId);
}

async function readMemoryContent(context, memoryId) {
  const { childId, title, body, media } = await getMemory(context, memoryId);
  return { childId, title, body, thumbnailBase64: await readThumbnail(context, media) };
}

async function readCommentContent(context, commentId) {
  const { childId, body } = await getComment(context, commentId);
  return { childId, commentId, title: '', body };
}

/** The server ignores a repeated `id`, so a retry never reports twice. */
async function sendReport(context, { id, memoryId, reason, note, content }) {
  await sendApiRequest(context, {
    method: 'POST',
    path: '/reports',
    body: { id, memoryId, reason, note, content },
    timeoutMs: TRANSFER_TIMEOUT_MS,
    isPublic: true,
  });
  await context.database.runTransaction((transaction) =>
    markReportSent(transaction, id, getTimestamp(context)),
  );
}

/** Returns null if the first photo or video has no thumbnail on the device that the server accepts. */
async function readThumbnail({ files }, media) {
  const [item] = filterVisualMedia(media);
  const uri = item?.thumbnailPath && files.getDocumentUri(item.thumbnailPath);
  if (!uri || (await files.getFileSize(uri)) === null) return null;
  const thumbnailBase64 = await files.readBase64(uri);
  return thumbnailBase64.length <= MAX_REPORT_THUMBNAIL_LENGTH ? thumbnailBase64 : null;
}
