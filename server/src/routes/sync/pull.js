import { constants } from 'node:zlib';
import compress from '@fastify/compress';
import {
  childReferenceSchema,
  privatePullSchema,
  sharedPullSchema,
} from '@minnebo/domain/requestSchemas.js';
import { getNewestMemories } from '../../services/sync/newestMemories.js';
import { pullPageJson } from '../../services/sync/pull.js';
import { parseInput } from '../../utils/parseInput.js';

const SCHEMAS_BY_PATH = { '/sync/pull': sharedPullSchema, '/sync/private/pull': privatePullSchema };

/** These are the routes with large JSON responses, so the compression hooks run only for them. */
export async function registerPullRoutes(server) {
  const { context } = server;

  await server.register(compress, {
    encodings: ['gzip'],
    zlibOptions: { level: constants.Z_BEST_SPEED },
    globalDecompression: false,
  });

  server.get('/sync/newest', ({ accountId, query }) =>
    getNewestMemories(context, accountId, parseInput(childReferenceSchema, query)),
  );

  for (const [path, schema] of Object.entries(SCHEMAS_BY_PATH)) {
    server.get(path, ({ accountId, query }, reply) => {
      reply.type('application/json');
      return pullPageJson(context, accountId, parseInput(schema, query));
    });
  }
}
