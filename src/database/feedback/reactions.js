import { defineAttachmentTable } from '../common/attachments.js';

export const reactionTable = defineAttachmentTable({ name: 'reactions' });
