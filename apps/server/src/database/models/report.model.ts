import type { ReportReason } from '@fernmile/contracts';
import {
  DataTypes,
  type InferAttributes,
  type Model,
  type ModelStatic,
  type NonAttribute,
  type Sequelize,
} from 'sequelize';

import type { RouteRecord } from './route.model';

/** A member's latest report of a route. */
export interface ReportRecord extends Model<InferAttributes<ReportRecord>> {
  routeId: string;
  userId: string;
  reason: ReportReason;
  comment: string;
  /** The link that the reporter used, which a moderator needs to open a shared route. */
  shareToken: string | null;
  createdAt: Date;
  /** Loaded by `include: 'route'`. */
  route: NonAttribute<RouteRecord>;
}

export function defineReportModel(
  sequelize: Sequelize,
  Route: ModelStatic<RouteRecord>,
): ModelStatic<ReportRecord> {
  const Report = sequelize.define<ReportRecord>('Report', {
    routeId: { type: DataTypes.UUID, primaryKey: true },
    userId: { type: DataTypes.UUID, primaryKey: true },
    reason: DataTypes.TEXT,
    comment: DataTypes.TEXT,
    shareToken: DataTypes.TEXT,
    createdAt: DataTypes.DATE,
  });
  Report.belongsTo(Route, { as: 'route', foreignKey: 'routeId' });
  return Report;
}
