import type { PlaceType } from '@fernmile/contracts';
import type { BoundingBox } from '@fernmile/geometry';
import {
  DataTypes,
  type InferAttributes,
  type Model,
  type ModelStatic,
  type Sequelize,
} from 'sequelize';

/** A street's houses by normalized house number. */
export type StreetAddresses = Record<string, [houseNumber: string, lon: number, lat: number]>;

/** The town, region and country that a group of places shares. */
interface PlaceAreaRecord extends Model<InferAttributes<PlaceAreaRecord>> {
  id: number;
  /** `null` in the world gazetteer. */
  regionId: number | null;
  /** For example "Bavaria, Germany". */
  name: string;
  countryCode: string;
  /** The words of every name of the area's parts, in all known languages. */
  words: string[];
}

interface PlaceRecord extends Model<InferAttributes<PlaceRecord>> {
  id: number;
  regionId: number | null;
  areaId: number;
  name: string;
  featureType: PlaceType;
  lon: number;
  lat: number;
  bbox: BoundingBox;
  addresses: StreetAddresses | null;
}

/** One spelling of one name of a place. */
interface PlaceNameRecord extends Model<InferAttributes<PlaceNameRecord>> {
  searchKey: string;
  placeId: number;
  regionId: number | null;
  areaId: number;
  importance: number;
  /** 0 for the main name; higher for an alternate, abbreviated or partial one. */
  penalty: number;
  lon: number;
  lat: number;
}

/** The tables of route search have no models: triggers write them, and spatial SQL reads them. */
export interface DiscoveryModels {
  PlaceArea: ModelStatic<PlaceAreaRecord>;
  Place: ModelStatic<PlaceRecord>;
  PlaceName: ModelStatic<PlaceNameRecord>;
}

export function defineDiscoveryModels(sequelize: Sequelize): DiscoveryModels {
  return {
    PlaceArea: sequelize.define<PlaceAreaRecord>('PlaceArea', {
      id: { type: DataTypes.INTEGER, primaryKey: true },
      regionId: DataTypes.INTEGER,
      name: DataTypes.TEXT,
      countryCode: DataTypes.TEXT,
      words: DataTypes.ARRAY(DataTypes.TEXT),
    }),
    Place: sequelize.define<PlaceRecord>('Place', {
      id: { type: DataTypes.INTEGER, primaryKey: true },
      regionId: DataTypes.INTEGER,
      areaId: DataTypes.INTEGER,
      name: DataTypes.TEXT,
      featureType: DataTypes.TEXT,
      lon: DataTypes.DOUBLE,
      lat: DataTypes.DOUBLE,
      bbox: DataTypes.ARRAY(DataTypes.DOUBLE),
      addresses: DataTypes.JSONB,
    }),
    PlaceName: sequelize.define<PlaceNameRecord>('PlaceName', {
      searchKey: { type: DataTypes.TEXT, primaryKey: true },
      placeId: { type: DataTypes.INTEGER, primaryKey: true },
      regionId: DataTypes.INTEGER,
      areaId: DataTypes.INTEGER,
      importance: DataTypes.REAL,
      penalty: DataTypes.REAL,
      lon: DataTypes.REAL,
      lat: DataTypes.REAL,
    }),
  };
}
