import { defineAttachmentTable } from '../common/attachments.js';
import { buildSyncStateSql } from '../sync/outbox.js';

export const commentTable = defineAttachmentTable({
  name: 'comments',
  fields: ['body'],
  computedFields: { syncState: buildSyncStateSql('comments.id') },
});
