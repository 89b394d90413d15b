import { AccessCode } from '../../../server/src/db/models';
import { clientFor } from './client';
import { addFob, addOwner, addStaff } from './rows';
import { handOver, homedKey } from './steps';

/** An owner who holds a key, and the staff of its home partner. */
export async function keyWithOwner(server, staff?) {
  const owner = await addOwner(server);
  staff ??= await addStaff(server);
  return { owner, staff, key: await homedKey(owner, staff, await addFob()) };
}

/** The same, once the key is deposited. */
export async function keyAtShop(server, staff?) {
  const stage = await keyWithOwner(server, staff);
  await handOver(stage.owner, stage.staff, stage.key, 'deposit');
  return stage;
}

/** The same person, calling another server. */
export const via = ({ baseURL }, person) => ({
  ...person,
  ...clientFor({ baseURL }, person.token),
});

/** Moves a code's expiry, and its return code's, to `ms` from now. */
export function expireIn(ms, { id, returnCodeId }) {
  return AccessCode.update(
    { validFrom: new Date(0), expiresAt: new Date(Date.now() + ms) },
    { where: { id: returnCodeId ? [id, returnCodeId] : id } },
  );
}

/** `['ok', 'code_used', 'code_used']` gives `{ ok: 1, code_used: 2 }`. */
export function tally(outcomes) {
  const counts = {};
  for (const each of outcomes) counts[each] = (counts[each] ?? 0) + 1;
  return counts;
}

export const times = (count, make) =>
  Promise.all(Array.from({ length: count }, (_unused, index) => make(index)));
