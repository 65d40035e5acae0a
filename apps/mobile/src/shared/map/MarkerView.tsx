import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { mapColors } from '../design';
import type { MarkerAppearance } from '../ports';
import { DROP_FRAME, getClusterDiameter, getMarkerFrame } from './markerFrame';

/** A circle of radius 17 around (22, 20), drawn out to a tip at (22, 46). */
const DROP_PATH = 'M22 46C19 40 5 32 5 20a17 17 0 0 1 34 0c0 12-14 20-17 26Z';
const DROP_HEAD_HEIGHT = 40;
const RING_WIDTH = 2.5;
/** Separates the white ring from a light map. A shadow would not survive rasterization. */
const EDGE_COLOR = 'rgba(0, 0, 0, 0.18)';
const ICON_DOT_DIAMETER = 28;
const PLAIN_DOT_DIAMETER = 18;

interface ShapeProps {
  color: string;
  children?: ReactNode;
}

function Drop({ color, children }: ShapeProps): ReactElement {
  return (
    <>
      <Svg width={DROP_FRAME.width} height={DROP_FRAME.height} strokeLinejoin="round">
        <Path d={DROP_PATH} fill="none" stroke={EDGE_COLOR} strokeWidth={RING_WIDTH + 2} />
        <Path d={DROP_PATH} fill={color} stroke={mapColors.onMarker} strokeWidth={RING_WIDTH} />
      </Svg>
      <View style={styles.dropHead}>{children}</View>
    </>
  );
}

function Disc({ color, diameter, children }: ShapeProps & { diameter: number }): ReactElement {
  return (
    <View style={[styles.discEdge, { width: diameter, height: diameter }]}>
      <View style={[styles.disc, { backgroundColor: color }]}>{children}</View>
    </View>
  );
}

function MarkerLabel({ text }: { text: string }): ReactElement {
  return (
    <Text allowFontScaling={false} selectable={false} style={styles.label}>
      {text}
    </Text>
  );
}

function formatClusterCount(count: number): string {
  return count < 1000 ? String(count) : `${Math.floor(count / 1000)}k`;
}

function MarkerGraphic({ appearance }: { appearance: MarkerAppearance }): ReactElement {
  switch (appearance.kind) {
    case 'cluster':
      return (
        <Disc color={mapColors.pin} diameter={getClusterDiameter(appearance.count)}>
          <MarkerLabel text={formatClusterCount(appearance.count)} />
        </Disc>
      );
    case 'dot':
      return appearance.icon ? (
        <Disc color={appearance.color} diameter={ICON_DOT_DIAMETER}>
          <MaterialCommunityIcons name={appearance.icon} size={14} color={mapColors.onMarker} />
        </Disc>
      ) : (
        <Disc color={appearance.color} diameter={PLAIN_DOT_DIAMETER} />
      );
    case 'pin':
      return (
        <Drop color={appearance.color}>
          <MaterialCommunityIcons name={appearance.icon} size={20} color={mapColors.onMarker} />
        </Drop>
      );
    case 'waypoint':
      return (
        <Drop color={appearance.color}>
          <MarkerLabel text={appearance.label} />
        </Drop>
      );
  }
}

export function MarkerView({ appearance }: { appearance: MarkerAppearance }): ReactElement {
  const { width, height } = getMarkerFrame(appearance);
  return (
    <View collapsable={false} style={[styles.frame, { width, height }]}>
      <MarkerGraphic appearance={appearance} />
    </View>
  );
}

const centered = { alignItems: 'center', justifyContent: 'center' } as const;

const styles = StyleSheet.create({
  frame: centered,
  dropHead: {
    ...centered,
    position: 'absolute',
    top: 0,
    width: DROP_FRAME.width,
    height: DROP_HEAD_HEIGHT,
  },
  discEdge: { padding: 1, borderRadius: 999, backgroundColor: EDGE_COLOR },
  disc: {
    ...centered,
    flex: 1,
    borderRadius: 999,
    borderWidth: RING_WIDTH,
    borderColor: mapColors.onMarker,
  },
  label: { color: mapColors.onMarker, fontSize: 15, fontWeight: '700' },
});
