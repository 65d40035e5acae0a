import { MAX_IMPORT_POINT_COUNT } from '@fernmile/contracts';

import { ApiError } from '../../shared/ApiError';

/**
 * A `preValidation` hook for endpoints with a large body limit. zod reports every invalid element
 * before it checks a list's length, and for millions of elements that would exhaust the memory.
 */
export function rejectOversizedLists(
  { body }: { body: unknown },
  _reply: unknown,
  done: () => void,
): void {
  const fields = typeof body === 'object' && !Array.isArray(body) ? (body ?? {}) : {};
  for (const [name, value] of Object.entries(fields)) {
    if (Array.isArray(value) && value.length > MAX_IMPORT_POINT_COUNT) {
      throw new ApiError(
        'invalid_request',
        `Invalid body field "${name}": Expected at most ${MAX_IMPORT_POINT_COUNT} elements`,
      );
    }
  }
  done();
}
