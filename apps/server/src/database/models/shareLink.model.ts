import {
  DataTypes,
  type InferAttributes,
  type Model,
  type ModelStatic,
  type Sequelize,
} from 'sequelize';

/** A route's one active link. Revoking it deletes the row. */
export interface ShareLinkRecord extends Model<InferAttributes<ShareLinkRecord>> {
  token: string;
  routeId: string;
  createdAt: Date;
}

/** Outlives its link, route and account, so that nobody can point an old link at another route. */
export interface UsedShareTokenRecord extends Model<InferAttributes<UsedShareTokenRecord>> {
  tokenHash: string;
}

export function defineShareLinkModel(sequelize: Sequelize): ModelStatic<ShareLinkRecord> {
  return sequelize.define<ShareLinkRecord>('ShareLink', {
    token: { type: DataTypes.TEXT, primaryKey: true },
    routeId: DataTypes.UUID,
    createdAt: DataTypes.DATE,
  });
}

export function defineUsedShareTokenModel(sequelize: Sequelize): ModelStatic<UsedShareTokenRecord> {
  return sequelize.define<UsedShareTokenRecord>('UsedShareToken', {
    tokenHash: { type: DataTypes.TEXT, primaryKey: true },
  });
}
