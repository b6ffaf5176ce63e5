import type { RequestHandler } from 'express';

import type { Logger } from '../logger';

/** Logs the route's pattern and never the address as asked, which can hold a position, a search or a token. */
export function logRequests(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startedAt = performance.now();
    response.on('finish', () => {
      const ms = Math.round(performance.now() - startedAt);
      logger.debug({ method: request.method, route: request.route?.path, status: response.statusCode, ms }, 'Answered');
    });
    next();
  };
}
