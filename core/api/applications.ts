import { z } from 'zod';
import { withoutInvisible } from '../characters';
import { email, id, line, text } from './fields';
import { businessName, city, openingHours } from './partners';

const EXTENSION = /[ ,]*(x|ext\.?|extension|#) ?\d{1,6}$/i;

/**
 * The form has no country, so a number can't be checked against a dialling
 * plan. It is kept as written, for a person to dial.
 */
const phoneNumber = line(40)
  .overwrite((value) =>
    withoutInvisible(value.normalize('NFKC')).replace(/[\u2010-\u2015]/g, '-'),
  )
  .min(1, 'Enter a phone number')
  .refine(
    (value) => /^\(?\+?[\d ()./-]+$/.test(value.replace(EXTENSION, '')),
    'A phone number has only digits, spaces and + ( ) - . /',
  )
  .refine(
    (value) =>
      /^\d{6,17}$/.test(value.replace(EXTENSION, '').replace(/\D/g, '')),
    'A phone number has 6 to 17 digits',
  );

/** Hours written a day to a line keep their breaks, as semicolons. */
const hoursOnLines = text()
  .overwrite((value) =>
    value
      .split(/[\r\n]+/)
      .map((row) => row.trim().replace(/[,;]$/, ''))
      .filter(Boolean)
      .join('; '),
  )
  .pipe(openingHours);

export const newApplicationSchema = z.object({
  businessName,
  city,
  contactEmail: email,
  contactPhone: phoneNumber,
  hours: hoursOnLines,
});

const applicationStatus = z.enum(['pending', 'approved', 'rejected']);
export type ApplicationStatus = z.infer<typeof applicationStatus>;

export const applicationReceiptSchema = z.object({
  id,
  status: applicationStatus,
});
