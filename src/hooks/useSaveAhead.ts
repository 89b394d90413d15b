import { keysApi } from '../store/api/keys';
import { movementsApi } from '../store/api/movements';

const { listKeys } = keysApi.endpoints;
const { listMovements } = movementsApi.endpoints;

/** Fetches what History shows, so that it opens offline even if it never has online. */
export function useSaveAhead(): void {
  listKeys.useQuerySubscription({ archived: true });
  listMovements.useInfiniteQuerySubscription({});
}
