import {
  DataTypes,
  type InferAttributes,
  type Model,
  type ModelStatic,
  type Sequelize,
} from 'sequelize';

export type MakerRelationName = 'Follow' | 'Block';

/** The member `userId` follows, or blocks, the maker `makerId`. */
export interface MakerRelationRecord extends Model<InferAttributes<MakerRelationRecord>> {
  userId: string;
  makerId: string;
  createdAt: Date;
}

export function defineMakerRelationModel(
  sequelize: Sequelize,
  modelName: MakerRelationName,
): ModelStatic<MakerRelationRecord> {
  return sequelize.define<MakerRelationRecord>(modelName, {
    userId: { type: DataTypes.UUID, primaryKey: true },
    makerId: { type: DataTypes.UUID, primaryKey: true },
    createdAt: DataTypes.DATE,
  });
}
