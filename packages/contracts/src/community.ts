import { z } from 'zod';

import { shareTokenSchema, timestampSchema, userTextSchema } from './primitives';
import { createPageSchema } from './queryParameters';
import { routeSummarySchema } from './route';

export const ratingRequestSchema = z.object({ stars: z.int().min(1).max(5) });

export const scoreSchema = routeSummarySchema.pick({ scoreAvg: true, scoreCount: true });
export type Score = z.infer<typeof scoreSchema>;

const bookmarkSchema = z.object({
  routeId: z.string(),
  isAvailable: z.boolean(),
  /** `null` when the route is unavailable. */
  route: routeSummarySchema.nullable(),
  /** The link that grants access, which the app adds to route-scoped calls. */
  shareToken: z.string().nullable(),
  createdAt: timestampSchema,
});
export type Bookmark = z.infer<typeof bookmarkSchema>;

export const bookmarkPageSchema = createPageSchema(bookmarkSchema);

export const shareLinkRequestSchema = z.object({ token: shareTokenSchema });

/** Accepts any text, so that a mistyped link gets the same reply as a revoked one. */
export const shareLinkParamsSchema = z.object({ token: z.string() });

export const shareLinkSchema = z.object({ token: z.string(), url: z.string() });
export type ShareLink = z.infer<typeof shareLinkSchema>;

/** Reply of `GET /routes/:id/share`. */
export const activeShareLinkSchema = z.object({ link: shareLinkSchema.nullable() });

export const makerSchema = z.object({
  id: z.string(),
  displayName: z.string(),
  /** Public routes only. */
  routeCount: z.int(),
  followerCount: z.int(),
  isFollowed: z.boolean(),
  isBlocked: z.boolean(),
});
export type Maker = z.infer<typeof makerSchema>;

/** Reply of `GET /follows` and `GET /blocks`. */
export const makerPageSchema = createPageSchema(makerSchema);

export const REPORT_REASONS = ['dangerous', 'no_access', 'offensive', 'spam', 'other'] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

/** Body of `POST /routes/:id/reports`. */
export const reportRequestSchema = z.object({
  reason: z.enum(REPORT_REASONS),
  comment: userTextSchema.max(1000, 'Keep the comment within 1000 characters').optional(),
});
export type ReportRequest = z.infer<typeof reportRequestSchema>;

/** Body of `PATCH /routes/:id/moderation`, which replies with the route. */
export const moderationRequestSchema = z
  .object({ verified: z.boolean(), isUnpublished: z.boolean() })
  .partial();
export type ModerationRequest = z.infer<typeof moderationRequestSchema>;
