import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** Returns the path of a file that holds `content` and is deleted after the test. */
export function writeTemporaryFile(testContext, content) {
  const directory = mkdtempSync(path.join(tmpdir(), 'minnebo-'));
  testContext.after(() => rmSync(directory, { recursive: true }));
  const filePath = path.join(directory, 'file');
  writeFileSync(filePath, content);
  return filePath;
}
