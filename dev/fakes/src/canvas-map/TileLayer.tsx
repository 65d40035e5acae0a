import { MAX_TILE_ZOOM, MIN_TILE_ZOOM } from '@fernmile/contracts';
import { clampNumber, getMercatorX, getMercatorY } from '@fernmile/geometry';
import {
  getMercatorBounds,
  getWorldSize,
  type MapScene,
  NO_PADDING,
} from '@fernmile/mobile/src/shared/map';
import type { TileSource } from '@fernmile/mobile/src/shared/ports';
import { fromByteArray } from 'base64-js';
import { type ReactElement, useMemo } from 'react';
import { Image, type ImageStyle, StyleSheet, View } from 'react-native';

/** Below this zoom, a screen would need too many tiles of the lowest level. */
export const MIN_TILE_DISPLAY_ZOOM = MIN_TILE_ZOOM - 1;

/** Takes a file store path. Returns `null` when the file does not exist. */
export type LocalTileReader = (path: string) => Uint8Array | null;

interface VisibleTile {
  /** `z/x/y`. */
  tileId: string;
  frame: ImageStyle;
}

interface TileSourceProps {
  tileSource: TileSource;
  readLocalTile: LocalTileReader;
}

/** Frames are those of a north-up map, in whole dp so that no seam shows between tiles. */
function listVisibleTiles(scene: MapScene): VisibleTile[] {
  const { center, zoom } = scene.camera;
  const tileZoom = clampNumber(Math.round(zoom), MIN_TILE_ZOOM, MAX_TILE_ZOOM);
  const columnCount = 2 ** tileZoom;
  const worldSize = getWorldSize(zoom);
  const { min, max } = getMercatorBounds(scene, NO_PADDING);
  const getLeft = (x: number): number =>
    Math.round(scene.width / 2 + (x / columnCount - getMercatorX(center[0])) * worldSize);
  const getTop = (y: number): number =>
    Math.round(scene.height / 2 + (y / columnCount - getMercatorY(center[1])) * worldSize);

  const tiles: VisibleTile[] = [];
  for (let x = Math.floor(min.x * columnCount); x < max.x * columnCount; x++) {
    for (let y = Math.floor(min.y * columnCount); y < max.y * columnCount; y++) {
      const [left, top] = [getLeft(x), getTop(y)];
      tiles.push({
        tileId: `${tileZoom}/${(x + columnCount) % columnCount}/${y}`,
        frame: { left, top, width: getLeft(x + 1) - left, height: getTop(y + 1) - top },
      });
    }
  }
  return tiles;
}

function getRemoteTileUrl(urlTemplate: string, tileId: string): string {
  const [z, x, y] = tileId.split('/');
  return urlTemplate.replace('{z}', z).replace('{x}', x).replace('{y}', y);
}

function Tile({
  tileId,
  frame,
  tileSource,
  readLocalTile,
}: VisibleTile & TileSourceProps): ReactElement | null {
  const localPath = tileSource.kind === 'local' ? `${tileSource.directoryPath}/${tileId}` : null;
  const dataUrl = useMemo(() => {
    const bytes = localPath === null ? null : readLocalTile(localPath);
    return bytes && `data:image/png;base64,${fromByteArray(bytes)}`;
  }, [localPath, readLocalTile]);
  const uri =
    tileSource.kind === 'remote' ? getRemoteTileUrl(tileSource.urlTemplate, tileId) : dataUrl;

  if (!uri) return null;
  return <Image testID={`map-tile-${tileId}`} source={{ uri }} style={[styles.tile, frame]} />;
}

export function TileLayer({
  scene,
  ...sourceProps
}: TileSourceProps & { scene: MapScene }): ReactElement {
  const transform = [{ rotate: `${-scene.camera.headingDeg}deg` }];
  return (
    <View style={[StyleSheet.absoluteFill, { transform }]}>
      {listVisibleTiles(scene).map((tile) => (
        <Tile key={tile.tileId} {...tile} {...sourceProps} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ tile: { position: 'absolute' } });
