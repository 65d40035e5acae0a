import {
  DataTypes,
  type InferAttributes,
  type Model,
  type ModelStatic,
  type Sequelize,
} from 'sequelize';

/** The latest code of an address. Both hashes are keyed by `AUTH_SECRET`. */
export interface SignInCodeRecord extends Model<InferAttributes<SignInCodeRecord>> {
  emailHash: string;
  codeHash: string;
  guessCount: number;
  isUsed: boolean;
  expiresAt: Date;
}

export function defineSignInCodeModel(sequelize: Sequelize): ModelStatic<SignInCodeRecord> {
  return sequelize.define<SignInCodeRecord>('SignInCode', {
    emailHash: { type: DataTypes.TEXT, primaryKey: true },
    codeHash: DataTypes.TEXT,
    guessCount: DataTypes.INTEGER,
    isUsed: DataTypes.BOOLEAN,
    expiresAt: DataTypes.DATE,
  });
}
