import type { RouteDraft } from '@fernmile/contracts';
import { getBoundingBox, type LatLon, toPosition } from '@fernmile/geometry';
import { type ReactNode, useEffect, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppMap, MapLocateButton, MapZoomButtons } from '../../../shared/components';
import { mapColors, spacing } from '../../../shared/design';
import type { MapLine, MapMarker, MapViewHandle, MapViewProps } from '../../../shared/ports';
import { buildRouteLine } from '../../routes';
import { PLANNING_ZOOM } from '../hooks/usePlannerCamera';
import { createWaypoint } from '../services/plan';
import { PANEL_OVERLAP } from './BottomPanel';

const MAP_PADDING = { top: 0, right: 0, bottom: PANEL_OVERLAP, left: 0 };
const START_MARKER: Omit<MapMarker, 'position'> = {
  id: 'start',
  accessibilityLabel: 'Start and finish',
  appearance: { kind: 'pin', icon: 'flag', color: mapColors.start },
  isDraggable: true,
};
const ALTERNATIVE_STYLE = {
  color: mapColors.inactiveRoute,
  casingColor: mapColors.onMarker,
  width: 4,
};

interface RoundTripMapProps extends Pick<MapViewProps, 'initialView'> {
  start: LatLon | null;
  loops: readonly RouteDraft[];
  selectedLoop: RouteDraft | undefined;
  onMoveStart: (start: LatLon) => void;
  onSelectLoop: (loop: RouteDraft) => void;
}

/** A line's id is its loop's index. The selected loop is last, so that it is drawn on top. */
function buildLoopLines(
  loops: readonly RouteDraft[],
  selectedLoop: RouteDraft | undefined,
): MapLine[] {
  const lines: MapLine[] = [];
  for (const [index, loop] of loops.entries()) {
    const line = { ...buildRouteLine(loop.geometry), id: String(index), isPressable: true };
    if (loop === selectedLoop) lines.push(line);
    else lines.unshift({ ...line, ...ALTERNATIVE_STYLE });
  }
  return lines;
}

export function RoundTripMap({
  initialView,
  start,
  loops,
  selectedLoop,
  onMoveStart,
  onSelectLoop,
}: RoundTripMapProps): ReactNode {
  const mapRef = useRef<MapViewHandle>(null);
  const lines = useMemo(() => buildLoopLines(loops, selectedLoop), [loops, selectedLoop]);

  useEffect(() => {
    if (loops.length > 0)
      mapRef.current?.fitBounds(getBoundingBox(loops.flatMap(({ geometry }) => geometry)));
  }, [loops]);

  function startAtUserPosition(position: LatLon): void {
    mapRef.current?.moveCamera({ center: toPosition(position), zoom: PLANNING_ZOOM });
    onMoveStart(position);
  }

  return (
    <View style={styles.container}>
      <AppMap
        ref={mapRef}
        accessibilityLabel="Round trip map"
        initialView={initialView}
        padding={MAP_PADDING}
        lines={lines}
        markers={start ? [{ ...START_MARKER, position: toPosition(start) }] : []}
        onPress={(position) => onMoveStart(createWaypoint(position))}
        onMarkerDragEnd={(_markerId, position) => onMoveStart(createWaypoint(position))}
        onLinePress={(lineId) => onSelectLoop(loops[Number(lineId)])}
      />
      <View style={styles.controls}>
        <MapLocateButton onLocate={startAtUserPosition} />
        <MapZoomButtons onZoom={(deltaZoom) => mapRef.current?.changeZoom(deltaZoom)} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  controls: { position: 'absolute', top: spacing.md, right: spacing.md, gap: spacing.sm },
});
