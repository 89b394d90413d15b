import {
  DataTypes,
  Model,
  type CreationOptional,
  type InferAttributes,
  type InferCreationAttributes,
  type Sequelize,
} from 'sequelize';
import type { Action } from '../../../../core/api/codes';
import { randomId } from './columns';

/** Its links to people, key and code become null when an account is deleted. */
export class Movement extends Model<
  InferAttributes<Movement>,
  InferCreationAttributes<Movement>
> {
  declare id: CreationOptional<string>;
  declare ownerId: string | null;
  declare keyId: string | null;
  declare codeId: string | null;
  declare staffUserId: string | null;
  declare partnerId: string;
  declare type: Action;
  declare at: Date;
}

export function initMovement(sequelize: Sequelize): void {
  Movement.init(
    {
      id: randomId(),
      ownerId: DataTypes.UUID,
      keyId: DataTypes.UUID,
      codeId: DataTypes.UUID,
      staffUserId: DataTypes.UUID,
      partnerId: DataTypes.UUID,
      type: DataTypes.TEXT,
      at: DataTypes.DATE,
    },
    { sequelize, tableName: 'movements' },
  );
}
