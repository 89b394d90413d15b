import { useMemo } from 'react';
import type { Movement } from '../../core/api/movements';
import {
  useListMovementsInfiniteQuery,
  type HistoryFilter,
} from '../store/api/movements';
import { readMovements } from '../store/saved/movements';
import { useSaved, type Remote } from './useRemote';
import { useAppSelector } from './useStore';

export interface PagedMovements extends Remote<Movement[]> {
  /** The server has older ones. */
  hasMore: boolean;
  loadingMore: boolean;
  loadMore: () => void;
}

/** Newest first. Until the server answers, the filter runs over what is saved. */
export function useMovements({
  keyId,
  from,
  to,
}: HistoryFilter = {}): PagedMovements {
  const query = useListMovementsInfiniteQuery({ keyId, from, to });
  const pages = query.currentData?.pages;
  const fetched = useMemo(
    () => pages?.flatMap((page) => page.movements),
    [pages],
  );

  const source = useAppSelector(
    ({ saved }) => (keyId && saved.timelines[keyId]) || saved.history,
  );
  const keys = useAppSelector(({ saved }) => saved.keys);
  const saved = useMemo(
    () => readMovements(source, keys, { keyId, from, to }),
    [source, keys, keyId, from, to],
  );

  const shown = fetched
    ? {
        data: fetched,
        hasMore: query.hasNextPage,
        updatedAt: query.fulfilledTimeStamp,
      }
    : saved;
  return {
    ...useSaved(shown, query),
    hasMore: shown?.hasMore ?? false,
    loadingMore: query.isFetchingNextPage,
    loadMore() {
      if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
    },
  };
}
