import { api, TAGS } from './api/api';
import { keysApi } from './api/keys';
import { movementsApi } from './api/movements';
import { isNoConnection } from './failure';
import type { AppState, AppThunk, Listen } from './reducer';
import { serverChanged } from './session';

/** Codes made on another phone send no notice, so each key is looked at this often. */
const DETAIL_FRESH_MS = 15 * 60 * 1000;

/** Fetches again whatever is on show, once the calls under way have ended. */
export const retryAll = (): AppThunk => (dispatch) => {
  dispatch(api.util.invalidateTags([...TAGS]));
};

/** The same after a change on the server, which replies under way may have missed. */
export const refreshAll = (): AppThunk => (dispatch) => {
  dispatch(serverChanged());
  dispatch(retryAll());
};

/** Saves a key's codes and timeline, whether or not a screen shows them. */
export const refreshKey =
  (keyId: string): AppThunk<Promise<unknown>> =>
  (dispatch) => {
    const options = { subscribe: false, forceRefetch: true };
    return Promise.all([
      dispatch(keysApi.endpoints.getKey.initiate(keyId, options)),
      dispatch(
        movementsApi.endpoints.listMovements.initiate({ keyId }, options),
      ),
    ]);
  };

export function selectUnanswered(state: AppState): boolean {
  return Object.values(state.api.queries).some((query) =>
    isNoConnection(query?.error),
  );
}

/** Keeps every key ready to open offline, one at a time and only where it is out of date. */
export function saveKeysAhead(listen: Listen): void {
  listen({
    matcher: keysApi.endpoints.listKeys.matchFulfilled,
    effect: async ({ payload, meta }, store) => {
      if (meta.arg.originalArgs.archived) return;
      const before = store.getOriginalState();

      for (const { id, stateSince } of payload.keys) {
        const { saved, session } = store.getState();
        if (session.generation !== before.session.generation) return;
        const moved = before.saved.keys.some(
          (key) => key.id === id && key.stateSince !== stateSince,
        );
        const stale = [saved.codes[id], saved.timelines[id]].some(
          (part) => !part || Date.now() - part.updatedAt > DETAIL_FRESH_MS,
        );
        if (!moved && !stale) continue;
        await store.dispatch(refreshKey(id));
        if (selectUnanswered(store.getState())) return;
      }
    },
  });
}
