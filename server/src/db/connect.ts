import type { ClientConfig } from 'pg';
import { Sequelize } from 'sequelize';
import { initModels } from './models';
import { preparingDriver } from './prepared';

const CONNECT_TIMEOUT_MS = 3_000;

type Patience = Pick<
  ClientConfig,
  'statement_timeout' | 'query_timeout' | 'idle_in_transaction_session_timeout'
>;

/**
 * For a process that serves requests: a silent connection is dropped from the
 * pool, and a frozen process can't keep an owner's lock.
 */
export const WHILE_SERVING: Patience = {
  statement_timeout: 10_000,
  query_timeout: 11_000,
  idle_in_transaction_session_timeout: 10_000,
};

export function connect(url: string, patience: Patience = {}): Sequelize {
  return new Sequelize(url, {
    dialectModule: preparingDriver,
    dialectOptions: {
      application_name: 'keygreet',
      connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
      keepAlive: true,
      ...patience,
    },
    pool: { max: 10, acquire: CONNECT_TIMEOUT_MS + 1_000 },
    define: { underscored: true, timestamps: false },
    logging: false,
  });
}

/** Connects, and binds the models: a process works on one database at a time. */
export function openDatabase(url: string, patience?: Patience): Sequelize {
  const db = connect(url, patience);
  initModels(db);
  return db;
}
