import { LogController } from 'fastify';

// A URL can hold an invite code or a signature, so a request is logged by its route pattern.
const serializers = {
  req: (request) => ({ method: request.method, route: request.routeOptions.url }),
  err: (error) => ({ type: error.name, code: error.code, stack: error.stack }),
};

/** Writes one line per request, after the response. */
class RequestLogController extends LogController {
  incomingRequest() {}

  requestCompleted(error, request, reply) {
    const entry = {
      req: request,
      statusCode: reply.statusCode,
      errorCode: reply.errorCode ?? error?.code,
      accountId: request.accountId ?? undefined,
      durationMs: Math.round(reply.elapsedTime),
    };
    reply.log.info(entry, 'request completed');
  }
}

export function buildLogOptions(logger) {
  return {
    logger: logger && { ...logger, serializers },
    logController: new RequestLogController(),
  };
}
