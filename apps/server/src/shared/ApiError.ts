import {
  type ErrorBody,
  type ErrorCode,
  type ErrorDetails,
  HTTP_STATUS_BY_ERROR_CODE,
} from '@fernmile/contracts';

/** An expected failure of a request. The error handler sends it to the caller unchanged. */
export class ApiError extends Error {
  override readonly name = 'ApiError';

  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: ErrorDetails = {},
  ) {
    super(message);
  }

  get statusCode(): number {
    return HTTP_STATUS_BY_ERROR_CODE[this.code];
  }

  toBody(): ErrorBody {
    return { code: this.code, message: this.message, ...this.details };
  }
}
