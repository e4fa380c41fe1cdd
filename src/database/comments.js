import { defineAttachmentTable } from './attachments.js';
import { buildSyncStateSql } from './outbox.js';

export const commentTable = defineAttachmentTable({
  name: 'comments',
  fields: ['body'],
  computedFields: { syncState: buildSyncStateSql('comments.id') },
});
