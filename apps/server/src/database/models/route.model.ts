import type { Activity, Preference, RouteSource, RouteTag, Visibility } from '@fernmile/contracts';
import type { BoundingBox } from '@fernmile/geometry';
import type { MultiLineString } from 'geojson';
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

import { tokenizeSearchText } from '../../shared/searchText';
import type { UserRecord } from './user.model';

/** The columns that lists and filters read. The large values are in `RouteContent`. */
export interface RouteRecord extends Model<
  InferAttributes<RouteRecord>,
  InferCreationAttributes<RouteRecord>
> {
  id: string;
  ownerId: string;
  title: string;
  /** Derived from `title` by its setter. */
  titleTokens: CreationOptional<string[]>;
  description: string;
  /** Derived from `description` by its setter. */
  descriptionTokens: CreationOptional<string[]>;
  activity: Activity;
  preference: Preference;
  visibility: Visibility;
  source: RouteSource;
  verified: CreationOptional<boolean>;
  isUnpublished: CreationOptional<boolean>;
  distanceM: number;
  durationS: number;
  ascentM: number | null;
  descentM: number | null;
  isLoop: boolean;
  tags: RouteTag[];
  scoreSum: CreationOptional<number>;
  scoreCount: CreationOptional<number>;
  startLon: number;
  startLat: number;
  bbox: BoundingBox;
  /** Simplified line for spatial queries, split at the antimeridian. Not loaded by default. */
  line: MultiLineString;
  createdAt: Date;
  updatedAt: Date;
  /** Loaded by the default scope, with `id` and `displayName` only. */
  owner: NonAttribute<Pick<UserRecord, 'id' | 'displayName'>>;
}

export function defineRouteModel(
  sequelize: Sequelize,
  User: ModelStatic<UserRecord>,
): ModelStatic<RouteRecord> {
  const Route = sequelize.define<RouteRecord>('Route', {
    id: { type: DataTypes.UUID, primaryKey: true },
    ownerId: DataTypes.UUID,
    title: {
      type: DataTypes.TEXT,
      set(title: string) {
        // The tokens are not loaded by default, so setting them would always count as a change.
        if (title === this.title) return;
        this.setDataValue('title', title);
        this.setDataValue('titleTokens', tokenizeSearchText(title));
      },
    },
    titleTokens: DataTypes.ARRAY(DataTypes.TEXT),
    description: {
      type: DataTypes.TEXT,
      set(description: string) {
        if (description === this.description) return;
        this.setDataValue('description', description);
        this.setDataValue('descriptionTokens', tokenizeSearchText(description));
      },
    },
    descriptionTokens: DataTypes.ARRAY(DataTypes.TEXT),
    activity: DataTypes.TEXT,
    preference: DataTypes.TEXT,
    visibility: DataTypes.TEXT,
    source: DataTypes.TEXT,
    verified: { type: DataTypes.BOOLEAN, defaultValue: false },
    isUnpublished: { type: DataTypes.BOOLEAN, defaultValue: false },
    distanceM: DataTypes.INTEGER,
    durationS: DataTypes.INTEGER,
    ascentM: DataTypes.INTEGER,
    descentM: DataTypes.INTEGER,
    isLoop: DataTypes.BOOLEAN,
    tags: DataTypes.ARRAY(DataTypes.TEXT),
    scoreSum: { type: DataTypes.INTEGER, defaultValue: 0 },
    scoreCount: { type: DataTypes.INTEGER, defaultValue: 0 },
    startLon: DataTypes.DOUBLE,
    startLat: DataTypes.DOUBLE,
    bbox: DataTypes.ARRAY(DataTypes.DOUBLE),
    line: DataTypes.GEOMETRY('MultiLineString', 4326),
    createdAt: DataTypes.DATE,
    updatedAt: DataTypes.DATE,
  });
  const owner = Route.belongsTo(User, { as: 'owner', foreignKey: 'ownerId' });
  Route.addScope('defaultScope', {
    attributes: { exclude: ['line', 'titleTokens', 'descriptionTokens'] },
    include: [{ association: owner, attributes: ['id', 'displayName'], required: true }],
  });
  return Route;
}
