import type { ModelStatic, Sequelize } from 'sequelize';

import { defineRouteModel, type RouteRecord } from './route.model';
import { defineRouteContentModel, type RouteContentRecord } from './routeContent.model';
import { defineUserModel, type UserRecord } from './user.model';

export interface MemberModels {
  User: ModelStatic<UserRecord>;
  Route: ModelStatic<RouteRecord>;
  RouteContent: ModelStatic<RouteContentRecord>;
}

export function defineMemberModels(sequelize: Sequelize): MemberModels {
  const User = defineUserModel(sequelize);
  return {
    User,
    Route: defineRouteModel(sequelize, User),
    RouteContent: defineRouteContentModel(sequelize),
  };
}
