import axios, { type AxiosResponse } from 'axios';
import { IDEMPOTENCY_HEADER } from '../../core/api/counter';
import type { Route } from '../../core/api/route';
import { ROUTES, type RouteName } from '../../core/api/routes';
import type { Services } from '../services';
import { NO_CONNECTION, toFailure, type Failure } from './failure';

const TIMEOUT_MS = 15_000;

export interface Call {
  route: RouteName;
  /** Fills the path's `:id`. */
  id?: string;
  input?: object;
  idempotencyKey?: string;
  /** Speaks for this session instead of the phone's own. */
  token?: string;
}

export type CallResult<Data = unknown> =
  | { data: Data; error?: undefined }
  | { error: Failure; data?: undefined };

/** Makes one call to the server. It never rejects. */
export type Client = (call: Call, signal?: AbortSignal) => Promise<CallResult>;

const bearer = (token: string): string => `Bearer ${token}`;

function resultOf(
  route: Route,
  { status, data }: AxiosResponse<unknown>,
): CallResult {
  if (status >= 500) return { error: NO_CONNECTION };
  if (status !== route.status) return { error: toFailure(data) };
  // RTK Query takes undefined for no result at all.
  if (route.reply.type === 'void') return { data: null };
  // A hotel's Wi-Fi page answers 200 too, and must never pass for an OK.
  const reply = route.reply.safeParse(data);
  return reply.success ? { data: reply.data } : { error: NO_CONNECTION };
}

export function createClient(
  server: Services['server'],
  currentToken: () => string | null,
): Client {
  const http = axios.create({
    ...server,
    timeout: TIMEOUT_MS,
    validateStatus: () => true,
  });
  http.interceptors.request.use(
    (config) => {
      const token = currentToken();
      if (token) config.headers.Authorization ??= bearer(token);
      return config;
    },
    null,
    { synchronous: true },
  );

  return ({ route: name, id = '', input, idempotencyKey, token }, signal) => {
    const route = ROUTES[name];
    return http
      .request<unknown>({
        method: route.method,
        url: route.path.replace(':id', encodeURIComponent(id)),
        [route.method === 'get' ? 'params' : 'data']: input ?? {},
        headers: {
          Authorization: token && bearer(token),
          [IDEMPOTENCY_HEADER]: idempotencyKey,
        },
        signal,
      })
      .then(
        (response) => resultOf(route, response),
        () => ({ error: NO_CONNECTION }),
      );
  };
}
