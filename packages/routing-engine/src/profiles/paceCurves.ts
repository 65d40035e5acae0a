/** Time per meter relative to level ground, by ascending gradient. Linear between the points. */
export type PaceCurve = readonly (readonly [gradient: number, paceFactor: number])[];

/** About 400 m of ascent an hour on mountain paths, as on Alpine signposts. */
export const WALKING_PACE: PaceCurve = [
  [-1, 7],
  [-0.4, 2.6],
  [-0.2, 1.35],
  [-0.07, 0.93],
  [0, 1],
  [0.05, 1.12],
  [0.1, 1.4],
  [0.2, 2.3],
  [1, 11],
];

/** About 500 m of ascent an hour. Steep descents are slow again because of braking. */
export const ROLLING_PACE: PaceCurve = [
  [-0.5, 6],
  [-0.22, 1.4],
  [-0.12, 0.62],
  [-0.05, 0.6],
  [0, 1],
  [0.03, 1.35],
  [0.06, 2.15],
  [0.1, 3.4],
  [0.5, 19],
];

export const MOTORIZED_PACE: PaceCurve = [
  [-0.25, 2],
  [-0.04, 1],
  [0.04, 1],
  [0.25, 2],
];

function interpolatePace(curve: PaceCurve, gradient: number): number {
  if (gradient <= curve[0][0]) return curve[0][1];
  for (let index = 1; index < curve.length; index++) {
    const upper = curve[index];
    if (gradient > upper[0]) continue;
    const lower = curve[index - 1];
    return lower[1] + ((upper[1] - lower[1]) * (gradient - lower[0])) / (upper[0] - lower[0]);
  }
  return curve[curve.length - 1][1];
}

/** Mean pace factor of a section, taking its rises and falls to be equally steep. */
export function getPaceFactor(
  curve: PaceCurve | undefined,
  lengthM: number,
  ascentM: number,
  descentM: number,
): number {
  const verticalM = ascentM + descentM;
  if (!curve || verticalM === 0) return 1;
  const gradient = verticalM / lengthM;
  const uphillSum = ascentM > 0 ? ascentM * interpolatePace(curve, gradient) : 0;
  const downhillSum = descentM > 0 ? descentM * interpolatePace(curve, -gradient) : 0;
  return (uphillSum + downhillSum) / verticalM;
}
