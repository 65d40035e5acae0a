import { type BoundingBox, normalizeBoundingBox } from '@fernmile/geometry';
import type { OsmFeatureHandler, OsmWay } from '@fernmile/routing-engine';

/** About 550 m from south to north. */
export const CELLS_PER_DEGREE = 200;
/** Roadless land or water up to this wide, between covered cells, counts as covered. */
export const MAX_GAP_CELLS = 20;
export const MARGIN_CELLS = 1.5;

/** Not every `waterway` value: a dam on a far shore can be in the extract as part of a sea's outline. */
const WATERCOURSE_TYPES = ['river', 'canal', 'stream'];

/** Consecutive covered cells of one grid row. */
export interface CellRun {
  rowIndex: number;
  firstColumn: number;
  lastColumn: number;
}

function sortNumbers(numbers: Iterable<number>): number[] {
  return [...numbers].sort((first, second) => first - second);
}

/**
 * The grid cells that hold a road, path or waterway. An extract's node bounds say little about its
 * coverage, because ferry routes and boundaries reach hundreds of kilometers beyond it.
 */
export class CoverageGrid implements OsmFeatureHandler {
  private readonly columnsByRow = new Map<number, Set<number>>();

  get isEmpty(): boolean {
    return this.columnsByRow.size === 0;
  }

  handleWay({ tags, positions }: OsmWay): void {
    if (!tags.highway && !WATERCOURSE_TYPES.includes(tags.waterway ?? '')) return;
    for (const position of positions) {
      if (!position) continue;
      const rowIndex = Math.floor(position[1] * CELLS_PER_DEGREE);
      const columns = this.columnsByRow.get(rowIndex) ?? new Set();
      this.columnsByRow.set(rowIndex, columns.add(Math.floor(position[0] * CELLS_PER_DEGREE)));
    }
  }

  getCellRuns(): CellRun[] {
    return [...this.columnsByRow].flatMap(([rowIndex, columns]) => {
      const runs: CellRun[] = [];
      for (const column of sortNumbers(columns)) {
        const run = runs.at(-1);
        if (run && column - run.lastColumn <= MAX_GAP_CELLS) run.lastColumn = column;
        else runs.push({ rowIndex, firstColumn: column, lastColumn: column });
      }
      return runs;
    });
  }

  /** The narrower of the two boxes around the globe, which may cross the antimeridian. */
  getBoundingBox(): BoundingBox {
    const rows = sortNumbers(this.columnsByRow.keys());
    const allColumns = [...this.columnsByRow.values()].flatMap((columns) => [...columns]);
    const plainColumns = sortNumbers(new Set(allColumns));
    const unwrappedColumns = sortNumbers(
      plainColumns.map((column) => (column < 0 ? column + 360 * CELLS_PER_DEGREE : column)),
    );
    const [[west, east]] = [plainColumns, unwrappedColumns]
      .map(getRangeDeg)
      .sort((first, second) => Math.round(first[1] - first[0]) - Math.round(second[1] - second[0]));
    const [south, north] = getRangeDeg(rows);
    return normalizeBoundingBox([west, south, east, north]);
  }
}

function getRangeDeg(sortedCells: number[]): [min: number, max: number] {
  return [
    (sortedCells[0] - MARGIN_CELLS) / CELLS_PER_DEGREE,
    (sortedCells[sortedCells.length - 1] + 1 + MARGIN_CELLS) / CELLS_PER_DEGREE,
  ];
}
