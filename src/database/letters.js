import { defineTable } from './table.js';

export const letterTable = defineTable({
  name: 'letters',
  fields: ['id', 'childId', 'unlockDate', 'createdAt', 'wrappedKey', 'ciphertext'],
});
