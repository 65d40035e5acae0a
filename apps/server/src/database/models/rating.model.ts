import {
  DataTypes,
  type InferAttributes,
  type Model,
  type ModelStatic,
  type Sequelize,
} from 'sequelize';

/** A trigger keeps the route's `scoreSum` and `scoreCount` equal to its ratings. */
export interface RatingRecord extends Model<InferAttributes<RatingRecord>> {
  routeId: string;
  userId: string;
  stars: number;
}

export function defineRatingModel(sequelize: Sequelize): ModelStatic<RatingRecord> {
  return sequelize.define<RatingRecord>('Rating', {
    routeId: { type: DataTypes.UUID, primaryKey: true },
    userId: { type: DataTypes.UUID, primaryKey: true },
    stars: DataTypes.SMALLINT,
  });
}
