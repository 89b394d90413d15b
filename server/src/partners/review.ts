import {
  literal,
  type InferAttributes,
  type Sequelize,
  type Transaction,
} from 'sequelize';
import type { Partner } from '../../../core/api/partners';
import { refuse } from '../../../core/refusals';
import { addStaffIfNew } from '../accounts/staff';
import { ROW_LOCK } from '../db/locks';
import { PartnerApplication } from '../db/models';
import { addPartner, type Premises } from './directory';

export type Application = InferAttributes<PartnerApplication>;

export interface Approval {
  partner: Partner;
  contactEmail: string;
  contactMadeStaff: boolean;
}

/** Oldest first, with the pending ones last, where a terminal shows them. */
export async function listApplications(): Promise<Application[]> {
  const applications = await PartnerApplication.findAll({
    order: [literal("status = 'pending'"), 'createdAt', 'id'],
  });
  return applications.map((application) => application.get());
}

/**
 * Anyone can name any address on the form, so an account that exists already
 * is never turned into staff by it.
 */
export function approveApplication(
  db: Sequelize,
  id: string,
  premises: Premises,
): Promise<Approval> {
  return db.transaction(async (transaction) => {
    const {
      businessName: name,
      city,
      hours,
      contactEmail,
    } = await decide(id, 'approved', transaction);
    const partner = await addPartner(
      { ...premises, name, city, hours },
      transaction,
    );
    return {
      partner,
      contactEmail,
      contactMadeStaff: await addStaffIfNew(
        contactEmail,
        partner.id,
        transaction,
      ),
    };
  });
}

export function rejectApplication(
  db: Sequelize,
  id: string,
): Promise<Application> {
  return db.transaction((transaction) => decide(id, 'rejected', transaction));
}

/** An application is decided once, also when two operators try together. */
async function decide(
  id: string,
  status: 'approved' | 'rejected',
  transaction: Transaction,
): Promise<Application> {
  const application =
    (await PartnerApplication.findByPk(id, { lock: ROW_LOCK, transaction })) ??
    refuse('not_found', `No application has the id ${id}`);
  if (application.status !== 'pending') {
    refuse('wrong_state', `This application was already ${application.status}`);
  }
  await application.update({ status }, { transaction });
  return application.get();
}
