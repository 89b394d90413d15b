import {
  DataTypes,
  Model,
  type CreationOptional,
  type InferAttributes,
  type InferCreationAttributes,
  type Sequelize,
} from 'sequelize';
import type { ApplicationStatus } from '../../../../core/api/applications';
import { randomId, timeOfInsert } from './columns';

export class PartnerApplication extends Model<
  InferAttributes<PartnerApplication>,
  InferCreationAttributes<PartnerApplication>
> {
  declare id: CreationOptional<string>;
  declare businessName: string;
  declare city: string;
  declare contactEmail: string;
  declare contactPhone: string;
  declare hours: string;
  declare status: CreationOptional<ApplicationStatus>;
  declare createdAt: CreationOptional<Date>;
}

export function initPartnerApplication(sequelize: Sequelize): void {
  PartnerApplication.init(
    {
      id: randomId(),
      businessName: DataTypes.TEXT,
      city: DataTypes.TEXT,
      contactEmail: DataTypes.TEXT,
      contactPhone: DataTypes.TEXT,
      hours: DataTypes.TEXT,
      status: { type: DataTypes.TEXT, defaultValue: 'pending' },
      createdAt: timeOfInsert(),
    },
    { sequelize, tableName: 'partner_applications' },
  );
}
