import { existsSync } from 'node:fs';
import { AppError } from '@minnebo/domain/errors.js';
import { JPEG_CONTENT_TYPE } from '@minnebo/domain/media/media.js';
import { sampleEvenly } from '@minnebo/domain/sampling.js';
import { buildRecapMessage, MAX_THUMBNAIL_COUNT } from '../mail/recapMessage.js';
import { getRecapsPath } from '../pages/paths.js';
import { findChildName } from '../repositories/children.js';
import { resolveMediaPath } from '../repositories/media/mediaFiles.js';
import { findReadableMediaRow } from '../repositories/media/mediaRows.js';
import { listMemberships } from '../repositories/memberships.js';
import { hasRecapDelivery, insertRecapDelivery } from '../repositories/recapDeliveries.js';
import { findRecord } from '../repositories/sync/records.js';
import { authorizeAction } from './access.js';

// thumbnailKey can name any upload, and a mail server rejects an oversized message.
const MAX_THUMBNAIL_BYTES = 2 * 1024 ** 2;

/** Emails each member once per revision of the recap. The mutex serializes a concurrent retry. */
export function emailRecap(context, accountId, target) {
  const key = `recap ${target.recapId}`;
  return context.mutex.runExclusive(key, () => sendPendingMessages(context, accountId, target));
}

async function sendPendingMessages(context, accountId, { childId, recapId }) {
  const { database, mailer, config } = context;
  const { partition } = authorizeAction(database, accountId, childId, 'recap.write');
  const recap = findRecord(database, partition, recapId);
  if (recap?.type !== 'recap' || !recap.data) {
    throw new AppError('not_found', `sent recap ${recapId} was not found`);
  }

  const content = {
    childName: findChildName(database, childId),
    recap: recap.data,
    pageUrl: `${config.publicUrl}/${getRecapsPath(childId)}#${recapId}`,
    thumbnailPaths: listThumbnailPaths(context, partition, recap.data.memoryIds),
  };
  const recipients = listPendingRecipients(context, { childId, senderId: accountId }, recap);
  const outcomes = await Promise.allSettled(
    recipients.map(async (recipient) => {
      const message = buildRecapMessage({ ...content, language: recipient.language });
      await mailer.sendMessage(recipient.email, message);
      await database.runTransaction(() =>
        insertRecapDelivery(database, recipient.accountId, recap),
      );
    }),
  );
  assertAllDelivered(recipients, outcomes);
  return { recipientCount: recipients.length };
}

function assertAllDelivered(recipients, outcomes) {
  const failure = outcomes.find(({ reason }) => reason && reason.code !== 'service_unavailable');
  if (failure) throw failure.reason;

  const missedRecipients = recipients
    .filter((_recipient, index) => outcomes[index].status === 'rejected')
    .map(({ displayName, email }) => ({ displayName, email }));
  if (missedRecipients.length === 0) return;
  const recipientCount = recipients.length - missedRecipients.length;
  throw new AppError('service_unavailable', `${missedRecipients.length} deliveries failed`, {
    responseFields: { recipientCount, missedRecipients },
  });
}

/** Prefers each memory's first thumbnail, so that one occasion does not fill the message. */
function listThumbnailPaths({ database, config }, partition, memoryIds) {
  const rowsByMemory = memoryIds.map((memoryId) => {
    const media = findRecord(database, partition, memoryId)?.data?.media ?? [];
    return media
      .map(({ thumbnailKey }) => findReadableMediaRow(database, partition, thumbnailKey))
      .filter(isAttachable);
  });
  const firstRows = rowsByMemory.flatMap((rows) => rows.slice(0, 1));
  const otherRows = rowsByMemory.flatMap((rows) => rows.slice(1));
  return [...sampleEvenly(firstRows, MAX_THUMBNAIL_COUNT), ...otherRows]
    .slice(0, MAX_THUMBNAIL_COUNT)
    .map((row) => resolveMediaPath(config, row.path))
    .filter((filePath) => existsSync(filePath));
}

function isAttachable(row) {
  return row?.contentType === JPEG_CONTENT_TYPE && row.totalBytes <= MAX_THUMBNAIL_BYTES;
}

function listPendingRecipients({ database, getNowMs }, { childId, senderId }, recap) {
  return listMemberships(database, childId, getNowMs())
    .filter(({ accountId, status }) => accountId !== senderId && status === 'active')
    .filter(({ accountId }) => !hasRecapDelivery(database, accountId, recap));
}
