import { col, type Transaction } from 'sequelize';
import type { Partner as PartnerReply } from '../../../core/api/partners';
import { presentPartner } from '../../../core/present';
import { refuse } from '../../../core/refusals';
import { Partner } from '../db/models';

/** What the operator learns by visiting a business. */
export type Premises = Pick<
  Partner,
  'address' | 'lat' | 'lng' | 'timeZone' | 'capacity'
>;
export type NewPartner = Premises & Pick<Partner, 'name' | 'city' | 'hours'>;
export type PartnerChange = Partial<NewPartner & { active: boolean }>;

export async function findPartner(
  id: string,
  transaction?: Transaction,
): Promise<Partner> {
  const partner = await Partner.findByPk(id, { transaction });
  return partner ?? refuse('not_found', `No partner has the id ${id}`);
}

/** Inactive ones too, by city and then by name. */
export async function listPartners(): Promise<PartnerReply[]> {
  const partners = await Partner.findAll({
    order: [col('city_key'), col('name_key'), 'id'],
  });
  return partners.map(presentPartner);
}

export async function addPartner(
  details: NewPartner,
  transaction?: Transaction,
): Promise<PartnerReply> {
  return presentPartner(await Partner.create(details, { transaction }));
}

export async function updatePartner(
  id: string,
  change: PartnerChange,
): Promise<PartnerReply> {
  const partner = await findPartner(id);
  return presentPartner(await partner.update(change));
}
