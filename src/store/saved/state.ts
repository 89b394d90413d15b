import type { User } from '../../../core/api/accounts';
import type { Code } from '../../../core/api/codes';
import type { Key } from '../../../core/api/keys';
import type { Movement } from '../../../core/api/movements';

/** Raise it, and add a migration, whenever `SavedState` or a shape in it changes. */
export const CACHE_VERSION = 1;

export interface Dated<Data> {
  data: Data;
  /** When the server last confirmed it, by the phone's clock. */
  updatedAt: number;
}

/** The newest movements, with no gaps. */
export interface SavedMovements extends Dated<Movement[]> {
  /** The server has older ones. */
  hasMore: boolean;
}

/** All that the app can show offline, and all that reaches the cache. */
export interface SavedState {
  user: User | null;
  /** Archived ones too, oldest first. */
  keys: Key[];
  listedAt: { live?: number; archived?: number };
  /** By key id. */
  codes: Record<string, Dated<Code[]>>;
  /** By key id. */
  timelines: Record<string, SavedMovements>;
  history: SavedMovements | null;
}

export const NOTHING_SAVED: SavedState = {
  user: null,
  keys: [],
  listedAt: {},
  codes: {},
  timelines: {},
  history: null,
};
