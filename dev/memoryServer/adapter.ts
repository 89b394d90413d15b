import axios, {
  type AxiosAdapter,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';
import { IDEMPOTENCY_HEADER } from '../../core/api/counter';
import { parseInput } from '../../core/api/parse';
import { accessRefusal, type Route } from '../../core/api/route';
import {
  ROUTES,
  type AccessOf,
  type Input,
  type Reply,
  type RouteName,
} from '../../core/api/routes';
import { enforce, refuse, Refused, statusOf } from '../../core/refusals';
import type { Session, Store } from './store';

/** A request that has passed its route's access rule and schema. */
export interface Call<Name extends RouteName> {
  session: AccessOf<Name> extends 'public' ? Session | undefined : Session;
  input: Input<Name>;
  /** The path's `:id`, on routes that have one. */
  id: string;
  idempotencyKey: string;
}

/** A handler returns its route's reply, or throws `Refused`. */
export type Handlers<Names extends RouteName = RouteName> = {
  [Name in Names]: (
    store: Store,
    call: Call<Name>,
  ) => Reply<Name> | Promise<Reply<Name>>;
};

function findRoute(
  method: string | undefined,
  path: string,
): { name: RouteName; id: string } {
  for (const name of Object.keys(ROUTES) as RouteName[]) {
    const route = ROUTES[name];
    const match = new RegExp(`^${route.path.replace(':id', '([^/]+)')}$`).exec(
      path,
    );
    if (match && route.method === method) return { name, id: match[1] ?? '' };
  }
  return refuse('not_found');
}

/** Serves the table in core. Like both of its clients, it takes no status for an error. */
export function createAdapter(store: Store, handlers: Handlers): AxiosAdapter {
  function answer<Name extends RouteName>(
    request: InternalAxiosRequestConfig,
    query: URLSearchParams,
    { name, id }: { name: Name; id: string },
  ): unknown {
    const { access, method, input }: Route = ROUTES[name];
    const bearer = request.headers.get('Authorization');
    const session = store.sessions.find(
      ({ token }) => bearer === `Bearer ${token}`,
    );
    enforce(accessRefusal(access, session?.user.role));

    const sent: unknown =
      method === 'get'
        ? Object.fromEntries(query)
        : JSON.parse(String(request.data ?? '{}'));
    return handlers[name](store, {
      session,
      id,
      input: parseInput(input, sent),
      idempotencyKey: request.headers.get(IDEMPOTENCY_HEADER) || store.newId(),
    } as Call<Name>);
  }

  return async (config) => {
    const reply = (
      status: number,
      body: unknown,
      headers = {},
    ): AxiosResponse => ({
      status,
      statusText: '',
      data: body === undefined ? '' : JSON.stringify(body),
      headers,
      config,
    });
    try {
      const { pathname, searchParams } = new URL(axios.getUri(config));
      const found = findRoute(config.method, pathname);
      const body = await answer(config, searchParams, found);
      return reply(ROUTES[found.name].status, body);
    } catch (error) {
      if (!(error instanceof Refused)) throw error;
      const { refusal, retryAfterSeconds: wait } = error;
      return reply(
        statusOf(refusal.error),
        refusal,
        wait ? { 'retry-after': String(wait) } : {},
      );
    }
  };
}
