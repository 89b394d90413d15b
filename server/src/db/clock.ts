import {
  literal,
  QueryTypes,
  type Sequelize,
  type Transaction,
  type Utils,
} from 'sequelize';

/** Every rule reads the database's clock, so that all processes agree. */
export async function databaseNow(
  db: Sequelize,
  transaction?: Transaction,
): Promise<Date> {
  const [row] = await db.query<{ now: Date }>(
    'SELECT clock_timestamp() AS now',
    { type: QueryTypes.SELECT, transaction },
  );
  if (!row) throw new Error('The database gave no time');
  return row.now;
}

/** A time by the same clock, for use within a query. Negative is the past. */
export function fromNow(
  amount: number,
  unit: 'seconds' | 'minutes' | 'hours' | 'days',
): Utils.Literal {
  return literal(`now() + interval '${amount} ${unit}'`);
}
