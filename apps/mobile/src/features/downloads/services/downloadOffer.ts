import {
  type CoverageMode,
  DOWNLOAD_MARGIN_M,
  type DownloadEstimate,
  MAX_DOWNLOAD_BYTES,
  MAX_DOWNLOAD_COUNT,
  type Units,
} from '@fernmile/contracts';

import { formatBytes, formatDistance } from '../../../shared/format';
import type { FileStore } from '../../../shared/ports';
import { FAILURE_MESSAGES } from './downloadTexts';
import { getMissingBytes } from './receiveArchive';

const SIZE_LIMIT = `${formatBytes(MAX_DOWNLOAD_BYTES)} limit`;

const COVERAGE_WARNINGS = {
  full: [],
  partial: ['Part of this route is outside our map. You’ll have the line and directions there.'],
  none: ['We have no offline map for this area. The route downloads without a map.'],
};

/** The whole bounding box, unless that exceeds the size limit. */
export function selectCoverageMode(estimate: DownloadEstimate): CoverageMode {
  return estimate.bbox.bytes > MAX_DOWNLOAD_BYTES ? 'corridor' : 'bbox';
}

/** Why the download cannot start, or `null`. */
export function findRefusal(
  estimate: DownloadEstimate,
  downloadCount: number,
  fileStore: FileStore,
): string | null {
  const size = estimate[selectCoverageMode(estimate)];
  if (size.bytes > MAX_DOWNLOAD_BYTES) {
    return `This route is too long to download: even a map along the line is over the ${SIZE_LIMIT}.`;
  }
  if (downloadCount >= MAX_DOWNLOAD_COUNT) return FAILURE_MESSAGES.limit_reached;
  const missingBytes = getMissingBytes(fileStore, size);
  if (missingBytes === 0) return null;
  return `There isn’t enough space on this phone. Free up ${formatBytes(missingBytes)} first.`;
}

/** How the download differs from a full map around the route. */
export function listWarnings(estimate: DownloadEstimate, units: Units): string[] {
  const coverageWarnings = COVERAGE_WARNINGS[estimate.mapCoverage];
  if (selectCoverageMode(estimate) === 'bbox') return coverageWarnings;
  const margin = formatDistance(DOWNLOAD_MARGIN_M, units);
  return [
    `The whole area needs ${formatBytes(estimate.bbox.bytes)}, which is over the ${SIZE_LIMIT}. You can get the map within ${margin} of the route instead.`,
    ...coverageWarnings,
  ];
}
