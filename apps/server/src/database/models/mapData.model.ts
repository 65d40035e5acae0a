import type { Geometry } from 'geojson';
import {
  DataTypes,
  type InferAttributes,
  type Model,
  type ModelStatic,
  type Sequelize,
} from 'sequelize';

/** A shape or label of the outdoor map. Imports insert these in bulk, and Mapnik reads them. */
export interface MapFeatureRecord extends Model<InferAttributes<MapFeatureRecord>> {
  regionId: number;
  layer: string;
  kind: string;
  variant: string | null;
  name: string | null;
  minZoom: number;
  sortKey: number;
  geometry: Geometry;
}

/** A tile in or near a region. Downloads hold only these tiles. */
export interface MapTileRecord extends Model<InferAttributes<MapTileRecord>> {
  zoom: number;
  y: number;
  x: number;
  regionId: number;
  estimatedBytes: number;
}

export function defineMapFeatureModel(sequelize: Sequelize): ModelStatic<MapFeatureRecord> {
  const MapFeature = sequelize.define<MapFeatureRecord>('MapFeature', {
    regionId: DataTypes.INTEGER,
    layer: DataTypes.TEXT,
    kind: DataTypes.TEXT,
    variant: DataTypes.TEXT,
    name: DataTypes.TEXT,
    minZoom: DataTypes.SMALLINT,
    sortKey: DataTypes.REAL,
    geometry: DataTypes.GEOMETRY('Geometry', 3857),
  });
  MapFeature.removeAttribute('id');
  return MapFeature;
}

export function defineMapTileModel(sequelize: Sequelize): ModelStatic<MapTileRecord> {
  return sequelize.define<MapTileRecord>('MapTile', {
    zoom: { type: DataTypes.INTEGER, primaryKey: true },
    y: { type: DataTypes.INTEGER, primaryKey: true },
    x: { type: DataTypes.INTEGER, primaryKey: true },
    regionId: { type: DataTypes.INTEGER, primaryKey: true },
    estimatedBytes: DataTypes.INTEGER,
  });
}
