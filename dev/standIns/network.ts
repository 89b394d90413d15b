import axios, { AxiosError } from 'axios';
import type { Services } from '../../src/services';
import type { PushService } from '../../src/services/push';
import type { Cell } from './signals';

type Server = Services['server'];

/** While `offline` is on, every call fails as it does with no network. */
export function serverCutBy(offline: Cell<boolean>, server: Server): Server {
  const send = axios.getAdapter(server.adapter ?? axios.defaults.adapter);
  return {
    baseURL: server.baseURL,
    adapter: (request) =>
      offline.get()
        ? Promise.reject(
            new AxiosError('Network Error', AxiosError.ERR_NETWORK, request),
          )
        : send(request),
  };
}

/** The line goes down when `offline` comes on, and is dialled again afterwards. */
export function pushCutBy(
  offline: Cell<boolean>,
  push: PushService,
): PushService {
  return {
    onMessage: push.onMessage,
    register(token) {
      let hangUp: (() => void) | undefined;
      const follow = (isOffline: boolean): void => {
        hangUp?.();
        hangUp = isOffline ? undefined : push.register(token);
      };
      follow(offline.get());
      const stopFollowing = offline.watch(follow);
      return () => {
        stopFollowing();
        hangUp?.();
      };
    },
    onConnectionChange(handler) {
      const stopListening = push.onConnectionChange(handler);
      const stopWatching = offline.watch((isOffline) => {
        if (isOffline) handler(false);
      });
      return () => {
        stopListening();
        stopWatching();
      };
    },
  };
}
