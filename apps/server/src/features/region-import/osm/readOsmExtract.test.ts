import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { describe, expect, it } from 'vitest';

import { writeExtract } from '../../../../../../test/support/regionsExtract';
import { writeOsmPbf } from '../../../../../../test/support/regionsPbf';
import { readOsmExtract } from './readOsmExtract';

const MONACO_PATH = path.join(
  import.meta.dirname,
  '../../../../../../dev/sample-data/monaco.osm.pbf',
);
const PATH_TAGS = { highway: 'path' };

async function readFeatures(filePath) {
  const features = { nodes: [], ways: [], areas: [], relations: [] };
  await readOsmExtract(filePath, [
    {
      handleNode: (node) => features.nodes.push(node),
      handleWay: (way) => features.ways.push(way),
      handleArea: (area) => features.areas.push(area),
      handleRelation: (relation) => features.relations.push(relation),
    },
  ]);
  return features;
}

/** Four nodes around the origin, with ids from `firstId`. */
function buildSquare(firstId, size) {
  const corners = [
    [-size, -size],
    [size, -size],
    [size, size],
    [-size, size],
  ];
  return corners.map((position, index) => ({ id: firstId + index, position }));
}

/** Each member is `[role, nodeIds]`. Returns the node ids of the polygons' rings. */
async function readMultipolygon(members) {
  const filePath = writeExtract({
    nodes: [
      ...buildSquare(1, 4),
      ...buildSquare(11, 3),
      ...buildSquare(21, 2),
      ...buildSquare(31, 1),
    ],
    ways: members.map(([, nodeIds], id) => ({ id, nodeIds })),
    relations: [
      {
        id: 1,
        tags: { type: 'multipolygon' },
        members: members.map(([role], id) => ({ type: 'way', id, role })),
      },
    ],
  });
  const { areas } = await readFeatures(filePath);
  return areas.flatMap(({ polygons }) =>
    polygons.map((rings) => rings.map(({ nodeIds }) => nodeIds)),
  );
}

describe('features', () => {
  it('reads every relation of a real extract', async () => {
    expect((await readFeatures(MONACO_PATH)).relations).toHaveLength(99);
  });

  it('reads uncompressed blocks with plain nodes, as osmium can write them', async () => {
    const filePath = path.join(import.meta.dirname, 'testing/uncompressed-plain-nodes.osm.pbf');

    expect(await readFeatures(filePath)).toMatchObject({
      nodes: [{ id: 1, tags: { amenity: 'bench' }, position: [-63.5, -4.25] }],
      ways: [
        {
          id: 3,
          positions: [
            [-63.5, -4.25],
            [-63.4, -4.25],
          ],
        },
      ],
    });
  });

  it.each([
    ['above 32 bits', [2 ** 33, 2 ** 33 + 1, 2 ** 34]],
    ['that are unsorted', [30, 10, 20]],
    ['that are negative', [-1, -2, -3]],
  ])('resolves node ids %s', async (_description, nodeIds) => {
    const nodes = nodeIds.map((id, index) => ({ id, position: [index, 47.1234567] }));

    const { ways } = await readFeatures(
      writeExtract({ nodes, ways: [{ id: 1, tags: PATH_TAGS, nodeIds }] }),
    );

    expect(ways[0].positions).toEqual(nodes.map(({ position }) => position));
  });

  it('gives a missing node no position', async () => {
    const filePath = writeExtract({
      nodes: [{ id: 1, position: [9, 47] }],
      ways: [{ id: 1, tags: PATH_TAGS, nodeIds: [1, 2] }],
    });

    expect((await readFeatures(filePath)).ways[0].positions).toEqual([[9, 47], null]);
  });

  it('reports progress up to the end of the file', async () => {
    const reports = [];

    await readOsmExtract(MONACO_PATH, [], (progress) => reports.push(progress));

    expect(reports[0]).toBeLessThan(1);
    expect(reports.at(-1)).toBe(1);
  });
});

describe('multipolygons', () => {
  it('joins unordered and reversed ways into a ring', async () => {
    const polygons = await readMultipolygon([
      ['outer', [1, 2]],
      ['outer', [1, 4, 3]],
      ['outer', [2, 3]],
    ]);

    expect(polygons).toEqual([[[1, 2, 3, 4, 1]]]);
  });

  it('gives each hole to the innermost ring around it', async () => {
    const [lake, island, pond, islet] = [1, 11, 21, 31].map((id) => [
      id,
      id + 1,
      id + 2,
      id + 3,
      id,
    ]);

    const polygons = await readMultipolygon([
      ['outer', lake],
      ['outer', pond],
      ['inner', islet],
      ['inner', island],
    ]);

    expect(polygons).toEqual([
      [pond, islet],
      [lake, island],
    ]);
  });

  it('omits a ring that the extract cuts', async () => {
    expect(
      await readMultipolygon([
        ['outer', [1, 2, 3]],
        ['outer', [3, 99, 1]],
      ]),
    ).toEqual([]);
  });
});

describe('unreadable files', () => {
  const monacoBytes = readFileSync(MONACO_PATH);

  it.each([
    ['the file is empty', ''],
    ['it is not an OpenStreetMap PBF file', '<?xml version="1.0"?><osm/>'],
    ['the file is truncated', monacoBytes.subarray(0, 100_000)],
    ['the file is corrupt', Buffer.from(monacoBytes).fill(0, 5000, 5100)],
  ])('names the file and says that %s', async (cause, content) => {
    const filePath = writeExtract();
    writeFileSync(filePath, content);

    await expect(readFeatures(filePath)).rejects.toThrow(`Cannot read ${filePath}: ${cause}`);
  });

  it('says that a file is truncated when it ends with a full block of ways', async () => {
    const ways = Array.from({ length: 8000 }, (_value, index) => ({
      id: index + 1,
      nodeIds: [1, 2],
    }));

    await expect(readFeatures(writeExtract({ ways }))).rejects.toThrow('the file is truncated');
  });

  it('says that a file does not exist', async () => {
    await expect(readFeatures('missing.osm.pbf')).rejects.toThrow(
      'missing.osm.pbf: the file does not exist',
    );
  });

  it('refuses a history file', async () => {
    const filePath = writeExtract();
    writeOsmPbf(filePath, [], ['HistoricalInformation']);

    await expect(readFeatures(filePath)).rejects.toThrow('"HistoricalInformation"');
  });

  it('explains how to sort a file that has nodes after ways', async () => {
    const filePath = writeExtract(
      { ways: [{ id: 1, nodeIds: [1, 2] }] },
      { nodes: buildSquare(1, 1) },
    );

    await expect(readFeatures(filePath)).rejects.toThrow('osmium sort');
  });

  it('refuses a file with two versions of a way', async () => {
    const filePath = writeExtract({
      ways: [
        { id: 7, nodeIds: [1, 2] },
        { id: 7, nodeIds: [1, 3] },
      ],
    });

    await expect(readFeatures(filePath)).rejects.toThrow('several versions of way 7');
  });

  it("does not blame the file for a handler's error", async () => {
    const error = new Error('Handler failed');
    const handleWay = () => {
      throw error;
    };

    await expect(readOsmExtract(MONACO_PATH, [{ handleWay }])).rejects.toBe(error);
  });
});
