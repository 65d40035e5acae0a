import { least } from 'd3-array';

import type { MapPoint } from '../webMercator';
import { getMapDistanceM } from './mapGeometry';

/** A longer break is taken to be the edge of the extract. */
const MAX_GAP_M = 1500;
const EXTENSION_LENGTH_M = 2_000_000;
const SAMPLE_OFFSET_M = 1;
const SEGMENTS_PER_SAMPLE = 25;

interface Chain {
  start: MapPoint;
  end: MapPoint;
  lengthM: number;
}

interface SideSample {
  point: MapPoint;
  side: 'land' | 'sea';
}

/** Points just beside `line`. OpenStreetMap draws a coastline with the sea on its right. */
export function listSideSamples(line: MapPoint[]): SideSample[] {
  const samples: SideSample[] = [];
  for (let index = 1; index < line.length; index += SEGMENTS_PER_SAMPLE) {
    const [from, to] = [line[index - 1], line[index]];
    const scale = SAMPLE_OFFSET_M / getMapDistanceM(from, to);
    if (!Number.isFinite(scale)) continue;
    const [x, y] = [(from[0] + to[0]) / 2, (from[1] + to[1]) / 2];
    const [rightX, rightY] = [(to[1] - from[1]) * scale, (from[0] - to[0]) * scale];
    samples.push({ point: [x + rightX, y + rightY], side: 'sea' });
    samples.push({ point: [x - rightX, y - rightY], side: 'land' });
  }
  return samples;
}

/** A line that continues the direction from `origin` to `point`, starting at `point`. */
function extendBeyond(origin: MapPoint, point: MapPoint): MapPoint[] {
  const scale = EXTENSION_LENGTH_M / getMapDistanceM(origin, point);
  const [x, y] = point;
  return [point, [x + (x - origin[0]) * scale, y + (y - origin[1]) * scale]];
}

/** Tracks the open ends of an extract's coastline, so that it can be closed into polygons. */
export class Coastline {
  private readonly chainsByStart = new Map<string, Chain>();
  private readonly chainsByEnd = new Map<string, Chain>();

  addLine(line: MapPoint[]): void {
    const [first, last] = [line[0], line[line.length - 1]];
    const previous = this.removeChain(this.chainsByEnd.get(String(first)));
    const next = this.removeChain(this.chainsByStart.get(String(last)));
    const chain = {
      start: previous?.start ?? first,
      end: next?.end ?? last,
      lengthM: line.reduce(
        (lengthM, point, index) => lengthM + getMapDistanceM(line[index - 1] ?? point, point),
        (previous?.lengthM ?? 0) + (next?.lengthM ?? 0),
      ),
    };
    if (String(chain.start) === String(chain.end)) return;
    this.chainsByStart.set(String(chain.start), chain);
    this.chainsByEnd.set(String(chain.end), chain);
  }

  /** Lines that bridge the short gaps, and continue each remaining end beyond the region. */
  closeOpenEnds(): { bridges: MapPoint[][]; extensions: MapPoint[][] } {
    const bridges: MapPoint[][] = [];
    for (const endKey of [...this.chainsByEnd.keys()]) {
      const chain = this.chainsByEnd.get(endKey);
      const bridge = chain && this.findBridge(chain);
      if (!bridge) continue;
      bridges.push(bridge);
      this.addLine(bridge);
    }
    const extensions = [...this.chainsByEnd.values()].flatMap(({ start, end }) => [
      extendBeyond(start, end),
      extendBeyond(end, start),
    ]);
    return { bridges, extensions };
  }

  private findBridge(chain: Chain): MapPoint[] | undefined {
    const getGapM = ({ start }: Chain): number => getMapDistanceM(chain.end, start);
    // A chain closes on itself only when it is nearly a ring, and not when it is merely short.
    const candidates = [...this.chainsByStart.values()].filter(
      (other) =>
        getGapM(other) < MAX_GAP_M && (other !== chain || getGapM(other) < chain.lengthM / 4),
    );
    const nearest = least(candidates, getGapM);
    return nearest && [chain.end, nearest.start];
  }

  private removeChain(chain: Chain | undefined): Chain | undefined {
    if (!chain) return undefined;
    this.chainsByStart.delete(String(chain.start));
    this.chainsByEnd.delete(String(chain.end));
    return chain;
  }
}
