import {
  extendMovements,
  readMovements,
} from '../../../src/store/saved/movements';

const onDay = (day: number) => new Date(Date.UTC(2027, 0, day)).toISOString();
const movements = (days: number[]) =>
  days.map((day) => ({
    id: day,
    keyId: 'flat',
    keyLabel: 'Flat',
    at: onDay(day),
  }));

const saved = (days: number[], hasMore: boolean) => ({
  data: movements(days),
  hasMore,
  updatedAt: 1,
});
const fetched = (days: number[], nextCursor: string | null) => ({
  data: [{ movements: movements(days), nextCursor }],
  updatedAt: 1,
});

describe('saving fresh pages', () => {
  test('keeps the older movements that they join up with', () => {
    expect(
      extendMovements(saved([3, 2, 1], false), fetched([4, 3], 'more'), 10),
    ).toEqual(saved([4, 3, 2, 1], false));
  });

  test('never leaves a gap', () => {
    expect(
      extendMovements(saved([2, 1], false), fetched([6, 5], 'more'), 10),
    ).toEqual(saved([6, 5], true));
  });

  test('stops at the limit, and knows that there are more', () => {
    expect(extendMovements(null, fetched([3, 2, 1], null), 2)).toEqual(
      saved([3, 2], true),
    );
  });
});

describe('reading what is saved', () => {
  const latest = saved([9, 8, 7, 6], true);

  test('takes from <= at < to, and is complete where the saved ones reach past the start', () => {
    expect(readMovements(latest, [], { from: onDay(7), to: onDay(9) })).toEqual(
      saved([8, 7], false),
    );
  });

  test('doesn’t claim "none" for days that it has no record of', () => {
    expect(
      readMovements(latest, [], { from: onDay(1), to: onDay(3) }),
    ).toBeUndefined();
  });

  test('uses a renamed key’s present label', () => {
    const { data } = readMovements(latest, [{ id: 'flat', label: 'Loft' }], {});
    expect(data.map(({ keyLabel }) => keyLabel)).toEqual(Array(4).fill('Loft'));
  });
});
