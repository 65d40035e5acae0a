import { existsSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';

import mapnik, { type Image, type Map as MapnikMap } from '@mapnik/mapnik';
import { zipSync } from 'fflate';

import { getRegionDirectory } from '../../../shared/regionData';
import { type Metatile, METATILE_SIDE_COUNT } from '../metatile';
import { createFeatureLayers, createHillshadeLayer, TILE_FORMAT } from '../style/outdoorStyle';
import { FLAT_SHADE_COLOR } from '../style/palette';
import { LABEL_BUFFER_PX } from '../style/pointLabelLayer';
import type { Attributes, Layer } from '../style/styleElements';
import { getHillshadePath, HILLSHADE_MARGIN_PX, TERRAIN_ZOOM } from '../terrainTiles';
import { formatTilePath, getTileBounds, listOverlappingTiles, TILE_SIZE_PX } from '../webMercator';
import { FONT_PATHS, ICON_DIRECTORY } from './mapAssets';
import { buildMapXml } from './mapXml';

const IMAGE_SIZE_PX = METATILE_SIDE_COUNT * TILE_SIZE_PX;

for (const fontPath of FONT_PATHS) mapnik.registerFonts(fontPath);
for (const fileName of ['postgis+pgraster.input', 'raster.input']) {
  mapnik.registerDatasource(path.join(mapnik.settings.paths.input_plugins, fileName));
}

/** Images are reused, because the garbage collector does not see their 4 MB of native memory. */
const idleImages: Image[] = [];
/** By zoom level. Loading one is slow, because Mapnik opens a new connection for each layer. */
const featureMapTemplates = new Map<number, Promise<MapnikMap>>();

function createHillshadeLayers(dataDirectory: string, { ancestor, importIds }: Metatile): Layer[] {
  return importIds.flatMap((importId) =>
    listOverlappingTiles(ancestor, TERRAIN_ZOOM).flatMap((tile) => {
      const filePath = getHillshadePath(getRegionDirectory(dataDirectory, importId), tile);
      if (!existsSync(filePath)) return [];
      return [createHillshadeLayer(filePath, getTileBounds(tile, HILLSHADE_MARGIN_PX))];
    }),
  );
}

function loadMap(layers: Layer[], attributes?: Attributes): Promise<MapnikMap> {
  const map = new mapnik.Map(IMAGE_SIZE_PX, IMAGE_SIZE_PX);
  const options = { strict: true, base: ICON_DIRECTORY };
  return promisify(map.fromString.bind(map))(buildMapXml(layers, attributes), options);
}

async function getFeatureMap(zoom: number): Promise<MapnikMap> {
  const template = featureMapTemplates.get(zoom) ?? loadMap(createFeatureLayers(zoom));
  featureMapTemplates.set(zoom, template);
  return (await template).clone();
}

/** Draws over `image`, and then frees the native memory of `map`. */
async function drawMap(map: MapnikMap, { ancestor }: Metatile, image: Image): Promise<void> {
  map.extent = getTileBounds(ancestor);
  await promisify(map.render.bind(map))(image, { buffer_size: LABEL_BUFFER_PX });
  map.clear();
}

/** Returns an uncompressed zip with one PNG for each tile, named `{z}/{x}/{y}`. */
export async function renderMetatile(
  dataDirectory: string,
  metatile: Metatile,
): Promise<Uint8Array> {
  const image = idleImages.pop() ?? new mapnik.Image(IMAGE_SIZE_PX, IMAGE_SIZE_PX);
  const hillshadeLayers = createHillshadeLayers(dataDirectory, metatile);
  const hillshadeMap = await loadMap(hillshadeLayers, { 'background-color': FLAT_SHADE_COLOR });
  await drawMap(hillshadeMap, metatile, image);
  await drawMap(await getFeatureMap(metatile.zoom), metatile, image);
  const pngsByPath: Record<string, Uint8Array> = {};
  for (const tile of listOverlappingTiles(metatile.ancestor, metatile.zoom)) {
    const view = image.view(
      (tile.x % METATILE_SIDE_COUNT) * TILE_SIZE_PX,
      (tile.y % METATILE_SIDE_COUNT) * TILE_SIZE_PX,
      TILE_SIZE_PX,
      TILE_SIZE_PX,
    );
    pngsByPath[formatTilePath(tile)] = await promisify(view.encode.bind(view))(TILE_FORMAT);
  }
  idleImages.push(image);
  return zipSync(pngsByPath, { level: 0 });
}
