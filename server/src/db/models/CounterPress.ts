import {
  DataTypes,
  Model,
  type InferAttributes,
  type InferCreationAttributes,
  type Sequelize,
} from 'sequelize';
import type { Action } from '../../../../core/api/codes';
import type { FailedAttempt } from '../../../../core/verdict';

/** A press at a counter that recorded something: a hand-over or a failed attempt. */
export class CounterPress extends Model<
  InferAttributes<CounterPress>,
  InferCreationAttributes<CounterPress>
> {
  declare pressHash: string;
  declare staffUserId: string;
  declare outcome: Action | FailedAttempt;
  declare at: Date;
}

export function initCounterPress(sequelize: Sequelize): void {
  CounterPress.init(
    {
      pressHash: { type: DataTypes.TEXT, primaryKey: true },
      staffUserId: DataTypes.UUID,
      outcome: DataTypes.TEXT,
      at: DataTypes.DATE,
    },
    { sequelize, tableName: 'counter_presses' },
  );
}
