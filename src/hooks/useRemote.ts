import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { isNoConnection, toFailure, type Failure } from '../store/failure';
import type { Dated } from '../store/saved/state';

/** Something read from the server. At most one of `data`, `loading` and `failure` is set. */
export interface Remote<Data> {
  data: Data | undefined;
  loading: boolean;
  /** Why there is nothing to show. */
  failure: Failure | null;
  /** The last fetch got no answer, so `data` is as old as `updatedAt`. */
  offline: boolean;
  updatedAt: number | undefined;
  /** Only while `refresh` runs: fetches that the app starts itself are silent. */
  refreshing: boolean;
  refresh: () => void;
}

interface Query {
  error?: unknown;
  isUninitialized: boolean;
  refetch: () => PromiseLike<unknown>;
}

/** Shows `shown`, which `query` keeps up to date. */
export function useSaved<Data>(
  shown: Partial<Dated<Data>> | undefined,
  { error, isUninitialized: skipped, refetch }: Query,
): Remote<Data> {
  const navigation = useNavigation();
  const [refreshing, setRefreshing] = useState(false);

  useEffect(() => {
    if (skipped) return;
    return navigation.addListener('focus', () => void refetch());
  }, [navigation, refetch, skipped]);

  const missing = shown?.data === undefined && !skipped;
  const failure = missing && error && !refreshing ? toFailure(error) : null;
  return {
    data: shown?.data,
    loading: missing && !failure,
    failure,
    offline: isNoConnection(error),
    updatedAt: shown?.updatedAt,
    refreshing: refreshing && !missing,
    refresh() {
      if (skipped) return;
      setRefreshing(true);
      void refetch().then(() => setRefreshing(false));
    },
  };
}

interface QueryWithData extends Query {
  currentData?: unknown;
  fulfilledTimeStamp?: number;
}

/** For what isn't saved for offline use. */
export function useRemote<Result extends QueryWithData>(
  query: Result,
): Remote<NonNullable<Result['currentData']>> {
  const data: Result['currentData'] = query.currentData;
  return useSaved(
    data ? { data, updatedAt: query.fulfilledTimeStamp } : undefined,
    query,
  );
}
