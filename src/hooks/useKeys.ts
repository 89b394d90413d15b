import { useMemo } from 'react';
import type { Key } from '../../core/api/keys';
import { useListKeysQuery } from '../store/api/keys';
import { useSaved, type Remote } from './useRemote';
import { useAppSelector } from './useStore';

/** Oldest first. */
export function useKeys({
  archived = false,
}: { archived?: boolean } = {}): Remote<Key[]> {
  const keys = useAppSelector(({ saved }) => saved.keys);
  const updatedAt = useAppSelector(
    ({ saved }) => saved.listedAt[archived ? 'archived' : 'live'],
  );
  const data = useMemo(
    () => keys.filter((key) => (key.state === 'archived') === archived),
    [keys, archived],
  );
  return useSaved(
    updatedAt === undefined ? undefined : { data, updatedAt },
    useListKeysQuery({ archived }),
  );
}
