import {
  type CreationOptional,
  DataTypes,
  type InferAttributes,
  type InferCreationAttributes,
  type Model,
  type ModelStatic,
  type Sequelize,
} from 'sequelize';

/**
 * An import that may have files in the data directory. Cleanup deletes only these, so databases that
 * share a data directory never delete each other's files.
 */
export interface RegionImportRecord extends Model<
  InferAttributes<RegionImportRecord>,
  InferCreationAttributes<RegionImportRecord>
> {
  id: CreationOptional<string>;
}

export function defineRegionImportModel(sequelize: Sequelize): ModelStatic<RegionImportRecord> {
  return sequelize.define<RegionImportRecord>('RegionImport', {
    id: { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 },
  });
}
