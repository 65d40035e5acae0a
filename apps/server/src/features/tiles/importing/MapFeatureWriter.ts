import path from 'node:path';

import { DOWNLOAD_MARGIN_M, MAX_TILE_ZOOM, MIN_TILE_ZOOM } from '@fernmile/contracts';
import type { Tile } from '@fernmile/geometry';
import type { OsmArea, OsmNode, OsmWay } from '@fernmile/routing-engine';
import { sum } from 'd3-array';

import { RowSpool } from '../../../database';
import type {
  RegionDataWriter,
  RegionPublication,
  RegionWriterOptions,
} from '../../../shared/regionData';
import { getHillshadePath, TERRAIN_ZOOM } from '../terrainTiles';
import {
  formatTilePath,
  listOverlappingTiles,
  type MapPoint,
  projectPosition,
} from '../webMercator';
import { classifyArea } from './classifyArea';
import { classifyLabel } from './classifyLabel';
import { classifyWay } from './classifyWay';
import { Coastline, listSideSamples } from './Coastline';
import { traceContours } from './contours';
import { sampleElevationGrid } from './elevationGrid';
import type { FeatureClass } from './featureClass';
import { shadeGrid, visitShadeChanges, writeHillshadeImage } from './hillshade';
import {
  formatLineString,
  formatMultiPolygon,
  formatPoint,
  getRingAreaM2,
  projectWay,
} from './mapGeometry';
import {
  type CoastRowKind,
  insertFeatures,
  insertSeaAndExtent,
  insertTileSizes,
  listExtentTiles,
} from './mapImport.repository';
import { TileSizeModel } from './TileSizeModel';

/** The downloadable tiles are the ancestors and descendants of a set at this zoom level. */
const DOWNLOADABLE_AREA_ZOOM = 13;
/** The precision with which the size model ignores what the extent's mask erases. */
const VISIBLE_AREA_ZOOM = 15;

function* generateTilePyramid(baseTiles: Tile[]): Generator<Tile> {
  const ancestorPaths = new Set<string>();
  for (const baseTile of baseTiles) {
    for (let zoom = MIN_TILE_ZOOM; zoom <= MAX_TILE_ZOOM; zoom++) {
      const tiles = listOverlappingTiles(baseTile, zoom);
      if (ancestorPaths.has(formatTilePath(tiles[0]))) continue;
      if (zoom < baseTile.zoom) ancestorPaths.add(formatTilePath(tiles[0]));
      yield* tiles;
    }
  }
}

class MapFeatureWriter implements RegionDataWriter {
  private readonly featureSpool: RowSpool;
  private readonly coastSpool: RowSpool;
  private readonly coastline = new Coastline();
  private readonly sizeModel = new TileSizeModel();

  constructor(private readonly options: RegionWriterOptions) {
    this.featureSpool = new RowSpool(path.join(options.spoolDirectory, 'map-features.csv'));
    this.coastSpool = new RowSpool(path.join(options.spoolDirectory, 'map-coast.csv'));
  }

  handleNode({ tags, position }: OsmNode): void {
    const label = classifyLabel(tags, null);
    if (!label) return;
    const point = projectPosition(position);
    this.addFeature(label, formatPoint(point));
    this.sizeModel.addLabel(label, point);
  }

  handleWay(way: OsmWay): void {
    if (way.tags.natural === 'coastline') {
      for (const line of projectWay(way)) this.addCoastline(line);
    }
    const featureClass = classifyWay(way.tags);
    if (!featureClass) return;
    for (const line of projectWay(way)) this.addLine(featureClass, line);
  }

  handleArea(area: OsmArea): void {
    const polygons = area.polygons.map((rings) =>
      rings.map((ring) => ring.positions.map(projectPosition)),
    );
    const areaM2 = sum(polygons, ([outerRing]) => getRingAreaM2(outerRing));
    const surface = classifyArea(area.tags, areaM2);
    if (surface) {
      this.addFeature(surface, formatMultiPolygon(polygons));
      for (const ring of polygons.flat()) this.sizeModel.addLine(surface, ring);
    }
    const label = classifyLabel(area.tags, areaM2);
    if (label && areaM2 > 0) {
      this.addFeature(label, formatMultiPolygon(polygons));
      this.sizeModel.addLabel(label, polygons[0][0][0]);
    }
  }

  async publishData(publication: RegionPublication): Promise<void> {
    const { bridges, extensions } = this.coastline.closeOpenEnds();
    for (const line of bridges) this.addCoastRow('line', formatLineString(line));
    for (const line of extensions) this.addCoastRow('extension', formatLineString(line));
    await insertSeaAndExtent(publication, this.coastSpool);

    for (const tile of await listExtentTiles(publication, TERRAIN_ZOOM, 0)) {
      await this.addTerrain(tile);
    }
    await insertFeatures(publication, this.featureSpool);

    this.sizeModel.clipToTiles(await listExtentTiles(publication, VISIBLE_AREA_ZOOM, 0));
    const baseTiles = await listExtentTiles(publication, DOWNLOADABLE_AREA_ZOOM, DOWNLOAD_MARGIN_M);
    await insertTileSizes(publication, generateTilePyramid(baseTiles), (tile) =>
      this.sizeModel.estimateBytes(tile),
    );
  }

  private async addTerrain(tile: Tile): Promise<void> {
    const grid = sampleElevationGrid(this.options.elevationSource, tile);
    if (!grid) return;
    for (const { featureClass, line } of traceContours(grid)) this.addLine(featureClass, line);
    const rgbaBytes = shadeGrid(grid);
    visitShadeChanges(tile, rgbaBytes, (point, change) =>
      this.sizeModel.addShadeChange(point, change),
    );
    await writeHillshadeImage(rgbaBytes, getHillshadePath(this.options.outputDirectory, tile));
  }

  private addCoastline(line: MapPoint[]): void {
    this.coastline.addLine(line);
    this.sizeModel.addLine({ layer: 'waterway', minZoom: MIN_TILE_ZOOM }, line);
    this.addCoastRow('line', formatLineString(line));
    for (const { side, point } of listSideSamples(line)) this.addCoastRow(side, formatPoint(point));
  }

  private addCoastRow(kind: CoastRowKind, geometry: string): void {
    this.coastSpool.addRow([kind, geometry]);
  }

  private addLine(featureClass: FeatureClass, line: MapPoint[]): void {
    this.addFeature(featureClass, formatLineString(line));
    this.sizeModel.addLine(featureClass, line);
  }

  private addFeature(featureClass: FeatureClass, geometry: string): void {
    const { layer, kind, variant = null, name = null, minZoom, sortKey } = featureClass;
    this.featureSpool.addRow([layer, kind, variant, name, minZoom, sortKey, geometry]);
  }
}

/** Collects everything that the outdoor map draws from one extract and its elevation source. */
export function createMapFeatureWriter(options: RegionWriterOptions): RegionDataWriter {
  return new MapFeatureWriter(options);
}
