import {
  DataTypes,
  Model,
  type CreationOptional,
  type InferAttributes,
  type InferCreationAttributes,
  type Sequelize,
} from 'sequelize';
import { randomId } from './columns';

export class Partner extends Model<
  InferAttributes<Partner>,
  InferCreationAttributes<Partner>
> {
  declare id: CreationOptional<string>;
  declare name: string;
  declare city: string;
  declare address: string;
  declare lat: number;
  declare lng: number;
  declare hours: string;
  declare timeZone: string;
  declare capacity: number;
  /** Fobs on its shelf. Kept on the row so that locking the row gives a fresh count. */
  declare held: CreationOptional<number>;
  declare active: CreationOptional<boolean>;
}

export function initPartner(sequelize: Sequelize): void {
  Partner.init(
    {
      id: randomId(),
      name: DataTypes.TEXT,
      city: DataTypes.TEXT,
      address: DataTypes.TEXT,
      lat: DataTypes.DOUBLE,
      lng: DataTypes.DOUBLE,
      hours: DataTypes.TEXT,
      timeZone: DataTypes.TEXT,
      capacity: DataTypes.INTEGER,
      held: { type: DataTypes.INTEGER, defaultValue: 0 },
      active: { type: DataTypes.BOOLEAN, defaultValue: true },
    },
    { sequelize, tableName: 'partners' },
  );
}
