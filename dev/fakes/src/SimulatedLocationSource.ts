import {
  getBearingDeg,
  getCumulativeDistancesM,
  getDestination,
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

/** The heading is measured over this distance to each side. */
const HEADING_SPAN_M = 5;

/** A GPS receiver that travels along a line. Tests and the simulation panel set its public fields. */
export class SimulatedLocationSource implements LocationSource {
  access: LocationAccess = 'precise';
  /** What the user answers in the permission dialog. */
  accessAfterRequest: LocationAccess = 'precise';
  trackingMode: TrackingMode = 'background';
  position: LatLon;
  /** A negative speed travels backward along the line. */
  speedKmh = 15;
  /** To the right of the line. */
  offsetM = 0;
  accuracyM = 5;
  /** Distance along the line of the next fix. */
  distanceM = 0;
  private tracking: TrackingOptions | null = null;
  private line: { points: readonly Position[]; distancesM: Float64Array } | null = null;

  constructor(position: LatLon) {
    this.position = position;
  }

  get isTracking(): boolean {
    return this.tracking !== null;
  }

  followLine(points: readonly Position[], startM: number): void {
    this.line = { points, distancesM: getCumulativeDistancesM(points) };
    this.distanceM = startM;
  }

  /** Reports a fix and moves one second along the line. Call it once a second. */
  emitNextFix(): void {
    if (!this.tracking || !this.line) return;
    const { points, distancesM } = this.line;
    const lineBearingDeg = getBearingDeg(
      getPositionAtDistance(points, distancesM, this.distanceM - HEADING_SPAN_M),
      getPositionAtDistance(points, distancesM, this.distanceM + HEADING_SPAN_M),
    );
    const linePosition = getPositionAtDistance(points, distancesM, this.distanceM);
    this.position = toLatLon(getDestination(linePosition, lineBearingDeg + 90, this.offsetM));
    const velocityMps = this.speedKmh / 3.6;
    this.distanceM += velocityMps;
    this.tracking.onFixes([
      {
        ...this.position,
        timestampMs: Date.now(),
        accuracyM: this.accuracyM,
        speedMps: Math.abs(velocityMps),
        headingDeg: velocityMps < 0 ? (lineBearingDeg + 180) % 360 : lineBearingDeg,
      },
    ]);
  }

  getAccess(): Promise<LocationAccess> {
    return Promise.resolve(this.access);
  }

  requestAccess(): Promise<LocationAccess> {
    if (this.access === 'undetermined' || this.access === 'denied')
      this.access = this.accessAfterRequest;
    return this.getAccess();
  }

  getCurrentPosition(): Promise<LatLon | null> {
    return Promise.resolve(
      this.access === 'precise' || this.access === 'approximate' ? this.position : null,
    );
  }

  startTracking(options: TrackingOptions): Promise<TrackingMode> {
    this.tracking = options;
    return Promise.resolve(this.trackingMode);
  }

  stopTracking(): Promise<void> {
    this.tracking = null;
    return Promise.resolve();
  }
}
