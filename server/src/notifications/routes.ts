import { NOTIFICATIONS_LISTED } from '../../../core/api/notifications';
import { Notification } from '../db/models';
import type { Handlers } from '../http/handlers';
import { presentNotice } from './present';

export const notificationRoutes: Handlers<'listNotifications'> = {
  listNotifications: async ({ caller }) => {
    const rows = await Notification.findAll({
      where: { ownerId: caller.userId },
      order: [['at', 'DESC']],
      limit: NOTIFICATIONS_LISTED,
      raw: true,
    });
    return { notifications: rows.map(presentNotice) };
  },
};
