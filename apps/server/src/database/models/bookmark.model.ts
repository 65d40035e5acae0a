import {
  DataTypes,
  type InferAttributes,
  type Model,
  type ModelStatic,
  type Sequelize,
} from 'sequelize';

export interface BookmarkRecord extends Model<InferAttributes<BookmarkRecord>> {
  /** The route may no longer exist. */
  routeId: string;
  userId: string;
  /** The link that granted access. Becomes `null` when the link is revoked. */
  shareToken: string | null;
  createdAt: Date;
}

export function defineBookmarkModel(sequelize: Sequelize): ModelStatic<BookmarkRecord> {
  return sequelize.define<BookmarkRecord>('Bookmark', {
    routeId: { type: DataTypes.UUID, primaryKey: true },
    userId: { type: DataTypes.UUID, primaryKey: true },
    shareToken: DataTypes.TEXT,
    createdAt: DataTypes.DATE,
  });
}
