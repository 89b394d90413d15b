import type { Logger } from 'pino';
import type { Sequelize } from 'sequelize';
import type { RandomInt } from '../../core/characters';
import type { ReceiptVerifier } from '../../core/subscription';
import type { CodeHasher } from './codes/hasher';
import type { Mailer } from './mail/mailer';
import type { Settings } from './settings';

/** What routes and jobs work with. */
export interface Context {
  db: Sequelize;
  hasher: CodeHasher;
  log: Logger;
  mailer: Mailer;
  randomInt: RandomInt;
  /** Null where no store's billing is handed in: every receipt is refused. */
  receipts: ReceiptVerifier | null;
  settings: Settings;
}
