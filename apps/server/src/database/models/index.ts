import type { Sequelize } from 'sequelize';

import { defineDiscoveryModels, type DiscoveryModels } from './discoveryModels';
import { defineMemberModels, type MemberModels } from './memberModels';
import { defineOfflineModels, type OfflineModels } from './offlineModels';
import { defineRegionModels, type RegionModels } from './regionModels';

export type Models = MemberModels & RegionModels & DiscoveryModels & OfflineModels;

export function defineModels(sequelize: Sequelize): Models {
  return {
    ...defineMemberModels(sequelize),
    ...defineRegionModels(sequelize),
    ...defineDiscoveryModels(sequelize),
    ...defineOfflineModels(sequelize),
  };
}
