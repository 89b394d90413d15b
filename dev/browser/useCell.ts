import { useSyncExternalStore } from 'react';
import type { Cell } from '../standIns/signals';

export function useCell<Value>(cell: Cell<Value>): Value {
  return useSyncExternalStore(cell.watch, cell.get);
}
