import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';

import type { ElevationSource } from '@fernmile/routing-engine';
import AdmZip from 'adm-zip';

import { OperatorError } from '../../shared/OperatorError';

/** Matches N47E009.hgt, n47e009.hgt.gz and N47E009.SRTMGL1.hgt.zip. */
const TILE_NAME_PATTERN = /^([NS])(\d{2})([EW])(\d{3})(?:\.\w+)?\.hgt(?:\.zip|\.gz)?$/i;
/** Samples along each side of a 3-arc-second and a 1-arc-second tile. */
const SIDE_SAMPLE_COUNTS = [1201, 3601];
const BYTES_PER_SAMPLE = 2;
const VOID_SAMPLE = -32_768;

/** One square degree of big-endian heights in meters, row by row from the north-west corner. */
interface Tile {
  samples: DataView;
  sideSampleCount: number;
}

export const NO_ELEVATION: ElevationSource = { getElevationM: () => null };

function getTileKey(westLon: number, southLat: number): number {
  return (southLat + 90) * 361 + (westLon + 180);
}

function parseTileKey(filePath: string): number | null {
  const match = TILE_NAME_PATTERN.exec(path.basename(filePath).toUpperCase());
  if (!match) return null;
  const [, latHemisphere, latDigits, lonHemisphere, lonDigits] = match;
  return getTileKey(
    Number(lonDigits) * (lonHemisphere === 'W' ? -1 : 1),
    Number(latDigits) * (latHemisphere === 'S' ? -1 : 1),
  );
}

function listTilePaths(directory: string): Map<number, string> {
  const pathsByKey = new Map<number, string>();
  try {
    for (const relativePath of readdirSync(directory, {
      recursive: true,
      encoding: 'utf8',
    }).sort()) {
      const tileKey = parseTileKey(relativePath);
      if (tileKey !== null) pathsByKey.set(tileKey, path.join(directory, relativePath));
    }
  } catch (error) {
    const { message } = error as Error;
    throw new OperatorError(`Cannot read elevation directory ${directory}: ${message}`);
  }
  if (pathsByKey.size > 0) return pathsByKey;
  throw new OperatorError(
    `Elevation directory ${directory} holds no SRTM tile. Expected names such as N47E009.hgt, N47E009.hgt.gz or N47E009.SRTMGL1.hgt.zip.`,
  );
}

function readTileBytes(filePath: string): Uint8Array {
  const fileBytes = readFileSync(filePath);
  const extension = path.extname(filePath).toLowerCase();
  if (extension === '.hgt') return fileBytes;
  if (extension === '.gz') return gunzipSync(fileBytes);
  // adm-zip verifies the checksum. Damaged data can inflate to the right size, with wrong heights.
  const entries = new AdmZip(fileBytes).getEntries();
  const tileEntry = entries.find(({ entryName }) => parseTileKey(entryName) !== null);
  if (!tileEntry) throw new Error('the archive holds no .hgt file');
  return tileEntry.getData();
}

function readTile(filePath: string): Tile {
  try {
    const { buffer, byteOffset, byteLength } = readTileBytes(filePath);
    const validSizes = SIDE_SAMPLE_COUNTS.map((count) => count * count * BYTES_PER_SAMPLE);
    if (!validSizes.includes(byteLength)) {
      throw new Error(`its size is ${byteLength} bytes; expected ${validSizes.join(' or ')}`);
    }
    return {
      samples: new DataView(buffer, byteOffset, byteLength),
      sideSampleCount: SIDE_SAMPLE_COUNTS[validSizes.indexOf(byteLength)],
    };
  } catch (error) {
    const { message } = error as Error;
    throw new OperatorError(
      `Cannot read elevation tile ${filePath}: ${message}. It may be damaged.`,
      { cause: error },
    );
  }
}

/** Bilinear interpolation; `eastDeg` and `northDeg` are measured from the south-west corner. */
function interpolateElevationM(tile: Tile, eastDeg: number, northDeg: number): number | null {
  const { samples, sideSampleCount } = tile;
  const x = eastDeg * (sideSampleCount - 1);
  const y = (1 - northDeg) * (sideSampleCount - 1);
  const column = Math.min(Math.floor(x), sideSampleCount - 2);
  const row = Math.min(Math.floor(y), sideSampleCount - 2);
  const northOffset = (row * sideSampleCount + column) * BYTES_PER_SAMPLE;
  const southOffset = northOffset + sideSampleCount * BYTES_PER_SAMPLE;
  const northWestM = samples.getInt16(northOffset);
  const northEastM = samples.getInt16(northOffset + BYTES_PER_SAMPLE);
  const southWestM = samples.getInt16(southOffset);
  const southEastM = samples.getInt16(southOffset + BYTES_PER_SAMPLE);
  if (Math.min(northWestM, northEastM, southWestM, southEastM) === VOID_SAMPLE) return null;
  const northM = northWestM + (northEastM - northWestM) * (x - column);
  const southM = southWestM + (southEastM - southWestM) * (x - column);
  return northM + (southM - northM) * (y - row);
}

/**
 * Heights from the SRTM tiles in `directory` and its subdirectories. A tile is read on first use, so
 * `getElevationM` throws an `OperatorError` when it reaches an unreadable one.
 */
export function createSrtmElevationSource(directory: string): ElevationSource {
  const pathsByKey = listTilePaths(directory);
  const tilesByKey = new Map<number, Tile | null>();
  return {
    getElevationM(lon, lat) {
      const westLon = Math.floor(lon);
      const southLat = Math.floor(lat);
      const tileKey = getTileKey(westLon, southLat);
      let tile = tilesByKey.get(tileKey);
      if (tile === undefined) {
        const filePath = pathsByKey.get(tileKey);
        tile = filePath ? readTile(filePath) : null;
        tilesByKey.set(tileKey, tile);
      }
      return tile && interpolateElevationM(tile, lon - westLon, lat - southLat);
    },
  };
}
