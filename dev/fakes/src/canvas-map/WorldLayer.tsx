import { getMercatorX, getMercatorY, wrapDegrees } from '@fernmile/geometry';
import { getWorldSize, type MapScene } from '@fernmile/mobile/src/shared/map';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';
import worldAtlas from 'world-atlas/countries-110m.json';

export const LAND_COLOR = '#F1EFE6';
const SEA_COLOR = '#B5D6E8';
const BORDER_COLOR = '#C9C4B6';
/** Width of the world in the path's coordinates. */
const PATH_SIZE = 16_384;

function createRingPath(ring: number[][]): string {
  // The atlas does not split rings at the antimeridian, so longitudes are unwrapped.
  let unwrappedLon = ring[0][0];
  const points = ring.map(([lon, lat]) => {
    unwrappedLon += wrapDegrees(lon - unwrappedLon);
    return [getMercatorX(unwrappedLon), getMercatorY(lat)].map((value) =>
      Math.round(value * PATH_SIZE),
    );
  });
  return `M${points.join(' ')}Z`;
}

function createCountriesPath(): string {
  const topology = worldAtlas as unknown as Topology<{ countries: GeometryCollection }>;
  const rings = feature(topology, topology.objects.countries).features.flatMap(({ geometry }) => {
    if (geometry.type === 'MultiPolygon') return geometry.coordinates.flat();
    return geometry.type === 'Polygon' ? geometry.coordinates : [];
  });
  return rings.map(createRingPath).join('');
}

const COUNTRIES_PATH = createCountriesPath();

/** Natural Earth's country outlines, in place of a provider's base map. */
export function WorldLayer({ scene }: { scene: MapScene }): ReactElement {
  const { camera, width, height } = scene;
  const scale = getWorldSize(camera.zoom) / PATH_SIZE;
  const centerX = getMercatorX(camera.center[0]) * PATH_SIZE;
  const centerY = getMercatorY(camera.center[1]) * PATH_SIZE;
  return (
    <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
      <Rect width={width} height={height} fill={SEA_COLOR} />
      <G
        transform={`translate(${width / 2} ${height / 2}) rotate(${-camera.headingDeg}) scale(${scale})`}
      >
        {[-PATH_SIZE, 0, PATH_SIZE].map((copyOffset) => (
          <Path
            key={copyOffset}
            d={COUNTRIES_PATH}
            transform={`translate(${copyOffset - centerX} ${-centerY})`}
            fill={LAND_COLOR}
            stroke={BORDER_COLOR}
            strokeWidth={0.75 / scale}
            strokeLinejoin="round"
          />
        ))}
      </G>
    </Svg>
  );
}
