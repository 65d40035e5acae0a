export interface LocationFix {
  timestampMs: number;
  lat: number;
  lon: number;
  accuracyM: number;
  speedMps?: number;
  headingDeg?: number;
}
