import {
  type InvalidFileReason,
  MAX_IMPORT_BYTES,
  MAX_IMPORT_POINT_COUNT,
} from '@fernmile/contracts';

import { getErrorMessage, hasErrorCode } from '../../../shared/api';
import { formatBytes, formatInteger } from '../../../shared/format';

export const UNREADABLE_FILE_MESSAGE =
  'Fernmile could not open this file. Save it to your phone, then choose it here.';
export const OVERSIZED_FILE_MESSAGE = `This file is larger than ${formatBytes(MAX_IMPORT_BYTES)}. Export a shorter or simplified track.`;
const DAMAGED_FILE_MESSAGE = 'This file is damaged or incomplete. Download or export it again.';

const INVALID_FILE_MESSAGES: Record<string, string | undefined> = {
  empty: 'This file is empty. Download or export it again.',
  unsupported_format: 'This is not a GPX, TCX or KML file. Export the route as GPX.',
  unsupported_archive:
    'This archive must hold exactly one GPX, TCX or KML file. Unpack it and choose one, or export the route as GPX.',
  damaged_archive: DAMAGED_FILE_MESSAGE,
  too_large: OVERSIZED_FILE_MESSAGE,
  malformed_xml: DAMAGED_FILE_MESSAGE,
  unsafe_xml: 'This file has content that Fernmile cannot read safely. Export it again as GPX.',
  no_line: 'This file has no track or route to follow. It may hold only separate places.',
  invalid_coordinate: 'This file has a point with an impossible latitude or longitude.',
  too_many_points: `This track has more than ${formatInteger(MAX_IMPORT_POINT_COUNT)} points. Export a shorter or simplified one.`,
} satisfies Record<InvalidFileReason, string>;

export function getImportErrorMessage(error: unknown): string {
  const reason = hasErrorCode(error, 'invalid_file') ? error.details.reason : undefined;
  return getErrorMessage(error, {
    invalid_file: INVALID_FILE_MESSAGES[reason ?? ''] ?? 'Fernmile could not read this file.',
    invalid_request:
      'This track is too short to follow, or impossibly long. Check it for stray points.',
    payload_too_large: OVERSIZED_FILE_MESSAGE,
    unreachable: 'Importing needs a connection. Check your network and try again.',
  });
}
