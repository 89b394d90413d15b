import {
  DataTypes,
  Model,
  type CreationOptional,
  type InferAttributes,
  type InferCreationAttributes,
  type Sequelize,
} from 'sequelize';
import type { NoticeEvent } from '../../../../core/api/notifications';
import { randomId } from './columns';

/** Its delivery columns have defaults, and are the business of notifications/ alone. */
export class Notification extends Model<
  InferAttributes<Notification>,
  InferCreationAttributes<Notification>
> {
  declare id: CreationOptional<string>;
  declare ownerId: string;
  declare keyId: string;
  declare event: NoticeEvent;
  declare title: string;
  declare body: string;
  declare at: Date;
}

export function initNotification(sequelize: Sequelize): void {
  Notification.init(
    {
      id: randomId(),
      ownerId: DataTypes.UUID,
      keyId: DataTypes.UUID,
      event: DataTypes.TEXT,
      title: DataTypes.TEXT,
      body: DataTypes.TEXT,
      at: DataTypes.DATE,
    },
    { sequelize, tableName: 'notifications' },
  );
}
