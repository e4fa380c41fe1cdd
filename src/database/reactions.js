import { defineAttachmentTable } from './attachments.js';

export const reactionTable = defineAttachmentTable({ name: 'reactions' });
