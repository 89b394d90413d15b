import { fn, Op, QueryTypes } from 'sequelize';
import { devReceiptVerifier } from '../../../dev/server/receiptVerifier';
import { expireCodes } from '../../../server/src/codes/expire';
import {
  AccessCode,
  Partner,
  Subscription,
} from '../../../server/src/db/models';
import { eventually } from '../../server/support/eventually';
import {
  addFob,
  addOwner,
  addPartner,
  addStaff,
} from '../../server/support/rows';
import { useServer } from '../../server/support/server';

// Sessions count as in use, so that months can pass without signing anyone out.
const TIME_COLUMNS = /* sql */ `
  SELECT table_name AS table, array_agg(column_name::text) AS columns
  FROM information_schema.columns
  WHERE table_schema = 'public' AND data_type = 'timestamp with time zone'
    AND column_name <> 'last_used_at'
  GROUP BY table_name`;

/** PostgreSQL's clock can't be moved, so every stored time moves back instead. */
async function shiftStoredTimes(db, ms) {
  const tables = await db.query(TIME_COLUMNS, { type: QueryTypes.SELECT });
  for (const { table, columns } of tables) {
    const shifts = columns.map(
      (column) => `${column} = ${column} - interval '${ms / 1000} seconds'`,
    );
    // One whole table at a time, which can't deadlock with the server's jobs.
    await db.query(
      `BEGIN; LOCK ${table} IN EXCLUSIVE MODE; UPDATE ${table} SET ${shifts.join()}; COMMIT`,
    );
  }
  await db.query(`UPDATE rate_limits SET expire = expire - ${ms}`);
}

/** The server's own run of the job may hold some of the codes, so this waits for it. */
function runExpiryJob(db) {
  return eventually(async () => {
    await expireCodes(db);
    const where = { status: 'active', expiresAt: { [Op.lte]: fn('now') } };
    expect(await AccessCode.count({ where })).toBe(0);
  });
}

export function useRealServer() {
  const server = useServer({ receipts: devReceiptVerifier });
  return {
    connection: () => ({ baseURL: server.baseURL }),
    addFob,
    addPartner,
    addOwner: async () => (await addOwner(server, {})).token,
    addStaff: async (partner) => (await addStaff(server, partner)).token,
    updatePartner: (id, values) => Partner.update(values, { where: { id } }),
    setPlan: (ownerId, values) =>
      Subscription.update(values, { where: { ownerId } }),
    linksMailedTo: (address) =>
      server.mail
        .filter(({ to }) => to === address)
        .flatMap(
          ({ text }) => /\/auth\/link#token=([\w-]+)/.exec(text)?.[1] ?? [],
        ),
    pass: (ms) => shiftStoredTimes(server.context.db, ms),
    expireCodes: () => runExpiryJob(server.context.db),
  };
}
