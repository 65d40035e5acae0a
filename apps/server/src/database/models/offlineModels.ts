import type { Sequelize } from 'sequelize';

export type OfflineModels = object;

export function defineOfflineModels(_sequelize: Sequelize): OfflineModels {
  return {};
}
