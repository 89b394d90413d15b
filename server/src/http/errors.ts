import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { z } from 'zod';
import { MAX_BODY_BYTES } from '../../../core/api/route';
import {
  refusal,
  Refused,
  statusOf,
  type Refusal,
} from '../../../core/refusals';
import { isOutage } from '../db/outage';

/** How Express and its body parser report a request that they can't read. */
const unreadableRequest = z.object({ status: z.int().min(400).max(499) });

function refusalFor(error: unknown, log: Logger): Refusal {
  if (error instanceof Refused) return error.refusal;
  if (error instanceof URIError) return refusal('not_found');

  const status = unreadableRequest.safeParse(error).data?.status;
  if (status === 413) {
    const limit = `${MAX_BODY_BYTES / 1024} kB`;
    return refusal('too_large', `The request is larger than ${limit}`);
  }
  // The parser's own message would quote the body, and so perhaps a code.
  if (status) return refusal('invalid', 'body: This is not valid UTF-8 JSON');

  if (isOutage(error)) {
    log.warn({ err: error }, 'database unavailable');
    return refusal('unavailable');
  }
  log.error({ err: error }, 'request failed');
  return refusal('internal');
}

/** Every failure leaves as `{ error, reason }`. */
export function replyWithRefusal(log: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, next) => {
    if (response.headersSent) return next(error);
    if (error instanceof Refused && error.retryAfterSeconds) {
      response.set('Retry-After', String(error.retryAfterSeconds));
    }
    const refused = refusalFor(error, log);
    response.status(statusOf(refused.error)).json(refused);
  };
}
