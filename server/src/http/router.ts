import { Router, type Request } from 'express';
import { IDEMPOTENCY_HEADER } from '../../../core/api/counter';
import { id as idSchema } from '../../../core/api/fields';
import { parseInput } from '../../../core/api/parse';
import { accessRefusal, type Route } from '../../../core/api/route';
import { ROUTES, type RouteName } from '../../../core/api/routes';
import { enforce, refuse } from '../../../core/refusals';
import { createCallerFinder } from '../accounts/callers';
import type { Context } from '../context';
import { withinDeadline } from './deadline';
import type { Call, Handlers } from './handlers';
import { createRateLimit } from './rateLimit';

/** Serves every route of the table in core: limit, access, input, handler, reply. */
export function apiRouter(context: Context, handlers: Handlers): Router {
  const findCaller = createCallerFinder(context.db);
  const publicLimit = createRateLimit(context, {
    name: 'public',
    attempts: context.settings.PUBLIC_RATE_LIMIT,
    seconds: 60,
  });

  async function answer<Name extends RouteName>(
    name: Name,
    request: Request,
  ): Promise<unknown> {
    const { access, method, input }: Route = ROUTES[name];
    if (access === 'public' && method === 'post') {
      await publicLimit.spend(request.ip ?? '');
    }

    const token = /^Bearer +(\S+)$/i.exec(request.get('Authorization') ?? '');
    const caller = token?.[1] ? await findCaller(token[1]) : null;
    enforce(accessRefusal(access, caller?.role));

    const sent: unknown = method === 'get' ? request.query : request.body;
    const { id } = request.params;
    return handlers[name]({
      caller,
      id: id && (idSchema.safeParse(id).data ?? refuse('not_found')),
      input: parseInput(input, sent ?? {}),
      idempotencyKey: request.get(IDEMPOTENCY_HEADER),
    } as Call<Name>);
  }

  const router = Router();
  for (const name of Object.keys(ROUTES) as RouteName[]) {
    const { method, path, status } = ROUTES[name];
    router[method](path, async (request, response) => {
      const reply = await withinDeadline(answer(name, request));
      if (reply === undefined) response.status(status).end();
      else response.status(status).json(reply);
    });
  }
  return router;
}
