import {
  DataTypes,
  type InferAttributes,
  type Model,
  type ModelStatic,
  type Sequelize,
} from 'sequelize';

export interface SessionRecord extends Model<InferAttributes<SessionRecord>> {
  /** SHA-256 of the bearer token. */
  tokenHash: string;
  userId: string;
  lastUsedAt: Date;
}

export function defineSessionModel(sequelize: Sequelize): ModelStatic<SessionRecord> {
  return sequelize.define<SessionRecord>('Session', {
    tokenHash: { type: DataTypes.TEXT, primaryKey: true },
    userId: DataTypes.UUID,
    lastUsedAt: DataTypes.DATE,
  });
}
