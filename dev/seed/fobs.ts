import type { Context } from '../../server/src/context';
import { Fob } from '../../server/src/db/models';
import { mintFobs } from '../../server/src/fobs/mint';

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

/** The preferred fob, or a new one: deleting the host's account retires its fobs. */
export async function unlinkedFob(
  context: Context,
  preferred?: string,
): Promise<string> {
  const fob = await Fob.findByPk(preferred);
  if (fob?.status === 'unlinked') return fob.code;
  const [minted] = (await mintFobs(context, 1)) as [string];
  return minted;
}
