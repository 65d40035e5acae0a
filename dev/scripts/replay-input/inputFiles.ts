import { readFile } from 'node:fs/promises';

import { MAX_LOOP_GAP_M, type RoutePoint, routeSchema } from '@fernmile/contracts';
import { getDistanceM, getLineLengthM } from '@fernmile/geometry';
import {
  type GuidanceRoute,
  type LocationFix,
  prepareGuidanceRoute,
} from '@fernmile/guidance-engine';
import { z } from 'zod';

import { OperatorError } from '../../../apps/server/src/shared/OperatorError';
import { ASSUMED_ACCURACY_M, parseGpxRecording } from './gpxRecording';

const { activity, instructions, hazards } = routeSchema.shape;

/** Only what guidance reads, so that a route can also be written by hand. */
const routeFileSchema = z.object({
  activity: activity.default('walk'),
  geometry: z
    .array(
      z
        .tuple([z.number(), z.number(), z.number().nullish()])
        .transform(([lon, lat, elevationM]): RoutePoint => [lon, lat, elevationM ?? null]),
    )
    .min(2),
  isLoop: z.boolean().optional(),
  distanceM: z.number().optional(),
  durationS: z.number().optional(),
  instructions: z
    .array(
      instructions.element.omit({ text: true }).extend({
        index: z.int().optional(),
        atDistanceM: z.number(),
        nodeRef: z.coerce.string().optional(),
        nextNodeRef: z.coerce.string().optional(),
      }),
    )
    .default([]),
  hazards: z
    .array(hazards.element.extend({ atDistanceM: z.number(), lengthM: z.number().default(0) }))
    .default([]),
});

/** JSON stores `NaN` as `null`. */
const measurementSchema = z
  .number()
  .nullable()
  .transform((value) => value ?? NaN);
const optionalMeasurementSchema = z
  .number()
  .nullish()
  .transform((value) => value ?? undefined);

/** Values are not range-checked, because dealing with wrong ones is the engine's job. */
const fixesFileSchema = z.array(
  z.object({
    timestampMs: measurementSchema,
    lat: measurementSchema,
    lon: measurementSchema,
    accuracyM: optionalMeasurementSchema.transform((value) => value ?? ASSUMED_ACCURACY_M),
    speedMps: optionalMeasurementSchema,
    headingDeg: optionalMeasurementSchema,
  }),
);

/** Reads `null` as an absent value. */
function parseJson(text: string): unknown {
  return JSON.parse(text, (_key, value: unknown) => value ?? undefined);
}

function describeError(error: unknown): string {
  if (!(error instanceof z.ZodError)) return error instanceof Error ? error.message : String(error);
  const [{ path, message }] = error.issues;
  return path.length > 0 ? `${path.join('.')}: ${message}` : message;
}

async function readInputFile<Content>(
  filePath: string,
  parseText: (text: string) => Content,
): Promise<Content> {
  try {
    return parseText((await readFile(filePath, 'utf8')).trim());
  } catch (error) {
    throw new OperatorError(`Cannot read ${filePath}: ${describeError(error)}`);
  }
}

export function readRouteFile(filePath: string): Promise<GuidanceRoute> {
  return readInputFile(filePath, (text) => {
    const route = routeFileSchema.parse(parseJson(text));
    const { geometry } = route;
    return prepareGuidanceRoute({
      ...route,
      isLoop:
        route.isLoop ?? getDistanceM(geometry[0], geometry[geometry.length - 1]) <= MAX_LOOP_GAP_M,
      distanceM: route.distanceM ?? getLineLengthM(geometry),
      instructions: route.instructions.map((instruction, index) => ({ index, ...instruction })),
    });
  });
}

export function readFixesFile(filePath: string, assumedSpeedMps: number): Promise<LocationFix[]> {
  return readInputFile(filePath, (text) => {
    if (!text.startsWith('<')) return fixesFileSchema.parse(JSON.parse(text));
    const fixes = parseGpxRecording(text, assumedSpeedMps);
    if (fixes.length === 0) throw new Error('it has no trkpt or rtept elements');
    return fixes;
  });
}
