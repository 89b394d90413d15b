import {
  DataTypes,
  Model,
  type CreationOptional,
  type InferAttributes,
  type InferCreationAttributes,
  type Sequelize,
} from 'sequelize';
import type { PlanName, PlanStatus } from '../../../../core/api/plans';
import { randomId } from './columns';

/** Every user has one. It may be periods behind: read it through `subscriptionAt`. */
export class Subscription extends Model<
  InferAttributes<Subscription>,
  InferCreationAttributes<Subscription>
> {
  declare id: CreationOptional<string>;
  declare ownerId: string;
  declare plan: PlanName;
  declare status: PlanStatus;
  declare periodAnchor: Date;
  declare periodStart: Date;
  declare periodEnd: Date;
  declare transactionsUsed: number;
  declare paymentRef: string | null;
}

export function initSubscription(sequelize: Sequelize): void {
  Subscription.init(
    {
      id: randomId(),
      ownerId: DataTypes.UUID,
      plan: DataTypes.TEXT,
      status: DataTypes.TEXT,
      periodAnchor: DataTypes.DATE,
      periodStart: DataTypes.DATE,
      periodEnd: DataTypes.DATE,
      transactionsUsed: DataTypes.INTEGER,
      paymentRef: DataTypes.TEXT,
    },
    { sequelize, tableName: 'subscriptions' },
  );
}
