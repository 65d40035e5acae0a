import type { ModelStatic, Sequelize } from 'sequelize';

import { defineRegionModel, type RegionRecord } from './region.model';

export interface RegionModels {
  Region: ModelStatic<RegionRecord>;
}

export function defineRegionModels(sequelize: Sequelize): RegionModels {
  return { Region: defineRegionModel(sequelize) };
}
