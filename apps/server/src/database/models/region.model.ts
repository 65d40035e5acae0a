import type { BoundingBox } from '@fernmile/geometry';
import type { MultiPolygon } from 'geojson';
import {
  type CreationOptional,
  DataTypes,
  type InferAttributes,
  type InferCreationAttributes,
  type Model,
  type ModelStatic,
  type Sequelize,
} from 'sequelize';

/** One import. Importing the same name again replaces the row, with a new `id` and `importId`. */
export interface RegionRecord extends Model<
  InferAttributes<RegionRecord>,
  InferCreationAttributes<RegionRecord>
> {
  id: CreationOptional<number>;
  name: string;
  /** Names the directory of the derived files. */
  importId: string;
  bbox: BoundingBox;
  /** The area that has map data. */
  coverage: MultiPolygon;
  importedAt: Date;
}

export function defineRegionModel(sequelize: Sequelize): ModelStatic<RegionRecord> {
  return sequelize.define<RegionRecord>('Region', {
    id: { type: DataTypes.INTEGER, primaryKey: true, autoIncrement: true },
    name: DataTypes.TEXT,
    importId: DataTypes.UUID,
    bbox: DataTypes.ARRAY(DataTypes.DOUBLE),
    coverage: DataTypes.GEOMETRY('MultiPolygon', 4326),
    importedAt: DataTypes.DATE,
  });
}
