import express, { type Express } from 'express';
import { noSniff, strictTransportSecurity } from 'helmet';
import { MAX_BODY_BYTES } from '../../core/api/route';
import { refuse } from '../../core/refusals';
import { linkPage } from './accounts/linkPage';
import { accountRoutes } from './accounts/routes';
import { codeRoutes } from './codes/routes';
import type { Context } from './context';
import { counterRoutes } from './counter/routes';
import { replyWithRefusal } from './http/errors';
import { logRequests } from './http/requestLog';
import { apiRouter } from './http/router';
import { keyRoutes } from './keys/routes';
import { movementRoutes } from './movements/routes';
import { notificationRoutes } from './notifications/routes';
import { partnerRoutes } from './partners/routes';
import { planRoutes } from './plans/routes';

export function createApp(context: Context): Express {
  const { db, log, settings } = context;

  const api = apiRouter(context, {
    ...accountRoutes(context),
    ...codeRoutes(context),
    ...counterRoutes(context),
    ...keyRoutes(context),
    ...movementRoutes(context),
    ...notificationRoutes,
    ...partnerRoutes(context),
    ...planRoutes(context),
    health: async () => {
      await db.authenticate();
      return { status: 'ok' };
    },
  });

  return express()
    .set('trust proxy', settings.TRUST_PROXY)
    .set('etag', false)
    .set('x-powered-by', false)
    .use(logRequests(log))
    .use(noSniff(), strictTransportSecurity())
    .use((_request, response, next) => {
      // Replies hold tokens and plain codes.
      response.setHeader('Cache-Control', 'no-store');
      next();
    })
    .use(express.json({ limit: MAX_BODY_BYTES, type: () => true }))
    .use(api)
    .use(linkPage)
    .use(() => refuse('not_found'))
    .use(replyWithRefusal(log));
}
