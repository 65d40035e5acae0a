import type { Route, RouteDetails } from '@fernmile/contracts';
import {
  type CreationOptional,
  DataTypes,
  type InferAttributes,
  type InferCreationAttributes,
  type Model,
  type ModelStatic,
  type Sequelize,
} from 'sequelize';

export type CatalogContent = RouteDetails &
  Pick<Route, 'title' | 'description' | 'activity' | 'tags' | 'pois'>;

/** What imports compare to recognize a line of an OSM route relation, and changes to it. */
export interface CatalogVersion {
  relationId: string;
  /** The grid cells that the line crosses. */
  cellKeys: number[];
  /** Covers the activity and the horizontal geometry. */
  lineHash: string;
  contentHash: string;
  /** An import with `--mark-verified` has approved this line. */
  isApproved: boolean;
}

/** A line that one region offers to the catalog. Overlapping regions offer competing ones. */
export interface CatalogCandidateRecord
  extends
    CatalogVersion,
    Model<
      InferAttributes<CatalogCandidateRecord>,
      InferCreationAttributes<CatalogCandidateRecord>
    > {
  id: CreationOptional<number>;
  regionId: number;
  distanceM: number;
  /** Neither a section nor a stage. */
  isWholeRoute: boolean;
  content: CatalogContent;
}

/** The version that a catalog route shows. It outlives regions, so that the route keeps its id. */
export interface CatalogEntryRecord
  extends
    CatalogVersion,
    Model<InferAttributes<CatalogEntryRecord>, InferCreationAttributes<CatalogEntryRecord>> {
  routeId: string;
  /** No region offers the line any more. */
  isWithdrawn: boolean;
}

const VERSION_COLUMNS = {
  relationId: DataTypes.BIGINT,
  cellKeys: DataTypes.JSON,
  lineHash: DataTypes.TEXT,
  contentHash: DataTypes.TEXT,
  isApproved: DataTypes.BOOLEAN,
};

export function defineCatalogCandidateModel(
  sequelize: Sequelize,
): ModelStatic<CatalogCandidateRecord> {
  return sequelize.define<CatalogCandidateRecord>('CatalogCandidate', {
    ...VERSION_COLUMNS,
    id: { type: DataTypes.INTEGER, primaryKey: true, autoIncrement: true },
    regionId: DataTypes.INTEGER,
    distanceM: DataTypes.INTEGER,
    isWholeRoute: DataTypes.BOOLEAN,
    content: DataTypes.JSON,
  });
}

export function defineCatalogEntryModel(sequelize: Sequelize): ModelStatic<CatalogEntryRecord> {
  return sequelize.define<CatalogEntryRecord>('CatalogEntry', {
    ...VERSION_COLUMNS,
    routeId: { type: DataTypes.UUID, primaryKey: true },
    isWithdrawn: DataTypes.BOOLEAN,
  });
}
