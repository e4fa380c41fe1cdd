import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listFeedRecords } from '../../../server/src/repositories/sharedFeed.js';
import { listNewestMemories } from '../../../server/src/repositories/sync/records.js';
import { startServerForTest } from '../../support/server/server.js';

const QUERY = { accountId: 'a', childId: 'b', limit: 30 };
const LISTINGS = [
  {
    name: 'the shared newest memories',
    indexName: 'shared_record_dates',
    listRecords: (database) => listNewestMemories(database, 'shared', QUERY),
  },
  {
    name: 'the private newest memories',
    indexName: 'private_record_dates',
    listRecords: (database) => listNewestMemories(database, 'private', QUERY),
  },
  {
    name: 'the feed',
    indexName: 'shared_record_dates',
    listRecords: (database) => listFeedRecords(database, 'memory', QUERY),
  },
];

/** Returns the plan of the one query that `listRecords` runs, with one step per line. */
function explainQuery(database, listRecords) {
  let planSteps;
  listRecords({
    getScopedStatement: (scope, sql) => ({
      all(parameters) {
        planSteps = database.getScopedStatement(scope, `EXPLAIN QUERY PLAN ${sql}`).all(parameters);
        return [];
      },
    }),
  });
  return planSteps.map(({ detail }) => detail).join('\n');
}

for (const { name, indexName, listRecords } of LISTINGS) {
  test(`selects the rowids of ${name} from ${indexName}`, async (testContext) => {
    const server = await startServerForTest(testContext);

    const plan = explainQuery(server.getDatabase(), listRecords);

    assert.match(plan, new RegExp(`LIST SUBQUERY 1\\n.* INDEX ${indexName} `));
  });
}
