import type { InvalidFileReason, RoutePoint } from '@fernmile/contracts';

/** What a file contributes to a route. Timestamps and sensor values are never read. */
export interface RouteFile {
  title: string;
  geometry: RoutePoint[];
  /** Each `i` where the step from point `i` to `i + 1` is a gap between two segments. */
  gapIndexes: number[];
}

/** The message is shown to the user. */
export class InvalidFileError extends Error {
  override readonly name = 'InvalidFileError';

  constructor(
    readonly reason: InvalidFileReason,
    message: string,
  ) {
    super(message);
  }
}
