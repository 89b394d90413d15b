import {
  DataTypes,
  Model,
  type CreationOptional,
  type InferAttributes,
  type InferCreationAttributes,
  type Sequelize,
} from 'sequelize';
import { randomId } from './columns';

/** It belongs to an address, which may have no account yet. */
export class SignInLink extends Model<
  InferAttributes<SignInLink>,
  InferCreationAttributes<SignInLink>
> {
  declare id: CreationOptional<string>;
  declare tokenHash: string;
  declare email: string;
  declare expiresAt: Date;
  /** Null once the mail server has taken it. */
  declare resendAt: Date | null;
}

export function initSignInLink(sequelize: Sequelize): void {
  SignInLink.init(
    {
      id: randomId(),
      tokenHash: DataTypes.TEXT,
      email: DataTypes.TEXT,
      expiresAt: DataTypes.DATE,
      resendAt: DataTypes.DATE,
    },
    { sequelize, tableName: 'sign_in_links' },
  );
}
