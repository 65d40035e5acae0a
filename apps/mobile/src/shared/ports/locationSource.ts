import type { Activity } from '@fernmile/contracts';
import type { LatLon } from '@fernmile/geometry';
import type { LocationFix } from '@fernmile/guidance-engine';

/** `denied` can be requested again; `blocked` can be changed only in the system settings. */
export type LocationAccess =
  'undetermined' | 'denied' | 'blocked' | 'services_off' | 'approximate' | 'precise';

/** `foreground` means that the system refused to start background updates. */
export type TrackingMode = 'background' | 'foreground';

export interface TrackingOptions {
  activity: Activity;
  /** Receives each batch in time order, with unknown speed and heading omitted. */
  onFixes: (fixes: LocationFix[]) => void;
}

export interface LocationSource {
  getAccess(): Promise<LocationAccess>;
  /** Shows the system dialog where one can still be shown. */
  requestAccess(): Promise<LocationAccess>;
  /** `null` without access, or when no position arrives in time. */
  getCurrentPosition(): Promise<LatLon | null>;
  startTracking(options: TrackingOptions): Promise<TrackingMode>;
  /** Also stops a task that an earlier process registered. Safe when nothing is tracked. */
  stopTracking(): Promise<void>;
}
