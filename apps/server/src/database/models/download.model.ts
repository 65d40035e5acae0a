import type { CoverageMode, Download } from '@fernmile/contracts';
import {
  type CreationOptional,
  DataTypes,
  type InferAttributes,
  type InferCreationAttributes,
  type Model,
  type ModelStatic,
  type NonAttribute,
  type Sequelize,
} from 'sequelize';

/** One packaged version of a route. Every member who downloads that version shares it. */
export interface RouteArchiveRecord extends Model<
  InferAttributes<RouteArchiveRecord>,
  InferCreationAttributes<RouteArchiveRecord>
> {
  id: CreationOptional<string>;
  routeId: string;
  /** Hash of everything that decides the archive's content. */
  contentKey: string;
  routeVersion: Date;
  coverageMode: CoverageMode;
  /** An `expired` archive has no file, and is packaged again on request. */
  state: 'queued' | 'packaging' | 'ready' | 'failed' | 'expired';
  progressPercent: number;
  bytes: number;
  tileCount: number;
  failureCode: Download['failureCode'];
  attemptCount: number;
  /** The attempt that may change this row while it is `packaging`. */
  attemptId: string | null;
  heartbeatAt: Date;
  requestedAt: Date;
}

export interface DownloadRecord extends Model<
  InferAttributes<DownloadRecord>,
  InferCreationAttributes<DownloadRecord>
> {
  userId: string;
  routeId: string;
  archiveId: string;
  /** Set only when this link is what grants access. Revoking the link deletes the download. */
  shareToken: string | null;
  createdAt: Date;
  /** Loaded by the default scope. */
  archive: NonAttribute<RouteArchiveRecord>;
}

export function defineRouteArchiveModel(sequelize: Sequelize): ModelStatic<RouteArchiveRecord> {
  return sequelize.define<RouteArchiveRecord>('RouteArchive', {
    id: { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 },
    routeId: DataTypes.UUID,
    contentKey: DataTypes.TEXT,
    routeVersion: DataTypes.DATE,
    coverageMode: DataTypes.TEXT,
    state: DataTypes.TEXT,
    progressPercent: DataTypes.INTEGER,
    bytes: DataTypes.INTEGER,
    tileCount: DataTypes.INTEGER,
    failureCode: DataTypes.TEXT,
    attemptCount: DataTypes.INTEGER,
    attemptId: DataTypes.UUID,
    heartbeatAt: DataTypes.DATE,
    requestedAt: DataTypes.DATE,
  });
}

export function defineDownloadModel(
  sequelize: Sequelize,
  RouteArchive: ModelStatic<RouteArchiveRecord>,
): ModelStatic<DownloadRecord> {
  const Download = sequelize.define<DownloadRecord>('Download', {
    userId: { type: DataTypes.UUID, primaryKey: true },
    routeId: { type: DataTypes.UUID, primaryKey: true },
    archiveId: DataTypes.UUID,
    shareToken: DataTypes.TEXT,
    createdAt: DataTypes.DATE,
  });
  const archive = Download.belongsTo(RouteArchive, { as: 'archive', foreignKey: 'archiveId' });
  Download.addScope('defaultScope', { include: [{ association: archive, required: true }] });
  return Download;
}
