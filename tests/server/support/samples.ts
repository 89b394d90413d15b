import { ok } from './client';
import { addFob, newEmail } from './rows';
import { keyWithOwner } from './stage';
import { inHours, issue, shown } from './steps';

/**
 * A fresh owner with a key and a code, the staff of its shop, and for each
 * route what they would send: well-formed, and about that key and that code.
 */
export async function sampleCalls(server) {
  const { owner, staff, key } = await keyWithOwner(server);
  await ok(staff.confirmCode(shown(key, await issue(owner, key, 'deposit'))));
  const code = await issue(owner, key, 'pickup');
  const password = 'a long enough password';
  const { id } = key;

  const samples = {
    signUp: { email: newEmail(), password },
    signIn: { email: newEmail(), password },
    requestLink: { email: newEmail() },
    redeemLink: { token: 'no-such-token' },
    updateAccount: { notify: { deposit: false } },
    changePassword: { password, currentPassword: '' },
    deleteAccount: { abandonKeys: true, currentPassword: '' },
    listKeys: { archived: 'false' },
    addKey: { label: 'Van', fobCode: await addFob() },
    getKey: { id },
    updateKey: { id, label: 'Van', homePartnerId: staff.partner.id },
    reclaimKey: { id },
    archiveKey: { id },
    issueCode: {
      id,
      type: 'pickup',
      validFrom: inHours(1),
      expiresAt: inHours(2),
      allowReturn: true,
      recipientNickname: 'Guest',
    },
    revokeCode: { id: code.id },
    replaceCode: { id: code.id },
    validateCode: shown(key, code),
    confirmCode: shown(key, code),
    searchPartners: { lat: '38.7', lng: '-9.1', radius: '5', city: undefined },
    applyAsPartner: {
      businessName: 'Corner shop',
      city: 'Lisboa',
      contactEmail: newEmail(),
      contactPhone: '+351 210 000 000',
      hours: 'Daily 9–18',
    },
    listMovements: {
      keyId: id,
      from: inHours(-1),
      to: inHours(1),
      limit: '5',
      cursor: undefined,
    },
    choosePlan: { plan: 'host', receipt: 'no-such-receipt' },
  };
  return { owner, staff, samples };
}
