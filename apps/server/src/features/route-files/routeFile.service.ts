import type { Activity, ExportFormat, ImportedDraft } from '@fernmile/contracts';
import sanitizeFilename from 'sanitize-filename';

import type { ServerContext } from '../../shared/context';
import { cleanText, truncateText } from '../../shared/plainText';
import type { RoutingService } from '../planning';
import { getRouteDetail, type RouteViewer } from '../routes';
import type { RouteFileParser } from './reading/RouteFileParser';
import { serializeGpx } from './writing/gpx.serializer';
import { serializeTcx } from './writing/tcx.serializer';

/** At 3 bytes a character, the name and its extension stay within a file system's 255 bytes. */
const MAX_BASE_NAME_LENGTH = 80;

const EXPORT_FORMATS = {
  gpx: { mediaType: 'application/gpx+xml', serializeRoute: serializeGpx },
  tcx: { mediaType: 'application/vnd.garmin.tcx+xml', serializeRoute: serializeTcx },
};

interface ExportedFile {
  fileName: string;
  mediaType: string;
  content: string;
}

/** Stores nothing: the app saves the draft's geometry with `POST /routes`. */
export async function importRouteFile(
  parser: RouteFileParser,
  routingService: RoutingService,
  { fileBytes, activity }: { fileBytes: Uint8Array; activity: Activity },
): Promise<ImportedDraft> {
  const { title, geometry, gapIndexes } = await parser.parseFile(fileBytes);
  return { ...(await routingService.matchLine({ activity, geometry, gapIndexes })), title };
}

function getBaseName(title: string): string {
  // A bidirectional control could disguise the extension, and a leading dot would hide the file.
  const visibleTitle = truncateText(
    title.replace(/\p{Bidi_Control}/gu, ''),
    MAX_BASE_NAME_LENGTH,
    '',
  );
  return (
    cleanText(sanitizeFilename(visibleTitle, { replacement: ' ' })).replace(/^[. ]+/, '') || 'route'
  );
}

export async function exportRoute(
  context: ServerContext,
  routeId: string,
  viewer: RouteViewer,
  format: ExportFormat,
): Promise<ExportedFile> {
  const route = await getRouteDetail(context, routeId, viewer);
  const { mediaType, serializeRoute } = EXPORT_FORMATS[format];
  return {
    fileName: `${getBaseName(route.title)}.${format}`,
    mediaType,
    content: serializeRoute(route),
  };
}
