import { AppError } from '@minnebo/domain/errors.js';
import { isAllowed } from '@minnebo/domain/permissions.js';
import { sampleEvenly } from '@minnebo/domain/sampling.js';
import { findAccount } from '../../repositories/account/accounts.js';
import { findChildName, listChildrenOfAccount } from '../../repositories/children.js';
import { findReadableMediaRow } from '../../repositories/media/mediaRows.js';
import { findRoleAndStatus } from '../../repositories/memberships.js';
import { listFeedRecords } from '../../repositories/sharedFeed.js';
import { findRecord, listAttachments } from '../../repositories/sync/records.js';
import { authorizeAction } from '../access.js';

// What the family page shows. Every function reads only the child's shared partition.

const PAGE_SIZE = 20;
const RECAP_THUMBNAIL_COUNT = 6;
// Bounds the search for thumbnails, because a year's recap can list thousands of memories.
const RECAP_CANDIDATE_COUNT = 30;

/** Returns the first child that the account can read, or undefined if it has never had one. */
export function findDefaultChildId({ database }, accountId) {
  const children = listChildrenOfAccount(database, accountId);
  const activeChild = children.find(({ status }) => status === 'active');
  // An owner's membership is removed only together with the child.
  if (!activeChild && children.some(({ role }) => role !== 'owner')) {
    throw new AppError('access_removed', `account ${accountId} has only removed memberships`);
  }
  return activeChild?.id;
}

/** Returns the `child`, and the `children` that the account can switch to. */
export function getJournal({ database }, accountId, childId) {
  return readAsMember(database, accountId, childId, (access) => {
    const { data } = findRecord(database, access.partition, childId);
    const children = listChildrenOfAccount(database, accountId)
      .filter(({ status }) => status === 'active')
      .map(({ id }) => ({ id, name: findChildName(database, id) }));
    return { child: { ...data, id: childId, media: loadMedia(database, access, data) }, children };
  });
}

/** With `since`, returns only new or newly commented memories, and new recaps on the first page. */
export function getMemoryPage({ database }, accountId, query) {
  return readAsMember(database, accountId, query.childId, (access) => {
    const { records, nextCursor } = readPage(database, 'memory', { ...query, accountId });
    const hasRecaps = query.since !== undefined && !query.cursor;
    const recaps = hasRecaps ? readPage(database, 'recap', { ...query, accountId }).records : [];
    return {
      memories: records.map((record) => loadMemory(database, access, record)),
      recaps: recaps.map((record) => loadRecap(database, access, record)),
      nextCursor,
    };
  });
}

export function getRecapPage({ database }, accountId, { childId, cursor }) {
  return readAsMember(database, accountId, childId, (access) => {
    const { records, nextCursor } = readPage(database, 'recap', { childId, cursor });
    return { recaps: records.map((record) => loadRecap(database, access, record)), nextCursor };
  });
}

export function getMemory({ database }, accountId, { childId, memoryId }) {
  return readAsMember(database, accountId, childId, (access) => {
    const record = findSharedMemory(database, access, memoryId);
    if (record) return loadMemory(database, access, record);
    throw new AppError('not_found', `memory ${memoryId} is not shared`, { reason: 'memory' });
  });
}

function readAsMember(database, accountId, childId, readData) {
  return database.readSnapshot(() =>
    readData(authorizeAction(database, accountId, childId, 'child.read')),
  );
}

function readPage(database, type, query) {
  const rows = listFeedRecords(database, type, { ...query, limit: PAGE_SIZE + 1 });
  const records = rows.slice(0, PAGE_SIZE);
  if (rows.length <= PAGE_SIZE) return { records, nextCursor: null };
  const { date, id } = records.at(-1);
  return { records, nextCursor: { date, id } };
}

function findSharedMemory(database, { partition }, id) {
  const record = findRecord(database, partition, id);
  return record?.type === 'memory' && record.data ? record : undefined;
}

function loadMemory(database, access, { id, authorId, data }) {
  const { accountId, partition, role } = access;
  const attachments = listAttachments(database, partition, id).map((record) => {
    const isAuthor = record.authorId === accountId;
    return {
      ...record.data,
      id: record.id,
      type: record.type,
      authorName: findAuthorName(database, access, record.authorId),
      isAuthor,
      canDelete: isAllowed(`${record.type}.delete`, { role, isAuthor }),
    };
  });
  // Sorted by `createdAt` as in the app, because a comment written offline gets a later revision.
  attachments.sort((first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt));
  return {
    ...data,
    id,
    authorName: findAuthorName(database, access, authorId),
    media: loadMedia(database, access, data),
    comments: attachments.filter(({ type }) => type === 'comment'),
    reactions: attachments.filter(({ type }) => type === 'reaction'),
    canGiveFeedback: isAllowed('comment.write', { role, isAuthor: true }),
  };
}

function loadRecap(database, access, { id, data }) {
  const memories = sampleEvenly(data.memoryIds, RECAP_CANDIDATE_COUNT)
    .map((memoryId) => findSharedMemory(database, access, memoryId))
    .filter(Boolean)
    .map((memory) => {
      const item = loadMedia(database, access, memory.data).find((item) => item.thumbnailKey);
      return { ...memory.data, id: memory.id, thumbnailKey: item?.thumbnailKey };
    })
    .filter(({ thumbnailKey }) => thumbnailKey);
  return { ...data, id, memories: sampleEvenly(memories, RECAP_THUMBNAIL_COUNT) };
}

/** A key whose file the server lacks becomes null. */
function loadMedia(database, { partition }, { media }) {
  const findStoredKey = (key) => findReadableMediaRow(database, partition, key)?.remoteKey ?? null;
  return media.map((item) => ({
    ...item,
    remoteKey: findStoredKey(item.remoteKey),
    thumbnailKey: findStoredKey(item.thumbnailKey),
  }));
}

/** The primary owner can set any `authorId`, so only a member's name is revealed. */
function findAuthorName(database, { partition }, authorId) {
  if (!findRoleAndStatus(database, authorId, partition.id)) return null;
  return findAccount(database, authorId).displayName;
}
