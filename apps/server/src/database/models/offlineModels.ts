import type { ModelStatic, Sequelize } from 'sequelize';

import {
  defineDownloadModel,
  defineRouteArchiveModel,
  type DownloadRecord,
  type RouteArchiveRecord,
} from './download.model';
import {
  defineMapFeatureModel,
  defineMapTileModel,
  type MapFeatureRecord,
  type MapTileRecord,
} from './mapData.model';

export interface OfflineModels {
  MapFeature: ModelStatic<MapFeatureRecord>;
  MapTile: ModelStatic<MapTileRecord>;
  RouteArchive: ModelStatic<RouteArchiveRecord>;
  Download: ModelStatic<DownloadRecord>;
}

export function defineOfflineModels(sequelize: Sequelize): OfflineModels {
  const RouteArchive = defineRouteArchiveModel(sequelize);
  return {
    MapFeature: defineMapFeatureModel(sequelize),
    MapTile: defineMapTileModel(sequelize),
    RouteArchive,
    Download: defineDownloadModel(sequelize, RouteArchive),
  };
}
