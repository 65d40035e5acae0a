import {
  getCasingWidth,
  getDashPattern,
  type MapScene,
  projectPosition,
} from '@fernmile/mobile/src/shared/map';
import type { MapLine } from '@fernmile/mobile/src/shared/ports';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

function Line({ line, scene }: { line: MapLine; scene: MapScene }): ReactElement {
  const path = useMemo(() => {
    const points = line.positions.map((position) => projectPosition(scene, position));
    return `M${points.map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`).join(' ')}`;
  }, [line.positions, scene]);

  return (
    <G
      fill="none"
      strokeLinecap="round"
      strokeLinejoin="round"
      strokeDasharray={getDashPattern(line)}
    >
      {line.casingColor && (
        <Path d={path} stroke={line.casingColor} strokeWidth={getCasingWidth(line)} />
      )}
      <Path testID={`map-line-${line.id}`} d={path} stroke={line.color} strokeWidth={line.width} />
    </G>
  );
}

interface LineLayerProps {
  lines: readonly MapLine[];
  scene: MapScene;
}

export function LineLayer({ lines, scene }: LineLayerProps): ReactElement {
  return (
    <Svg width={scene.width} height={scene.height} style={StyleSheet.absoluteFill}>
      {lines
        .filter((line) => line.positions.length >= 2)
        .map((line) => (
          <Line key={line.id} line={line} scene={scene} />
        ))}
    </Svg>
  );
}
