import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { afterAll, describe, expect, it } from 'vitest';

import { simulateTrace } from '../../packages/guidance-engine/src/testing/simulateTrace';
import { buildRoute } from '../../test/support/routeFixtures';
import { readFixesFile, readRouteFile } from './replay-input/inputFiles';

const inputDirectory = await mkdtemp(path.join(tmpdir(), 'replay-'));
const route = buildRoute();

afterAll(() => rm(inputDirectory, { recursive: true }));

async function writeInputFile(fileName, content) {
  const filePath = path.join(inputDirectory, fileName);
  await writeFile(filePath, typeof content === 'string' ? content : JSON.stringify(content));
  return filePath;
}

function buildGpx(pointElements) {
  return `<?xml version="1.0"?>\r\n<gpx><metadata><time>2020-01-01T00:00:00Z</time></metadata><trk><trkseg>${pointElements}</trkseg></trk></gpx>`;
}

it('prints one JSON line for each fix', async () => {
  const fixes = simulateTrace(route.geometry, { speedKmh: 60 });
  const inputPaths = [
    await writeInputFile('route.json', route),
    await writeInputFile('fixes.json', fixes),
  ];

  const { stdout } = await promisify(execFile)('npm', [
    'run',
    '--silent',
    'replay',
    '--',
    ...inputPaths,
  ]);

  const steps = stdout
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  expect(steps).toHaveLength(fixes.length);
  expect(steps[0]).toEqual({
    timestampMs: 0,
    state: 'active',
    progressM: expect.closeTo(0),
    announcements: [],
  });
  expect(steps.flatMap((step) => step.announcements)[0]).toEqual({
    announcementType: 'instruction',
    instructionIndex: 1,
    distanceM: expect.any(Number),
    text: expect.stringMatching(/^In \d+ meters, turn right onto Schlossweg\.$/),
  });
  expect(steps.at(-1)).toMatchObject({ state: 'finished', progressM: expect.closeTo(2000) });
});

describe('route file', () => {
  it('needs only a line', async () => {
    const filePath = await writeInputFile('line.json', {
      geometry: [
        [9.5, 47.1],
        [9.5, 47.11],
      ],
    });

    expect((await readRouteFile(filePath)).lengthM).toBeCloseTo(1112, 0);
  });

  it('names the file and the invalid field', async () => {
    const filePath = await writeInputFile('invalid.json', {
      ...route,
      geometry: [
        [9.5, 'north'],
        [9.5, 47],
      ],
    });

    await expect(readRouteFile(filePath)).rejects.toThrow(
      /invalid\.json: geometry\.0\.1: .*expected number/,
    );
  });
});

describe('fixes file', () => {
  it('reads a null speed and heading as unknown', async () => {
    const fix = { timestampMs: 0, lat: 47, lon: 9, accuracyM: 5 };
    const filePath = await writeInputFile('nulls.json', [
      { ...fix, speedMps: null, headingDeg: null },
    ]);

    expect(await readFixesFile(filePath, 1)).toEqual([fix]);
  });

  it('leaves a fix with a null coordinate for the engine to ignore', async () => {
    const filePath = await writeInputFile('nan.json', [{ timestampMs: 0, lat: null, lon: 9 }]);

    expect(await readFixesFile(filePath, 1)).toEqual([
      { timestampMs: 0, lat: NaN, lon: 9, accuracyM: 8 },
    ]);
  });

  it('reads the times of a GPX recording that has a byte order mark and no extension', async () => {
    const gpxText = buildGpx(
      `<trkpt lat="47" lon="9"><time>\n1970-01-01T00:00:05Z</time></trkpt><trkpt lat="47.001" lon="9"><time>1970-01-01T01:00:09+01:00</time></trkpt>`,
    );

    const fixes = await readFixesFile(await writeInputFile('recording', `\uFEFF${gpxText}`), 1);

    expect(fixes).toMatchObject([
      { timestampMs: 5000, lat: 47 },
      { timestampMs: 9000, lat: 47.001 },
    ]);
  });

  it('passes GPX points without a time at the assumed speed', async () => {
    const filePath = await writeInputFile(
      'plan.gpx',
      buildGpx('<trkpt lat="47" lon="9"/><trkpt lat="47.001" lon="9"/>'),
    );

    const fixes = await readFixesFile(filePath, 10);

    expect(fixes.map((fix) => fix.timestampMs)).toEqual([0, 11_120]);
  });

  it('says that a GPX file has no points', async () => {
    const filePath = await writeInputFile('empty.gpx', buildGpx(''));

    await expect(readFixesFile(filePath, 1)).rejects.toThrow(
      'empty.gpx: it has no trkpt or rtept elements',
    );
  });
});
