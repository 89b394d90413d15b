import { Fob, Key } from '../../../server/src/db/models';
import { ok } from '../../server/support/client';
import {
  addFob,
  addOwner,
  addPartner,
  addStaff,
} from '../../server/support/rows';
import { handOver, homedKey } from '../../server/support/steps';

/** Far from the seed's cities, so that no test changes what another finds there. */
const SHOP = {
  name: 'Café Maré',
  city: 'Porto',
  address: 'Rua da Praia 7',
  lat: 41.1496,
  lng: -8.6109,
};

/** A new host's "Beach flat", still with them, and staff at its new home partner. */
export async function keyWithOwner(server, { plan = {}, shop = {} } = {}) {
  const owner = await addOwner(server, { plan: 'host', ...plan });
  const staff = await addStaff(server, await addPartner({ ...SHOP, ...shop }));
  const key = await homedKey(owner, staff, await addFob());
  return { owner, staff, key };
}

export async function keyAtPartner(server, options?) {
  const { owner, staff, key } = await keyWithOwner(server, options);
  // A push for this deposit could otherwise land in the middle of the test.
  await ok(owner.updateAccount({ notify: { deposit: false } }));
  await handOver(owner, staff, key, 'deposit');
  return { owner, staff, key };
}

/** The fob that the spec and the README name, taken from any earlier test's key. */
export async function sampleFob() {
  const fobCode = 'KG-7HQ2-M4RD';
  await Key.update(
    { state: 'archived', currentPartnerId: null },
    { where: { fobCode } },
  );
  await Fob.update(
    { status: 'unlinked', keyId: null },
    { where: { code: fobCode } },
  );
  return fobCode;
}

/** What the server has on record, oldest first. */
export async function movementTypes(owner) {
  const { movements } = await ok(owner.listMovements());
  return movements.map(({ type }) => type).reverse();
}

export async function codeOnRecord(owner, key, type) {
  const { codes } = await ok(owner.getKey({ id: key.id }));
  return codes.find((code) => code.type === type);
}
