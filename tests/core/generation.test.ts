import { drawCharacters } from '../../core/characters';
import { drawFobCode } from '../../core/fobCode';

const ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

// Exhaustive, not statistical: each position takes its own draw from 31, and
// each value of a draw gives its own character. A fair source stays fair.
test('every character is equally likely in every position', () => {
  for (let position = 0; position < 8; position++) {
    const seen = [...ALPHABET].map((_character, value) => {
      const ranges = [];
      const code = drawCharacters((below) =>
        ranges.push(below) - 1 === position ? value : 0,
      );
      expect(ranges).toEqual(Array(8).fill(31));
      expect(code.slice(0, position) + code.slice(position + 1)).toBe(
        '2222222',
      );
      return code[position];
    });
    expect(seen.join('')).toBe(ALPHABET);
  }
});

test('a fob code has the printed form', () => {
  let next = 0;
  expect(drawFobCode(() => (next += 3))).toBe('KG-58BE-HMQT');
});
