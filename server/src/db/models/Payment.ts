import {
  DataTypes,
  Model,
  type InferAttributes,
  type InferCreationAttributes,
  type Sequelize,
} from 'sequelize';

/** A store's payment that an account has had, so that no other account gets it. */
export class Payment extends Model<
  InferAttributes<Payment>,
  InferCreationAttributes<Payment>
> {
  declare reference: string;
  declare ownerId: string;
}

export function initPayment(sequelize: Sequelize): void {
  Payment.init(
    {
      reference: { type: DataTypes.TEXT, primaryKey: true },
      ownerId: DataTypes.UUID,
    },
    { sequelize, tableName: 'payments' },
  );
}
