import { randomInt } from 'node:crypto';
import { drawFobCode } from '../../core/fobCode';
import { Fob } from '../../server/src/db/models';

export const HOST_FOBS = {
  loft: 'KG-A5RM-6JWE',
  studio: 'KG-3XNN-8TPA',
  van: 'KG-C9VE-52KF',
};

export const SAMPLE_FOBS = [
  'KG-7HQ2-M4RD',
  ...Object.values(HOST_FOBS),
  'KG-B8TW-3ZNH',
  'KG-F2YD-7SGU',
  'KG-P6EK-9QCX',
];

export async function seedFobs(): Promise<void> {
  await Fob.bulkCreate(
    SAMPLE_FOBS.map((code) => ({ code })),
    { ignoreDuplicates: true },
  );
}

export async function mintFob(): Promise<string> {
  const fob = await Fob.create({ code: drawFobCode(randomInt) });
  return fob.code;
}

/** Deleting the host's account retires its fobs, so the next host needs others. */
export async function fobOrSubstitute(code: string): Promise<string> {
  const fob = await Fob.findByPk(code);
  return fob?.status === 'unlinked' ? code : mintFob();
}
