import type { InferAttributes } from 'sequelize';
import type { Notice } from '../../../core/api/notifications';
import type { Notification } from '../db/models';

export type NoticeRow = InferAttributes<Notification>;

/** Selects a `NoticeRow`. */
export const NOTICE_COLUMNS = /* sql */ `
  id, owner_id AS "ownerId", key_id AS "keyId", event, title, body, at`;

export function presentNotice(row: NoticeRow): Notice {
  const { id, event, keyId, title, body, at } = row;
  return { id, event, keyId, title, body, at: at.toISOString() };
}
