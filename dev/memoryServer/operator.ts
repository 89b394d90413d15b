import type { SignedIn } from '../../core/api/accounts';
import type { Partner } from '../../core/api/partners';
import { drawFobCode } from '../../core/fobCode';
import { presentPartner, type StoredPartner } from '../../core/present';
import type { SubscriptionState } from '../../core/subscription';
import { randomInt, type Store, type User } from './store';
import { createUser, endSessions, startSession } from './users';

type PartnerValues = Partial<Omit<StoredPartner, 'id'>>;
type AccountValues = Partial<
  Pick<User, 'email' | 'emailProven' | 'password' | 'role'>
>;

/** Sets the stage for a test. No rule stands in its way. */
export interface Operator {
  addFob: (code?: string) => string;
  addPartner: (values?: PartnerValues) => Partner;
  updatePartner: (id: string, values: PartnerValues) => Partner;
  /** With a proven address. Without a password, the session came by link just now. */
  addOwner: (values?: AccountValues) => SignedIn;
  addStaff: (partnerId: string, values?: AccountValues) => SignedIn;
  setPlan: (userId: string, values: Partial<SubscriptionState>) => void;
  endSessions: (userId: string) => void;
}

export const SAMPLE_PARTNER = {
  name: 'Café Aurora',
  city: 'Lisboa',
  address: 'Rua das Flores 12',
  lat: 38.7103,
  lng: -9.1437,
  hours: 'Daily 07:30–23:00',
  timeZone: 'Europe/Lisbon',
  capacity: 30,
};

function byId<Row extends { id: string }>(rows: Row[], id: string): Row {
  const row = rows.find((each) => each.id === id);
  if (!row) throw new Error(`Nothing has the id ${id}`);
  return row;
}

export function createOperator(store: Store): Operator {
  let accounts = 0;
  function addUser(values: Partial<User> = {}): SignedIn {
    const email = `user${++accounts}@example.test`;
    const user = createUser(store, { email, emailProven: true, ...values });
    return startSession(store, user, { byLink: user.password === null });
  }

  return {
    addFob(code = drawFobCode(randomInt)) {
      store.fobs.set(code, { status: 'unlinked' });
      return code;
    },
    addPartner(values) {
      const partner = {
        ...SAMPLE_PARTNER,
        id: store.newId(),
        active: true,
        held: 0,
        ...values,
      };
      store.partners.push(partner);
      return presentPartner(partner);
    },
    updatePartner: (id, values) =>
      presentPartner(Object.assign(byId(store.partners, id), values)),
    addOwner: addUser,
    addStaff: (partnerId, values) =>
      addUser({
        ...values,
        role: 'partner_staff',
        partner: byId(store.partners, partnerId),
      }),
    setPlan(userId, values) {
      Object.assign(byId(store.users, userId).subscription, values);
    },
    endSessions: (userId) => endSessions(store, byId(store.users, userId)),
  };
}
