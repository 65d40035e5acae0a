import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { mapColors } from '../design';
import { USER_POSITION_FRAME } from './markerFrame';

export const USER_POSITION_LABEL = 'Your position';

const ARROW_PATH = 'M0 -18L14 15L0 8L-14 15Z';
const { width, height } = USER_POSITION_FRAME;
const shapeProps = {
  fill: mapColors.userPosition,
  stroke: mapColors.onMarker,
  strokeWidth: 3,
  strokeLinejoin: 'round',
} as const;

interface UserPositionViewProps {
  /** Clockwise angle of the arrow on the screen; `null` draws a dot. */
  rotationDeg: number | null;
}

export function UserPositionView({ rotationDeg }: UserPositionViewProps): ReactElement {
  const isDot = rotationDeg === null;
  return (
    <View collapsable={false} style={styles.frame}>
      <View style={{ transform: [{ rotate: `${rotationDeg ?? 0}deg` }] }}>
        <Svg width={width} height={height} viewBox="-28 -28 56 56">
          <Circle r={isDot ? 20 : 27} fill={mapColors.userPosition} opacity={0.18} />
          {isDot ? <Circle r={9} {...shapeProps} /> : <Path d={ARROW_PATH} {...shapeProps} />}
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { width, height } });
