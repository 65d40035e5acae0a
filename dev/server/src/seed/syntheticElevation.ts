import { getDistanceM, type Position } from '@fernmile/geometry';
import type { ElevationSource } from '@fernmile/routing-engine';

const BASE_ELEVATION_M = 3;

/** Round hills near the sample regions' real ones, so that profiles and contours look plausible. */
const HILLS: { center: Position; heightM: number; radiusM: number }[] = [
  // Monaco
  { center: [7.4025, 43.7315], heightM: 420, radiusM: 1600 },
  { center: [7.412, 43.749], heightM: 420, radiusM: 2000 },
  { center: [7.426, 43.759], heightM: 380, radiusM: 1600 },
  { center: [7.4225, 43.731], heightM: 50, radiusM: 450 },
  // Mahé
  { center: [55.442, -4.588], heightM: 400, radiusM: 1900 },
  { center: [55.405, -4.636], heightM: 560, radiusM: 2400 },
  { center: [55.437, -4.645], heightM: 880, radiusM: 3200 },
  { center: [55.478, -4.674], heightM: 620, radiusM: 3100 },
  { center: [55.503, -4.71], heightM: 450, radiusM: 2000 },
  { center: [55.505, -4.765], heightM: 340, radiusM: 2400 },
  // Praslin and La Digue
  { center: [55.703, -4.305], heightM: 280, radiusM: 1900 },
  { center: [55.738, -4.33], heightM: 300, radiusM: 2500 },
  { center: [55.842, -4.358], heightM: 320, radiusM: 1500 },
];

export const SYNTHETIC_ELEVATION: ElevationSource = {
  getElevationM: (lon, lat) =>
    HILLS.reduce((elevationM, { center, heightM, radiusM }) => {
      const radiusShare = Math.min(1, getDistanceM([lon, lat], center) / radiusM);
      return elevationM + (heightM * (1 + Math.cos(Math.PI * radiusShare))) / 2;
    }, BASE_ELEVATION_M),
};
