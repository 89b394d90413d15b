import { randomUUID } from 'node:crypto';
import { DataTypes, fn, type ModelAttributeColumnOptions } from 'sequelize';

export const randomId = (): ModelAttributeColumnOptions => ({
  type: DataTypes.UUID,
  primaryKey: true,
  defaultValue: () => randomUUID(),
});

export const timeOfInsert = (): ModelAttributeColumnOptions => ({
  type: DataTypes.DATE,
  defaultValue: fn('now'),
});
