import { z } from 'zod';

/** Every error code of the API, with its HTTP status. */
export const HTTP_STATUS_BY_ERROR_CODE = {
  invalid_request: 400,
  incorrect_code: 400,
  expired_code: 400,
  unauthorized: 401,
  forbidden: 403,
  not_found: 404,
  /** Not `not_found`, which makes the app delete its download of the route. */
  unknown_endpoint: 404,
  conflict: 409,
  payload_too_large: 413,
  unsupported_media_type: 415,
  outside_coverage: 422,
  different_regions: 422,
  no_way_nearby: 422,
  no_connection: 422,
  repeated_waypoint: 422,
  no_round_trip: 422,
  invalid_file: 422,
  download_too_large: 422,
  download_limit_reached: 422,
  rate_limited: 429,
  internal_error: 500,
  mail_unavailable: 503,
  service_unavailable: 503,
} as const;
export type ErrorCode = keyof typeof HTTP_STATUS_BY_ERROR_CODE;

const ERROR_CODES = Object.keys(HTTP_STATUS_BY_ERROR_CODE) as ErrorCode[];

export const errorBodySchema = z.object({
  code: z.enum(ERROR_CODES),
  message: z.string(),
  /** Planning errors: the failed leg, which runs from waypoint `legIndex` to `legIndex + 1`. */
  legIndex: z.int().optional(),
  /** Planning errors that one waypoint causes. */
  waypointIndex: z.int().optional(),
  /** `invalid_file` only: the machine-readable cause. */
  reason: z.string().optional(),
  /** `rate_limited` only. */
  retryAfterS: z.int().optional(),
});
export type ErrorBody = z.infer<typeof errorBodySchema>;
export type ErrorDetails = Omit<ErrorBody, 'code' | 'message'>;
