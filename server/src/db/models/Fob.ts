import {
  DataTypes,
  Model,
  type CreationOptional,
  type InferAttributes,
  type InferCreationAttributes,
  type Sequelize,
} from 'sequelize';
import type { FobStatus } from '../../../../core/keys';

export class Fob extends Model<
  InferAttributes<Fob>,
  InferCreationAttributes<Fob>
> {
  declare code: string;
  declare status: CreationOptional<FobStatus>;
  declare keyId: string | null;
  /** The partner that still holds this retired fob. */
  declare leftAt: string | null;
  declare leftSince: Date | null;
}

export function initFob(sequelize: Sequelize): void {
  Fob.init(
    {
      code: { type: DataTypes.TEXT, primaryKey: true },
      status: { type: DataTypes.TEXT, defaultValue: 'unlinked' },
      keyId: DataTypes.UUID,
      leftAt: DataTypes.UUID,
      leftSince: DataTypes.DATE,
    },
    { sequelize, tableName: 'fobs' },
  );
}
