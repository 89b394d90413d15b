import {
  DataTypes,
  Model,
  type CreationOptional,
  type InferAttributes,
  type InferCreationAttributes,
  type NonAttribute,
  type Sequelize,
} from 'sequelize';
import type { KeyState } from '../../../../core/api/keys';
import type { Partner } from './Partner';
import { randomId } from './columns';

export class Key extends Model<
  InferAttributes<Key>,
  InferCreationAttributes<Key>
> {
  declare id: CreationOptional<string>;
  declare ownerId: string;
  declare label: string;
  declare fobCode: string;
  declare state: KeyState;
  declare stateSince: Date;
  declare dueBackAt: Date | null;
  declare homePartnerId: string | null;
  declare currentPartnerId: string | null;
  /** Where its latest hand-over took place. */
  declare lastPartnerId: string | null;
  declare createdAt: Date;

  declare homePartner: NonAttribute<Partner | null>;
  declare currentPartner: NonAttribute<Partner | null>;
}

export function initKey(sequelize: Sequelize): void {
  Key.init(
    {
      id: randomId(),
      ownerId: DataTypes.UUID,
      label: DataTypes.TEXT,
      fobCode: DataTypes.TEXT,
      state: DataTypes.TEXT,
      stateSince: DataTypes.DATE,
      dueBackAt: DataTypes.DATE,
      homePartnerId: DataTypes.UUID,
      currentPartnerId: DataTypes.UUID,
      lastPartnerId: DataTypes.UUID,
      createdAt: DataTypes.DATE,
    },
    { sequelize, tableName: 'keys' },
  );
}
