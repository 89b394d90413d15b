import { z } from 'zod';
import { readAccessCode } from '../accessCode';
import { withoutInvisible, type Reading } from '../characters';
import { readFobCode } from '../fobCode';

/** A string whose absence, or wrong type, gets a plain sentence. */
export const text = (): z.ZodString =>
  z.string({
    error: ({ input }) =>
      input === undefined ? 'This is required' : 'This must be text',
  });

/** Counts as people do, and PostgreSQL: an emoji is one character, not two. */
export const lengthOf = (value: string): number => [...value].length;

/** Control characters, and halves of a surrogate pair. */
function isUnprintable(character: string): boolean {
  const point = character.codePointAt(0) ?? 0;
  return (
    point < 0x20 ||
    (point >= 0x7f && point < 0xa0) ||
    (point >= 0xd800 && point <= 0xdfff)
  );
}

/** A person's words on one line, with stray spaces and line breaks tidied. */
export const line = (max: number): z.ZodString =>
  text()
    .overwrite((value) => value.normalize().replace(/\s+/g, ' ').trim())
    // Invisible marks belong within some words and emoji, but alone they are nothing.
    .overwrite((value) => (withoutInvisible(value).trim() ? value : ''))
    .refine((value) => lengthOf(value) <= max, `Use at most ${max} characters`)
    .refine(
      (value) => ![...value].some(isUnprintable),
      'This contains a character that can’t be printed',
    )
    .meta({ maxLength: max });

const typed = (read: (value: string) => Reading): z.ZodType<string, string> =>
  text().transform((value, context) => {
    const reading = read(value);
    if (reading.ok) return reading.value;
    context.addIssue(reading.problem);
    return z.NEVER;
  });

export const typedAccessCode = typed(readAccessCode);
export const typedFobCode = typed(readFobCode);

export const email = text()
  .overwrite((value) =>
    withoutInvisible(value.normalize('NFKC')).trim().toLowerCase(),
  )
  .min(1, 'Enter an e-mail address')
  .max(254, 'This e-mail address is too long')
  .regex(z.regexes.html5Email, 'Enter an e-mail address like you@example.com')
  .regex(/@.+\../, 'The e-mail address lacks its ending, such as .com');

export const id = z.guid('This is not a valid id').toLowerCase();

/** ISO 8601 in UTC, as every reply has it. */
export const timestamp = z.iso.datetime();

/** ISO 8601 with any offset, as a request may have it: +01:00, +0100 or +01. */
export const instant = text()
  .overwrite((value) =>
    value
      .trim()
      .replace(/^(\d{4}-\d\d-\d\d) /, '$1T')
      .replace(/(T.+[+-]\d\d)$/, '$1:00')
      .replace(/([+-]\d\d)(\d\d)$/, '$1:$2'),
  )
  .meta({ format: 'date-time' })
  .pipe(
    z.union(
      [
        z.iso.datetime({ offset: true }),
        z.iso.datetime({ offset: true, precision: -1 }),
      ],
      'Use an ISO 8601 time with its offset, like 2027-01-08T15:00:00+01:00',
    ),
  )
  .transform((value) => new Date(value))
  .refine(
    (date) => date.getUTCFullYear() >= 1970 && date.getUTCFullYear() <= 9999,
    'Use a year from 1970 to 9999',
  );

/** In a query, an offset's + arrives as a space unless it was escaped. */
export const instantInQuery = text()
  .overwrite((value) => value.replace(/(:[\d.]+) (\d\d:?\d\d)$/, '$1+$2'))
  .meta({ format: 'date-time' })
  .pipe(instant);

/** A number that arrives as text, in a query or on a command line. */
export const numberText = (
  min: number,
  max: number,
): z.ZodType<number, string> =>
  text()
    .trim()
    .regex(
      /^[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?$/i,
      'Use a number, with a point for decimals',
    )
    .transform(Number)
    .refine(
      (value) => value >= min && value <= max,
      `Use a number from ${min} to ${max}`,
    )
    .describe(`A number from ${min} to ${max}.`);

/** Digits alone: to many who type it, 1.000 is a thousand. */
export function wholeNumberText(
  min: number,
  max: number,
): z.ZodType<number, string> {
  const wanted = `whole number from ${min} to ${max}`;
  return text()
    .trim()
    .regex(/^\d+$/, `Use a ${wanted}, in digits alone`)
    .transform(Number)
    .refine((value) => value >= min && value <= max, `Use a ${wanted}`)
    .describe(`A ${wanted}.`);
}

export const booleanText = z.stringbool({
  truthy: ['true'],
  falsy: ['false'],
  error: 'Use true or false',
});
