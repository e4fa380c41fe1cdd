import { writeFile } from 'node:fs/promises';
import { AppError } from '@minnebo/domain/errors.js';
import { findAccount } from '../../repositories/account/accounts.js';
import { findChild, findChildName } from '../../repositories/children.js';
import { deleteReport, findReport, findReportedMemory } from '../../repositories/reports.js';
import { findRecord, listPartitionsOfRecord } from '../../repositories/sync/records.js';
import { formatTimestamp } from '../../utils/time.js';

// The operator's view of reports.

export function formatReportLine(database, report) {
  const { id, receivedAt, reason } = report;
  const fields = [id, formatTimestamp(receivedAt), reason, ...listSummaryFields(database, report)];
  return fields.join('  ');
}

/** Writes the report's thumbnail, if any, to the new file `imagePath`. Returns its text. */
export async function exportReport(database, id, imagePath) {
  const report = getReport(database, id);
  const { body, thumbnailBase64 } = report.content;
  if (thumbnailBase64) {
    await writeFile(imagePath, thumbnailBase64, { encoding: 'base64', flag: 'wx', mode: 0o600 });
  }
  return [
    `received: ${formatTimestamp(report.receivedAt)}`,
    `reason: ${report.reason}`,
    `memory ID: ${report.memoryId}`,
    ...listSummaryFields(database, report),
    `body: ${quoteText(body)}`,
    `picture: ${thumbnailBase64 ? imagePath : 'none'}`,
  ].join('\n');
}

export function closeReport(database, id) {
  const report = getReport(database, id);
  return database.runTransaction(() => deleteReport(database, report.id));
}

function getReport(database, id) {
  const report = findReport(database, id.toLowerCase());
  if (!report) throw new AppError('not_found', `no report has id ${id}`);
  return report;
}

function listSummaryFields(database, { email, memoryId, note, content }) {
  return [
    `reporter: ${email ?? 'anonymous'}`,
    ...listMemoryFields(database, memoryId),
    ...listCommentFields(database, content.commentId),
    `title: ${quoteText(content.title)}`,
    `note: ${quoteText(note)}`,
  ];
}

/** Reads the server's own record, which a reporter cannot falsify. */
function listMemoryFields(database, memoryId) {
  const memory = findReportedMemory(database, memoryId);
  if (!memory) return ['memory: not synced'];
  const { childId, authorId } = memory;
  const childName = findChildName(database, childId);
  return [
    `child: ${childName ? quoteText(childName) : 'deleted'}`,
    `owner: ${formatAccount(database, findChild(database, childId)?.ownerId)}`,
    `author: ${formatAccount(database, authorId)}`,
  ];
}

function listCommentFields(database, commentId) {
  if (!commentId) return [];
  const [partition] = listPartitionsOfRecord(database, commentId);
  if (!partition) return ['comment: not synced'];
  const { authorId } = findRecord(database, partition, commentId);
  return [`comment author: ${formatAccount(database, authorId)}`];
}

function formatAccount(database, accountId) {
  return findAccount(database, accountId)?.email ?? 'deleted';
}

/** Escapes the characters with which a user's text could control the terminal or forge a line. */
function quoteText(text) {
  return JSON.stringify(text).replace(
    /[\p{Control}\p{Bidi_Control}]/gu,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}
