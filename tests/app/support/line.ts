import axios, {
  AxiosError,
  type AxiosAdapter,
  type InternalAxiosRequestConfig,
} from 'axios';
import { ROUTES, type RouteName } from '../../../core/api/routes';
import type { Services } from '../../../src/services';

function isCallTo(
  name: RouteName,
  { method, url }: InternalAxiosRequestConfig,
) {
  const route = ROUTES[name];
  const path = new RegExp(`^${route.path.replace(':id', '[^/]+')}$`);
  return route.method === method && path.test(url ?? '');
}

/** The line between one phone and the server. Each mishap strikes a route's next call. */
export function createLine(server: Services['server']) {
  const send = axios.getAdapter(server.adapter);
  const requests: InternalAxiosRequestConfig[] = [];
  const mishaps: { route: RouteName; adapter: AxiosAdapter }[] = [];

  const adapter: AxiosAdapter = (request) => {
    requests.push(request);
    const index = mishaps.findIndex(({ route }) => isCallTo(route, request));
    const [mishap] = index < 0 ? [] : mishaps.splice(index, 1);
    return (mishap?.adapter ?? send)(request);
  };

  return {
    connection: { ...server, adapter },

    callsTo: (route: RouteName) =>
      requests.filter((request) => isCallTo(route, request)),

    /** The server acts at once. Its reply waits for the returned function, or times out. */
    holdReply(route: RouteName) {
      let release = () => {};
      mishaps.push({
        route,
        adapter: (request) =>
          new Promise((resolve, reject) => {
            const reply = send(request);
            release = () => resolve(reply);
            setTimeout(
              () => reject(new AxiosError('timeout', AxiosError.ECONNABORTED)),
              request.timeout,
            );
          }),
      });
      return () => release();
    },

    /** The server acts, and the connection drops before its reply. */
    loseReply(route: RouteName) {
      mishaps.push({
        route,
        adapter: async (request) => {
          await send(request);
          throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
        },
      });
    },

    /** Something else answers, and the server never hears of the call. */
    answerWith(route: RouteName, status: number, data: unknown) {
      mishaps.push({
        route,
        adapter: async (config) => ({
          status,
          statusText: '',
          data,
          headers: {},
          config,
        }),
      });
    },
  };
}
