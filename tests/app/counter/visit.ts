import {
  createWorld,
  fill,
  happen,
  openApp,
  press,
  screen,
  type Phone,
} from '../support';

export const CODE_FIELD = 'Visitor’s code';

export const verdict = () => screen.getByRole('alert');

interface Options {
  type?: 'deposit' | 'pickup';
  before?: (phone: Phone) => void;
}

/** The counter is open, and a visitor stands at it with a good code. */
export async function startVisit({ type = 'pickup', before }: Options = {}) {
  const world = createWorld({ plan: 'host' });
  const key = await world.addKey('Beach flat');
  if (type === 'pickup') await world.handOver(key, 'deposit');
  const issued = await world.issueCode(key, {
    type,
    allowReturn: type === 'pickup',
    recipientNickname: 'Weekend guest',
  });
  const phone = await openApp(world, { as: world.staff, before });

  const scan = (text = key.fobCode) => happen(() => phone.scanner.scan(text));

  async function present(code = issued.code, fobCode = key.fobCode) {
    await scan(fobCode);
    await fill(CODE_FIELD, code);
    await press('Check code');
  }

  /** What the server holds of this visit. */
  async function onRecord() {
    const { codes } = await world.call(world.owner, 'getKey', { id: key.id });
    const { movements } = await world.call(world.owner, 'listMovements');
    const code = codes.find(({ id }) => id === issued.id);
    return {
      status: code?.status,
      failedAttempts: code?.failedAttempts,
      movements: movements.filter((movement) => movement.type === type).length,
    };
  }

  return { world, phone, key, issued, scan, present, onRecord };
}
