import { Transaction, type Sequelize } from 'sequelize';
import { refuse } from '../../../core/refusals';
import { databaseNow } from './clock';
import { Subscription } from './models';

/*
 * Locks are taken in one order everywhere, several of a kind in id order:
 *
 *   the owner's subscription → key → code → fob → partner → user
 *
 * The first is the one that matters. Whatever changes an owner's keys, codes or
 * usage holds it, so those changes happen one at a time. Only work that skips
 * locked rows, and so never waits, may depart from the order.
 */

/** Leaves rows free for the foreign-key checks of other transactions. */
export const ROW_LOCK = Transaction.LOCK.NO_KEY_UPDATE;

/** Where and when one owner's data is being read. */
export interface OwnerScope {
  db: Sequelize;
  ownerId: string;
  now: Date;
  transaction?: Transaction;
}

export interface OwnerLock extends OwnerScope {
  transaction: Transaction;
  subscription: Subscription;
}

/** For reading only. */
export async function ownerScope(
  db: Sequelize,
  ownerId: string,
): Promise<OwnerScope> {
  return { db, ownerId, now: await databaseNow(db) };
}

/** Runs `work` in a transaction in which nothing else changes this owner's data. */
export function withOwnerLock<Result>(
  db: Sequelize,
  ownerId: string,
  work: (lock: OwnerLock) => Promise<Result>,
): Promise<Result> {
  return db.transaction(async (transaction) => {
    // It is missing only if the account was deleted while this call waited.
    const subscription =
      (await lockOwner(ownerId, transaction)) ?? refuse('unauthenticated');
    const now = await databaseNow(db, transaction);
    return work({ db, ownerId, now, transaction, subscription });
  });
}

export function lockOwner(
  ownerId: string,
  transaction: Transaction,
): Promise<Subscription | null> {
  return Subscription.findOne({
    where: { ownerId },
    lock: ROW_LOCK,
    transaction,
  });
}

/** Lets one transaction at a time, across all processes, do a rare kind of work. */
export async function takeTurn(
  db: Sequelize,
  work: 'migration' | 'deletion',
  transaction: Transaction,
): Promise<void> {
  await db.query('SELECT pg_advisory_xact_lock(hashtext($1))', {
    bind: [`keygreet ${work}`],
    transaction,
  });
}
