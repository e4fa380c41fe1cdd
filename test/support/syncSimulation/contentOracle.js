import { getChild, getUserId, isOwnRecord } from '../../../src/services/common/access.js';
import { listRows } from '../syncScenario.js';
import { readServerMemories } from './family.js';

/** Returns the words of a memory and the source hashes of its photos, each of which is unique. */
export function listContent({ title, body, media }) {
  const words = `${title} ${body}`.split(' ').filter(Boolean);
  return [...words, ...media.map((item) => item.sourceHash)];
}

/** A photo counts only if the server has its file. */
export function listServerContent(family) {
  return ['shared', 'private'].flatMap((scope) => {
    const sql = `SELECT remote_key FROM ${scope}_media_references WHERE NOT is_missing`;
    const storedKeys = family.server.getDatabase().getStatement(sql).pluck().all();
    return readServerMemories(family, scope).flatMap((memory) => {
      const media = memory.media.filter(({ remoteKey }) => storedKeys.includes(remoteKey));
      return listContent({ ...memory, media });
    });
  });
}

/** Invariant 1: saved content is lost only by an explicit action of a user who had seen it. */
export function createContentOracle(family) {
  const { devices } = family;
  const expectedContent = new Set();
  const purgedIds = new Set();
  const deletedMemories = [];
  let wasChildDeleted = false;

  function recordRemoval(content) {
    for (const item of content) expectedContent.delete(item);
  }

  async function listAbsentContent() {
    const content = (await Promise.all(Object.values(devices).map(listOwnContent))).flat();
    return [...expectedContent].filter((item) => !content.includes(item));
  }

  return {
    recordAddition: (item) => expectedContent.add(item),
    recordRemoval,
    recordDeletion: (memory) => deletedMemories.push(memory),

    recordPurge(memory) {
      purgedIds.add(memory.id);
      recordRemoval(listContent(memory));
    },

    /** `memories` are the deleting device's. Undeleting returns only what the server had. */
    recordChildDeletion(memories) {
      wasChildDeleted = true;
      const serverContent = listServerContent(family);
      recordRemoval(memories.flatMap(listContent).filter((item) => !serverContent.includes(item)));
    },

    /** A rollback loses the content that is neither in `backupContent` nor on its owner's devices. */
    async recordServerRollback(backupContent) {
      recordRemoval((await listAbsentContent()).filter((item) => !backupContent.includes(item)));
    },

    async expectNothingLost() {
      // A deleted memory gets no copy when a purge, the child's deletion or another account's hiding
      // removes it.
      const ownerId = await getUserId(devices.owner.context);
      const removableContent = deletedMemories
        .filter(({ id, authorId }) => purgedIds.has(id) || wasChildDeleted || authorId !== ownerId)
        .flatMap(listContent);
      const absentContent = await listAbsentContent();
      expect(absentContent.filter((item) => !removableContent.includes(item))).toEqual([]);
    },
  };
}

/** A photo counts only if its file is on the device. */
async function listOwnContent(device) {
  const { context } = device;
  const { files } = context;
  const userId = await getUserId(context);
  const content = [];
  for (const memory of await listRows(device, 'memory')) {
    const { isPrimary } = await getChild(context, memory.childId);
    if (!isPrimary && !isOwnRecord('memory', memory, userId)) continue;
    const media = memory.media.filter((item) => item.localPath);
    for (const { localPath, bytes } of media) {
      expect(await files.getFileSize(files.getDocumentUri(localPath))).toBe(bytes);
    }
    content.push(...listContent({ ...memory, media }));
  }
  return content;
}
