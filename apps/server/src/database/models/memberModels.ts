import type { ModelStatic, Sequelize } from 'sequelize';

import { type BookmarkRecord, defineBookmarkModel } from './bookmark.model';
import { defineMakerRelationModel, type MakerRelationRecord } from './makerRelation.model';
import { defineRateLimitCounterModel, type RateLimitCounterRecord } from './rateLimitCounter.model';
import { defineRatingModel, type RatingRecord } from './rating.model';
import { defineReportModel, type ReportRecord } from './report.model';
import { defineRouteModel, type RouteRecord } from './route.model';
import { defineRouteContentModel, type RouteContentRecord } from './routeContent.model';
import { defineSessionModel, type SessionRecord } from './session.model';
import {
  defineShareLinkModel,
  defineUsedShareTokenModel,
  type ShareLinkRecord,
  type UsedShareTokenRecord,
} from './shareLink.model';
import { defineSignInCodeModel, type SignInCodeRecord } from './signInCode.model';
import { defineUserModel, type UserRecord } from './user.model';

export interface MemberModels {
  User: ModelStatic<UserRecord>;
  Session: ModelStatic<SessionRecord>;
  SignInCode: ModelStatic<SignInCodeRecord>;
  RateLimitCounter: ModelStatic<RateLimitCounterRecord>;
  Route: ModelStatic<RouteRecord>;
  RouteContent: ModelStatic<RouteContentRecord>;
  ShareLink: ModelStatic<ShareLinkRecord>;
  UsedShareToken: ModelStatic<UsedShareTokenRecord>;
  Rating: ModelStatic<RatingRecord>;
  Bookmark: ModelStatic<BookmarkRecord>;
  Follow: ModelStatic<MakerRelationRecord>;
  Block: ModelStatic<MakerRelationRecord>;
  Report: ModelStatic<ReportRecord>;
}

export function defineMemberModels(sequelize: Sequelize): MemberModels {
  const User = defineUserModel(sequelize);
  const Route = defineRouteModel(sequelize, User);
  return {
    User,
    Session: defineSessionModel(sequelize),
    SignInCode: defineSignInCodeModel(sequelize),
    RateLimitCounter: defineRateLimitCounterModel(sequelize),
    Route,
    RouteContent: defineRouteContentModel(sequelize),
    ShareLink: defineShareLinkModel(sequelize),
    UsedShareToken: defineUsedShareTokenModel(sequelize),
    Rating: defineRatingModel(sequelize),
    Bookmark: defineBookmarkModel(sequelize),
    Follow: defineMakerRelationModel(sequelize, 'Follow'),
    Block: defineMakerRelationModel(sequelize, 'Block'),
    Report: defineReportModel(sequelize, Route),
  };
}
