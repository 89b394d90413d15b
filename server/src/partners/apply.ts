import assert from 'node:assert';
import { QueryTypes, type Sequelize } from 'sequelize';
import type { Input, Reply } from '../../../core/api/routes';

// The update changes nothing. It is there so that the first copy is returned.
const APPLY = /* sql */ `
  INSERT INTO partner_applications
    (contact_email, business_name, city, contact_phone, hours)
  VALUES ($contactEmail, $businessName, $city, $contactPhone, $hours)
  ON CONFLICT (contact_email, business_name, city, contact_phone, hours)
    WHERE status = 'pending'
    DO UPDATE SET status = 'pending'
  RETURNING id, status`;

/** The same form sent again, while the first is pending, is the same application. */
export async function applyAsPartner(
  db: Sequelize,
  form: Input<'applyAsPartner'>,
): Promise<Reply<'applyAsPartner'>> {
  const [application] = await db.query<Reply<'applyAsPartner'>>(APPLY, {
    bind: form,
    type: QueryTypes.SELECT,
  });
  assert(application);
  return application;
}
