import { MAX_TILE_ZOOM } from '@fernmile/contracts';
import { Directory, Paths } from 'expo-file-system';
import { type ReactElement, useMemo } from 'react';
import { UrlTile } from 'react-native-maps';

import { TILE_SIZE } from '../../shared/map';
import type { TileSource } from '../../shared/ports';

/** `maximumZ` would hide the layer above the last zoom level; `maximumNativeZ` scales it. */
const COMMON_PROPS = { maximumNativeZ: MAX_TILE_ZOOM, tileSize: TILE_SIZE, zIndex: -1 };

/** A mounted layer does not apply a changed path correctly, so this must be its React key. */
export function getTileLayerKey(tileSource: TileSource): string {
  return tileSource.kind === 'remote'
    ? tileSource.urlTemplate
    : `${tileSource.directoryPath}:${tileSource.hidesProviderMap}`;
}

/** `LocalTile` cannot scale tiles, so the download directory is `UrlTile`'s read-only cache. */
function LocalTileLayer({
  directoryPath,
  hidesProviderMap,
}: Extract<TileSource, { kind: 'local' }>): ReactElement {
  const directoryUrl = useMemo(
    () => new Directory(Paths.document, directoryPath).uri.replace(/\/$/, ''),
    [directoryPath],
  );
  return (
    <UrlTile
      {...COMMON_PROPS}
      offlineMode
      tileCachePath={decodeURIComponent(directoryUrl.replace('file://', ''))}
      // Never fetched, but iOS creates no overlay without it.
      urlTemplate={`${directoryUrl}/{z}/{x}/{y}`}
      shouldReplaceMapContent={hidesProviderMap}
    />
  );
}

export function NativeTileLayer({ tileSource }: { tileSource: TileSource }): ReactElement {
  if (tileSource.kind === 'local') return <LocalTileLayer {...tileSource} />;
  return <UrlTile {...COMMON_PROPS} urlTemplate={tileSource.urlTemplate} />;
}
