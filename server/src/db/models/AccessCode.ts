import {
  DataTypes,
  Model,
  type CreationOptional,
  type InferAttributes,
  type InferCreationAttributes,
  type Sequelize,
} from 'sequelize';
import type { Action } from '../../../../core/api/codes';
import type { StoredCodeStatus } from '../../../../core/codes';
import { randomId } from './columns';

export class AccessCode extends Model<
  InferAttributes<AccessCode>,
  InferCreationAttributes<AccessCode>
> {
  declare id: CreationOptional<string>;
  declare keyId: string;
  declare codeHash: string;
  /** Which CODE_SECRET made the hash. */
  declare secretId: string;
  declare type: Action;
  declare parentCodeId: string | null;
  declare allowReturn: boolean;
  declare validFrom: Date;
  declare expiresAt: Date;
  declare status: StoredCodeStatus;
  declare recipientNickname: string | null;
  declare failedAttempts: CreationOptional<number>;
  /** The unknown codes already counted against it, so that a repeated typo is one guess. */
  declare guessHashes: CreationOptional<string[]>;
  declare lockedOut: CreationOptional<boolean>;
  /** False for a return code that has never been active. */
  declare listed: boolean;
  declare usedAt: Date | null;
  declare createdAt: Date;
}

export function initAccessCode(sequelize: Sequelize): void {
  AccessCode.init(
    {
      id: randomId(),
      keyId: DataTypes.UUID,
      codeHash: DataTypes.TEXT,
      secretId: DataTypes.TEXT,
      type: DataTypes.TEXT,
      parentCodeId: DataTypes.UUID,
      allowReturn: DataTypes.BOOLEAN,
      validFrom: DataTypes.DATE,
      expiresAt: DataTypes.DATE,
      status: DataTypes.TEXT,
      recipientNickname: DataTypes.TEXT,
      failedAttempts: { type: DataTypes.INTEGER, defaultValue: 0 },
      guessHashes: { type: DataTypes.ARRAY(DataTypes.TEXT), defaultValue: [] },
      lockedOut: { type: DataTypes.BOOLEAN, defaultValue: false },
      listed: DataTypes.BOOLEAN,
      usedAt: DataTypes.DATE,
      createdAt: DataTypes.DATE,
    },
    { sequelize, tableName: 'access_codes' },
  );
}
