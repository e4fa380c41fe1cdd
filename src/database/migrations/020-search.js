import { normalizeSearchText } from '@minnebo/domain/text.js';

const BATCH_SIZE = 500;

export default async function rebuildSearchIndex(connection) {
  await connection.execAsync(`
    DROP INDEX memories_search;
    ALTER TABLE milestones ADD COLUMN search_text TEXT NOT NULL DEFAULT '';
  `);
  await rewriteSearchTexts(connection, 'memories', ['title', 'body']);
  await rewriteSearchTexts(connection, 'milestones', ['title']);
  await connection.execAsync(`
    CREATE INDEX memories_search
      ON memories (child_id, date, id, kind, has_visual_media, has_audio, milestone_id, search_text)
      WHERE deleted_at IS NULL AND search_text != '';
  `);
}

async function rewriteSearchTexts(connection, tableName, columns) {
  const buildSearchText = (row) => columns.map((name) => normalizeSearchText(row[name])).join('\n');
  let rows = [];
  do {
    rows = await connection.getAllAsync(
      `SELECT id, ${columns} FROM ${tableName} WHERE id > ? ORDER BY id LIMIT ${BATCH_SIZE}`,
      [rows.at(-1)?.id ?? ''],
    );
    await connection.runAsync(
      `UPDATE ${tableName} SET search_text = texts.value FROM json_each(?) AS texts
       WHERE ${tableName}.id = texts.key AND search_text != texts.value`,
      [JSON.stringify(Object.fromEntries(rows.map((row) => [row.id, buildSearchText(row)])))],
    );
  } while (rows.length === BATCH_SIZE);
}
