import type { Key } from '../../../core/api/keys';
import type { MovementPage } from '../../../core/api/movements';
import type { HistoryFilter } from '../api/movements';
import type { Dated, SavedMovements } from './state';

/** Fresh pages, then the older saved movements where the two join up. */
export function extendMovements(
  saved: SavedMovements | null | undefined,
  { data: pages, updatedAt }: Dated<MovementPage[]>,
  limit: number,
): SavedMovements {
  let data = pages.flatMap((page) => page.movements);
  let hasMore = Boolean(pages[pages.length - 1]?.nextCursor);

  const oldestId = data[data.length - 1]?.id;
  const joint = saved?.data.findIndex(({ id }) => id === oldestId) ?? -1;
  if (hasMore && saved && joint >= 0) {
    data = [...data, ...saved.data.slice(joint + 1)];
    hasMore = saved.hasMore;
  }
  return {
    data: data.slice(0, limit),
    hasMore: hasMore || data.length > limit,
    updatedAt,
  };
}

/**
 * The saved movements that pass the filter, under their keys' present labels.
 * Undefined where "no movements" might be untrue, because too few are saved.
 */
export function readMovements(
  saved: SavedMovements | null | undefined,
  keys: Key[],
  { keyId, from, to }: HistoryFilter,
): SavedMovements | undefined {
  if (!saved) return undefined;
  const start = from ? Date.parse(from) : -Infinity;
  const end = to ? Date.parse(to) : Infinity;
  const labels = new Map(keys.map(({ id, label }) => [id, label]));

  const sinceStart = saved.data.filter(({ at }) => Date.parse(at) >= start);
  const hasMore = saved.hasMore && sinceStart.length === saved.data.length;
  const data = sinceStart
    .filter(
      (movement) =>
        Date.parse(movement.at) < end && (!keyId || movement.keyId === keyId),
    )
    .map((movement) => ({
      ...movement,
      keyLabel: labels.get(movement.keyId) ?? movement.keyLabel,
    }));
  return hasMore && data.length === 0
    ? undefined
    : { data, hasMore, updatedAt: saved.updatedAt };
}
