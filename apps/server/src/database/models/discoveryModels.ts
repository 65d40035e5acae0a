import type { Sequelize } from 'sequelize';

export type DiscoveryModels = object;

export function defineDiscoveryModels(_sequelize: Sequelize): DiscoveryModels {
  return {};
}
