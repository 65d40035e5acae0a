import type { ModelStatic, Sequelize } from 'sequelize';

import {
  defineMapFeatureModel,
  defineMapTileModel,
  type MapFeatureRecord,
  type MapTileRecord,
} from './mapData.model';

export interface OfflineModels {
  MapFeature: ModelStatic<MapFeatureRecord>;
  MapTile: ModelStatic<MapTileRecord>;
}

export function defineOfflineModels(sequelize: Sequelize): OfflineModels {
  return { MapFeature: defineMapFeatureModel(sequelize), MapTile: defineMapTileModel(sequelize) };
}
