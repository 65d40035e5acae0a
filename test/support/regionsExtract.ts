import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { onTestFinished } from 'vitest';

import { writeOsmPbf } from './regionsPbf';

const TRAIL_STEP_DEG = 0.01;

/** A directory that is deleted when the running test ends. */
export function createTemporaryDirectory() {
  const directory = mkdtempSync(path.join(tmpdir(), 'fernmile-test-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  return directory;
}

/** `nodes` are `{ id, position, tags? }`; ways and relations are as the reader reports them. */
function buildBlock({ nodes = [], ways = [], relations = [] }) {
  return {
    nodes: {
      ids: nodes.map(({ id }) => id),
      lonUnits: nodes.map(({ position }) => Math.round(position[0] * 1e7)),
      latUnits: nodes.map(({ position }) => Math.round(position[1] * 1e7)),
      tags: nodes.map(({ tags = {} }) => tags),
    },
    ways: ways.map((way) => ({ tags: {}, ...way })),
    relations,
  };
}

/** Writes one block per argument to a temporary file, and returns its path. */
export function writeExtract(...blocks) {
  const filePath = path.join(createTemporaryDirectory(), 'extract.osm.pbf');
  writeOsmPbf(filePath, blocks.map(buildBlock));
  return filePath;
}

/**
 * A hiking route of ten ways of 1.1 km, running north from 50° N. The extract holds the ways from
 * `firstWay` to `lastWay`, so a narrower range is an extract whose edge cuts the route.
 */
export function buildTrailExtract({
  name = 'Ridge Trail',
  lon = 10,
  firstWay = 1,
  lastWay = 10,
} = {}) {
  const wayIds = Array.from({ length: 10 }, (_value, index) => index + 1);
  const presentIds = wayIds.slice(firstWay - 1, lastWay);
  return {
    nodes: [...presentIds, lastWay + 1].map((id) => ({
      id,
      position: [lon, 50 + id * TRAIL_STEP_DEG],
    })),
    ways: presentIds.map((id) => ({ id, tags: { highway: 'path' }, nodeIds: [id, id + 1] })),
    relations: [
      {
        id: 1,
        tags: { type: 'route', route: 'hiking', name },
        members: wayIds.map((id) => ({ type: 'way', id, role: '' })),
      },
    ],
  };
}
