import { QueryTypes, type Sequelize, type Transaction } from 'sequelize';
import { drawFobCode } from '../../../core/fobCode';
import { linkRefusal } from '../../../core/keys';
import { refuse } from '../../../core/refusals';
import type { Context } from '../context';
import { Fob } from '../db/models';

/** Makes new fobs and returns their codes in order. A collision draws again. */
export async function mintFobs(
  { db, randomInt }: Pick<Context, 'db' | 'randomInt'>,
  count: number,
  transaction?: Transaction,
): Promise<string[]> {
  let minted: string[] = [];
  while (minted.length < count) {
    const drawn = Array.from({ length: count - minted.length }, () =>
      drawFobCode(randomInt),
    );
    minted = minted.concat(await insertNew(db, drawn, transaction));
  }
  return minted.sort();
}

/** Registers fobs that are printed already: all of them, ready to link, or none. */
export function addFobs(db: Sequelize, codes: string[]): Promise<string[]> {
  return db.transaction(async (transaction) => {
    await insertNew(db, codes, transaction);
    const fobs = await Fob.findAll({ where: { code: codes }, transaction });
    for (const { code, status } of fobs) {
      const unusable = linkRefusal(status);
      if (unusable) refuse(unusable.error, `${code}: ${unusable.reason}`);
    }
    return [...new Set(codes)];
  });
}

const INSERT_NEW = /* sql */ `
  INSERT INTO fobs (code) SELECT unnest($1::text[]) ORDER BY 1
  ON CONFLICT DO NOTHING RETURNING code`;

async function insertNew(
  db: Sequelize,
  codes: string[],
  transaction?: Transaction,
): Promise<string[]> {
  const rows = await db.query<{ code: string }>(INSERT_NEW, {
    bind: [codes],
    type: QueryTypes.SELECT,
    transaction,
  });
  return rows.map(({ code }) => code);
}
