import { createHash } from 'node:crypto';
import { readFileSync, rmSync, truncateSync, writeFileSync } from 'node:fs';

/** Each function damages the file at its `filePath`. */
export const FILE_DAMAGES = {
  deleted: (filePath) => rmSync(filePath),
  truncated: (filePath) => truncateSync(filePath, 5),
  altered: (filePath) => writeFileSync(filePath, flipBit(readFileSync(filePath))),
};

export function flipBit(bytes) {
  const copy = Buffer.from(bytes);
  copy[copy.length >> 1] ^= 1;
  return copy;
}

export function calculateHash(bytes) {
  return createHash('md5').update(bytes).digest('hex');
}
