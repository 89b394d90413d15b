import { randomInt, randomUUID } from 'node:crypto';
import { drawFobCode } from '../../../core/fobCode';
import { startSubscription } from '../../../core/subscription';
import { SAMPLE_PARTNER } from '../../../dev/memoryServer/operator';
import { startSession } from '../../../server/src/accounts/sessions';
import {
  Fob,
  Partner,
  Subscription,
  User,
} from '../../../server/src/db/models';
import { clientFor } from './client';

// What the operator would set up, written straight through the models.

export const newEmail = () => `${randomUUID()}@example.test`;

export async function addFob() {
  return (await Fob.create({ code: drawFobCode(randomInt) })).code;
}

export async function addPartner(values = {}) {
  const partner = await Partner.create({ ...SAMPLE_PARTNER, ...values });
  return partner.get();
}

/** A signed-in client that also has the account's `id`, `email` and `token`. */
async function addUser({ baseURL }, values, subscription) {
  const user = await User.create({
    email: newEmail(),
    emailProven: true,
    ...values,
  });
  await Subscription.create({
    ownerId: user.id,
    ...startSubscription('free', user.createdAt),
    ...subscription,
  });
  const { token } = await startSession(user, { byLink: true });
  return {
    ...clientFor({ baseURL }, token),
    id: user.id,
    email: user.email,
    token,
  };
}

export const addOwner = (server, subscription = { plan: 'pro' }) =>
  addUser(server, {}, subscription);

/** Also has its `partner`, which is a new one unless given. */
export async function addStaff(server, partner?) {
  partner ??= await addPartner();
  const values = { role: 'partner_staff', partnerId: partner.id };
  return { ...(await addUser(server, values, {})), partner };
}
