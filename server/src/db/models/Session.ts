import {
  DataTypes,
  Model,
  type CreationOptional,
  type InferAttributes,
  type InferCreationAttributes,
  type Sequelize,
} from 'sequelize';
import { randomId, timeOfInsert } from './columns';

export class Session extends Model<
  InferAttributes<Session>,
  InferCreationAttributes<Session>
> {
  declare id: CreationOptional<string>;
  declare tokenHash: string;
  declare userId: string;
  /** It began with a mailed link, not a password. */
  declare byLink: boolean;
  declare createdAt: CreationOptional<Date>;
  declare lastUsedAt: CreationOptional<Date>;
}

export function initSession(sequelize: Sequelize): void {
  Session.init(
    {
      id: randomId(),
      tokenHash: DataTypes.TEXT,
      userId: DataTypes.UUID,
      byLink: DataTypes.BOOLEAN,
      createdAt: timeOfInsert(),
      lastUsedAt: timeOfInsert(),
    },
    { sequelize, tableName: 'sessions' },
  );
}
