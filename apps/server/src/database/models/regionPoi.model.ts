import type { Polygon } from 'geojson';
import {
  type CreationOptional,
  DataTypes,
  type InferAttributes,
  type InferCreationAttributes,
  type Model,
  type ModelStatic,
  type Sequelize,
} from 'sequelize';

/** A point of interest of an imported region. Routes store their own copy of those they pass. */
export interface RegionPoiRecord extends Model<
  InferAttributes<RegionPoiRecord>,
  InferCreationAttributes<RegionPoiRecord>
> {
  id: CreationOptional<string>;
  regionId: number;
  /** Element type and id, such as `n42`, `w42` or `r42`. Overlapping regions repeat it. */
  osmId: string;
  subtype: string;
  name: string | null;
  description: string | null;
  /** Has a Wikipedia article, a Wikidata item or heritage status. */
  isNotable: boolean;
  lon: number;
  lat: number;
  /** A route that comes within this distance passes the POI. */
  radiusM: number;
  /** Bounding box of that radius. */
  envelope: Polygon;
}

export function defineRegionPoiModel(sequelize: Sequelize): ModelStatic<RegionPoiRecord> {
  return sequelize.define<RegionPoiRecord>('RegionPoi', {
    id: { type: DataTypes.BIGINT, primaryKey: true, autoIncrement: true },
    regionId: { type: DataTypes.INTEGER, primaryKey: true },
    osmId: DataTypes.TEXT,
    subtype: DataTypes.TEXT,
    name: DataTypes.TEXT,
    description: DataTypes.TEXT,
    isNotable: DataTypes.BOOLEAN,
    lon: DataTypes.DOUBLE,
    lat: DataTypes.DOUBLE,
    radiusM: DataTypes.INTEGER,
    envelope: DataTypes.GEOMETRY('Polygon', 4326),
  });
}
