import {
  DataTypes,
  type InferAttributes,
  type Model,
  type ModelStatic,
  type Sequelize,
} from 'sequelize';

/** Written by rate-limiter-flexible, which determines the column names. */
export interface RateLimitCounterRecord extends Model<InferAttributes<RateLimitCounterRecord>> {
  key: string;
  points: number;
  /** End of the window, in milliseconds since the epoch. */
  expire: number;
}

export function defineRateLimitCounterModel(
  sequelize: Sequelize,
): ModelStatic<RateLimitCounterRecord> {
  return sequelize.define<RateLimitCounterRecord>('RateLimitCounter', {
    key: { type: DataTypes.STRING, primaryKey: true },
    points: DataTypes.INTEGER,
    expire: DataTypes.BIGINT,
  });
}
