import type { InvalidFileReason } from '@fernmile/contracts';

import { parseRouteFile } from './parseRouteFile';
import { InvalidFileError, type RouteFile } from './routeFile';

export type ParseResult = RouteFile | { reason: InvalidFileReason; message: string };

/** Returns a refusal as a value, because an error loses its class between threads. */
export function runParseTask(fileBytes: Uint8Array): ParseResult {
  try {
    return parseRouteFile(fileBytes);
  } catch (error) {
    if (!(error instanceof InvalidFileError)) throw error;
    return { reason: error.reason, message: error.message };
  }
}
