import type { CoverageMode, RouteSummary } from '@fernmile/contracts';

/** A complete, verified set of files. Its directory never changes. */
export interface RouteCopy {
  /** Names the directory. */
  copyId: string;
  routeVersion: string;
  byteCount: number;
  tileCount: number;
}

export type DownloadFailure =
  | 'connection'
  | 'interrupted'
  | 'no_space'
  | 'corrupt'
  | 'files_missing'
  | 'too_large'
  | 'limit_reached'
  | 'unavailable'
  | 'signed_out'
  | 'server';

/** A request for a new copy that has not succeeded yet. */
export type Transfer =
  { state: 'queued' | 'downloading' } | { state: 'failed'; failure: DownloadFailure };

export interface DownloadEntry {
  route: RouteSummary;
  shareToken?: string;
  /** The signed-in member made the route, so a signed-out request may not find it. */
  isOwnRoute: boolean;
  coverageMode: CoverageMode;
  /** The newest `updatedAt` that the server has reported. */
  latestVersion: string;
  /** Stays usable while `transfer` runs, and after it fails. */
  copy: RouteCopy | null;
  transfer: Transfer | null;
}

export interface TransferProgress {
  phase: 'packaging' | 'receiving' | 'extracting';
  /** Within the phase. */
  percent: number;
}
