import type {
  AccessOf,
  Input,
  Reply,
  RouteName,
} from '../../../core/api/routes';
import type { Caller, StaffCaller } from '../accounts/callers';

interface CallerByAccess {
  public: Caller | null;
  signedIn: Caller;
  owner: Caller;
  staff: StaffCaller;
}

/** A request that has passed its route's access rule and schema. */
export interface Call<Name extends RouteName> {
  caller: CallerByAccess[AccessOf<Name>];
  input: Input<Name>;
  /** The path's `:id`, on routes that have one. */
  id: string;
  idempotencyKey: string | undefined;
}

/** A handler returns its route's reply, or throws `Refused`. */
export type Handlers<Names extends RouteName = RouteName> = {
  [Name in Names]: (call: Call<Name>) => Promise<Reply<Name>>;
};
