import {
  getCumulativeDistancesM,
  getPositionAtDistance,
  type LatLon,
  type Position,
  toLatLon,
} from '@fernmile/geometry';
import type {
  LocationAccess,
  LocationSource,
  TrackingMode,
  TrackingOptions,
} from '@fernmile/mobile/src/shared/ports';

export class SimulatedLocationSource implements LocationSource {
  access: LocationAccess = 'precise';
  /** What the user answers in the permission dialog. */
  accessAfterRequest: LocationAccess = 'precise';
  position: LatLon;
  speedKmh = 15;
  offsetM = 0;
  /** Supplies the line to follow while tracking. */
  getGuidedLine: () => readonly Position[] | undefined = () => undefined;
  private tracking: TrackingOptions | null = null;
  private distanceM = 0;

  constructor(position: LatLon) {
    this.position = position;
  }

  /** Moves one second along the guided line and reports a fix. Call it once a second. */
  emitNextFix(): void {
    const line = this.getGuidedLine();
    if (!this.tracking || !line) return;
    this.position = toLatLon(
      getPositionAtDistance(line, getCumulativeDistancesM(line), this.distanceM),
    );
    this.distanceM += this.speedKmh / 3.6;
    this.tracking.onFixes([{ ...this.position, timestampMs: Date.now(), accuracyM: 5 }]);
  }

  getAccess(): Promise<LocationAccess> {
    return Promise.resolve(this.access);
  }

  requestAccess(): Promise<LocationAccess> {
    if (this.access === 'undetermined') this.access = this.accessAfterRequest;
    return this.getAccess();
  }

  getCurrentPosition(): Promise<LatLon | null> {
    return Promise.resolve(
      this.access === 'precise' || this.access === 'approximate' ? this.position : null,
    );
  }

  startTracking(options: TrackingOptions): Promise<TrackingMode> {
    this.tracking = options;
    this.distanceM = 0;
    return Promise.resolve('background');
  }

  stopTracking(): Promise<void> {
    this.tracking = null;
    return Promise.resolve();
  }
}
