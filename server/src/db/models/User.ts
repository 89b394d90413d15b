import {
  DataTypes,
  Model,
  type CreationOptional,
  type InferAttributes,
  type InferCreationAttributes,
  type Sequelize,
} from 'sequelize';
import type { Role } from '../../../../core/api/accounts';
import {
  NOTIFY_OF_ALL,
  type NotifySwitches,
} from '../../../../core/api/notifications';
import { randomId, timeOfInsert } from './columns';

export class User extends Model<
  InferAttributes<User>,
  InferCreationAttributes<User>
> {
  declare id: CreationOptional<string>;
  declare email: string;
  declare emailProven: CreationOptional<boolean>;
  declare passwordHash: string | null;
  declare role: CreationOptional<Role>;
  declare partnerId: string | null;
  declare notify: CreationOptional<NotifySwitches>;
  /** Set when a member of staff has had too many failed attempts. */
  declare counterPausedUntil: Date | null;
  declare createdAt: CreationOptional<Date>;
}

export function initUser(sequelize: Sequelize): void {
  User.init(
    {
      id: randomId(),
      email: DataTypes.TEXT,
      emailProven: { type: DataTypes.BOOLEAN, defaultValue: false },
      passwordHash: DataTypes.TEXT,
      role: { type: DataTypes.TEXT, defaultValue: 'owner' },
      partnerId: DataTypes.UUID,
      notify: { type: DataTypes.JSONB, defaultValue: NOTIFY_OF_ALL },
      counterPausedUntil: DataTypes.DATE,
      createdAt: timeOfInsert(),
    },
    { sequelize, tableName: 'users' },
  );
}
