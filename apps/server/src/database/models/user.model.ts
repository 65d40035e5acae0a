import type { Units } from '@fernmile/contracts';
import {
  type CreationOptional,
  DataTypes,
  type InferAttributes,
  type InferCreationAttributes,
  type Model,
  type ModelStatic,
  type Sequelize,
} from 'sequelize';

import { tokenizeSearchText } from '../../shared/searchText';

/** The maker "OpenStreetMap contributors", which owns every signposted route. */
export const CATALOG_MAKER_ID = '00000000-0000-4000-8000-000000000001';

export interface UserRecord extends Model<
  InferAttributes<UserRecord>,
  InferCreationAttributes<UserRecord>
> {
  id: CreationOptional<string>;
  /** `null` for the catalog maker, which cannot sign in. */
  email: string | null;
  displayName: string;
  /** Derived from `displayName` by its setter. */
  nameTokens: CreationOptional<string[]>;
  units: CreationOptional<Units>;
  isModerator: CreationOptional<boolean>;
  createdAt: Date;
}

export function defineUserModel(sequelize: Sequelize): ModelStatic<UserRecord> {
  return sequelize.define<UserRecord>('User', {
    id: { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 },
    email: DataTypes.TEXT,
    displayName: {
      type: DataTypes.TEXT,
      set(displayName: string) {
        this.setDataValue('displayName', displayName);
        this.setDataValue('nameTokens', tokenizeSearchText(displayName));
      },
    },
    nameTokens: DataTypes.ARRAY(DataTypes.TEXT),
    units: DataTypes.TEXT,
    isModerator: DataTypes.BOOLEAN,
    createdAt: DataTypes.DATE,
  });
}
