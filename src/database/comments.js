import { defineAttachmentTable } from './attachments.js';

export const commentTable = defineAttachmentTable({ name: 'comments', fields: ['body'] });
