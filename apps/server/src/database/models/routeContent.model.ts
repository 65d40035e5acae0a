import type {
  Hazard,
  Instruction,
  Poi,
  RoutePoint,
  RouteSection,
  SurfaceShare,
  Waypoint,
} from '@fernmile/contracts';
import {
  DataTypes,
  type InferAttributes,
  type InferCreationAttributes,
  type Model,
  type ModelStatic,
  type Sequelize,
} from 'sequelize';

/** A route's large values, which are always read and replaced together. */
export interface RouteContentRecord extends Model<
  InferAttributes<RouteContentRecord>,
  InferCreationAttributes<RouteContentRecord>
> {
  routeId: string;
  geometry: RoutePoint[];
  waypoints: Waypoint[];
  instructions: Instruction[];
  pois: Poi[];
  hazards: Hazard[];
  surfaces: SurfaceShare[];
  oneWaySections: RouteSection[];
}

export function defineRouteContentModel(sequelize: Sequelize): ModelStatic<RouteContentRecord> {
  return sequelize.define<RouteContentRecord>('RouteContent', {
    routeId: { type: DataTypes.UUID, primaryKey: true },
    geometry: DataTypes.JSON,
    waypoints: DataTypes.JSON,
    instructions: DataTypes.JSON,
    pois: DataTypes.JSON,
    hazards: DataTypes.JSON,
    surfaces: DataTypes.JSON,
    oneWaySections: DataTypes.JSON,
  });
}
