import type { Role } from '../../core/api/accounts';
import type { Action } from '../../core/api/codes';
import type { Notice, NotifySwitches } from '../../core/api/notifications';
import type { Input } from '../../core/api/routes';
import type { RandomInt } from '../../core/characters';
import type { FobStatus } from '../../core/keys';
import type { StoredCode, StoredKey, StoredPartner } from '../../core/present';
import type { SubscriptionState } from '../../core/subscription';
import type { FailedAttempt } from '../../core/verdict';
import { createChannel, type Channel } from '../standIns/signals';

export interface User {
  id: string;
  email: string;
  emailProven: boolean;
  password: string | null;
  role: Role;
  partner: StoredPartner | null;
  notify: NotifySwitches;
  subscription: SubscriptionState;
  /** Newest first. */
  notices: Notice[];
}

export interface Session {
  token: string;
  user: User;
  /** When a link started it. Null if a password did. */
  linkedAt: Date | null;
}

export interface Link {
  email: string;
  token: string;
  sentAt: Date;
  spent: boolean;
}

export interface Fob {
  status: FobStatus;
  /** Where a deleted account left it. */
  left?: { at: StoredPartner; since: Date };
}

export interface Key extends StoredKey {
  owner: User;
  lastPartnerId: string | null;
}

export interface Code extends StoredCode {
  key: Key;
  characters: string;
  /** False for a return code whose pickup never happened. */
  listed: boolean;
  guesses: Set<string>;
}

interface Movement {
  id: string;
  code: Code;
  partner: StoredPartner;
  at: Date;
}

export interface Press {
  staff: User;
  outcome: Action | FailedAttempt;
  at: Date;
}

/** Every list is in order of creation. */
export interface Store {
  now: () => Date;
  /** Ids rise, so that they settle the order of what shares a millisecond. */
  newId: () => string;
  users: User[];
  sessions: Session[];
  links: Link[];
  wrongPasswords: { email: string; at: Date }[];
  partners: StoredPartner[];
  applications: { id: string; form: Input<'applyAsPartner'> }[];
  fobs: Map<string, Fob>;
  keys: Key[];
  codes: Code[];
  movements: Movement[];
  presses: Map<string, Press>;
  /** Who has shown each of the store's payments. */
  payers: Map<string, User>;
  /** Each notice, with the session tokens of the phones that it is for. */
  pushes: Channel<{ notice: Notice; tokens: string[] }>;
}

export const randomInt: RandomInt = (below) =>
  Math.floor(Math.random() * below);

export function createStore(clock: () => number): Store {
  let ids = 0;
  return {
    now: () => new Date(clock()),
    newId: () => `00000000-0000-4000-8000-${String(++ids).padStart(12, '0')}`,
    users: [],
    sessions: [],
    links: [],
    wrongPasswords: [],
    partners: [],
    applications: [],
    fobs: new Map(),
    keys: [],
    codes: [],
    movements: [],
    presses: new Map(),
    payers: new Map(),
    pushes: createChannel(),
  };
}
