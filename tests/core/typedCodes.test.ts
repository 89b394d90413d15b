import fc from 'fast-check';
import { formatAccessCode, readAccessCode } from '../../core/accessCode';
import { readFobCode } from '../../core/fobCode';

const characters = fc.stringMatching(/^[2-9A-HJKMNP-Z]{8}$/);

describe('an access code as people type it', () => {
  test.each([
    ['in lower case with spaces', ' t7mk 4wq9 '],
    ['with a dash', 'T7MK-4WQ9'],
    ['with the dashes of a word processor', 'T7–MK—4W‑Q9'],
    ['in full-width characters', 'Ｔ７ｍｋ\u3000４ＷーＱ９'],
    ['pasted from a messenger', '\u202aT7MK\u00a04WQ9\u202c\n'],
  ])('matches %s', (_how, typed) => {
    expect(readAccessCode(typed)).toEqual({ ok: true, value: 'T7MK4WQ9' });
  });

  test.each([
    [' ', 'Codes have 8 characters, and this one has 0'],
    ['T7MK4WQ', 'Codes have 8 characters, and this one has 7'],
    ['T7MK4WQ99', 'Codes have 8 characters, and this one has 9'],
    ['T7MK4WQ0', 'Codes never contain 0, O, 1, I or L'],
    ['t7mk4wql', 'Codes never contain 0, O, 1, I or L'],
    ['T7MK_4WQ9', 'Codes contain only the letters A to Z and digits'],
    ['T7MK4Wß', 'Codes contain only the letters A to Z and digits'],
    ['Т7МК4WQ9', 'Codes contain only the letters A to Z and digits'],
  ])('%j is malformed: %s', (typed, problem) => {
    expect(readAccessCode(typed)).toEqual({ ok: false, problem });
  });

  test('reads back as it is shown', () => {
    fc.assert(
      fc.property(characters, (code) => {
        expect(readAccessCode(formatAccessCode(code)).value).toBe(code);
      }),
      { seed: 1 },
    );
  });
});

describe('a fob code as people type it', () => {
  test.each([
    ['KG-7HQ2-M4RD', 'KG-7HQ2-M4RD'],
    ['kg7hq2m4rd', 'KG-7HQ2-M4RD'],
    [' 7hq2 m4rd', 'KG-7HQ2-M4RD'],
    ['ＫＧ－７ＨＱ２－Ｍ４ＲＤ', 'KG-7HQ2-M4RD'],
    ['KG7H-Q2M4', 'KG-KG7H-Q2M4'],
    ['kgkg7hq2m4', 'KG-KG7H-Q2M4'],
  ])('%j is %s', (typed, value) => {
    expect(readFobCode(typed)).toEqual({ ok: true, value });
  });

  test.each([
    ['KG-7HQ2-M4', /8 characters after KG/],
    ['XX-7HQ2-M4RD', /8 characters after KG/],
    ['', /8 characters after KG/],
    ['KG-7HQ2-M4R0', /never contain 0, O, 1, I or L/],
    ['https://sham.test', /only the letters A to Z/],
  ])('%j is malformed', (typed, problem) => {
    expect(readFobCode(typed).problem).toMatch(problem);
  });
});
