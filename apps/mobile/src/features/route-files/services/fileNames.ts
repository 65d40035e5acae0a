import { type ExportFormat, MAX_TITLE_LENGTH } from '@fernmile/contracts';

/** Of 4 bytes at most, these stay under the 255-byte limit of a file name. */
const MAX_NAME_CHARACTER_COUNT = 60;
/** Reserved by a file system, or by the URL that addresses the file. */
const UNSAFE_CHARACTERS = /[\\/:*?"<>|%#[\]{}^`\p{Cc}\p{Cf}\s]+/gu;
const ROUTE_FILE_NAME = /([^/:]+)\.(?:gpx|tcx|kml|kmz)$/i;

export function createExportFileName(title: string, format: ExportFormat): string {
  const safeTitle = title.replace(UNSAFE_CHARACTERS, ' ').replace(/^[. ]+/, '');
  const baseName = [...safeTitle].slice(0, MAX_NAME_CHARACTER_COUNT).join('').trim();
  return `${baseName || 'route'}.${format}`;
}

/** Empty for a name without a route file's extension: Android providers often give only an id. */
export function getTitleFromFileName(fileName: string): string {
  const baseName = ROUTE_FILE_NAME.exec(fileName)?.[1] ?? '';
  return baseName.replaceAll('_', ' ').slice(0, MAX_TITLE_LENGTH);
}
