import type { IRoute, RequestHandler } from 'express';
import type { Logger } from 'pino';

/**
 * One line a request. It names the route's pattern, never the address that was
 * asked for, and no header or body: nothing that a caller sent is logged.
 */
export function logRequests(log: Logger): RequestHandler {
  return (request, response, next) => {
    const started = performance.now();
    response.once('close', () => {
      log.info(
        {
          method: request.method,
          route: (request.route as IRoute | undefined)?.path ?? null,
          status: response.headersSent ? response.statusCode : null,
          ms: Math.round(performance.now() - started),
        },
        'request',
      );
    });
    next();
  };
}
