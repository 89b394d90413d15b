import { judge } from '../../core/verdict';
import { expiryProblem, windowsOverlap } from '../../core/window';

const now = new Date('2027-01-08T14:03:00Z');
const after = (ms) => new Date(now.getTime() + ms);
const between = (from, to) => ({
  validFrom: after(from),
  expiresAt: after(to),
});
const THIRTY_DAYS = 30 * 24 * 3_600_000;

test.each([
  [1, 1000, 'code_not_yet_valid'],
  [0, 1000, 'ok'],
  [-1000, 1, 'ok'],
  [-1000, 0, 'code_expired'],
])('a code valid from %i ms to %i ms gets %s', (from, to, verdict) => {
  const fobCode = 'KG-7HQ2-M4RD';
  const shown = {
    code: { type: 'pickup', status: 'active', ...between(from, to) },
    key: { fobCode, currentPartnerId: 'shop' },
  };
  const partner = { id: 'shop', active: true, capacity: 1, held: 1 };
  expect(judge(shown, { scannedFob: fobCode, partner, now })).toBe(verdict);
});

test.each([
  [-180_000, 1, null],
  [0, THIRTY_DAYS, null],
  [0, THIRTY_DAYS + 1, 'The expiry can be at most 30 days from now'],
  [-1000, 0, 'The expiry must be in the future'],
  [1000, 1000, 'The expiry must come after the start'],
])(
  'a new window from %i ms to %i ms has the problem %j',
  (from, to, problem) => {
    expect(expiryProblem(between(from, to), now)).toBe(problem);
  },
);

test('windows that only touch do not overlap', () => {
  expect(windowsOverlap(between(0, 10), between(10, 20))).toBe(false);
  expect(windowsOverlap(between(0, 11), between(10, 20))).toBe(true);
  expect(windowsOverlap(between(12, 13), between(10, 20))).toBe(true);
});
