import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { type MapMarkerProps, Marker } from 'react-native-maps';

import {
  getMarkerFrame,
  type MarkerFrame,
  MarkerView,
  USER_POSITION_FRAME,
  USER_POSITION_LABEL,
  UserPositionView,
} from '../../shared/map';
import type { MapMarker, MapUserPosition, MapViewProps } from '../../shared/ports';
import { fromLatLng, toLatLng } from './nativeCamera';

interface NativeMarkerProps {
  marker: MapMarker;
  zIndex: number;
  handlers: Pick<MapViewProps, 'onMarkerPress' | 'onMarkerDrag' | 'onMarkerDragEnd'>;
}

/** Android keeps the bitmap of a marker whose size is unchanged, so a new look needs a new key. */
export function getMarkerKey({ id, appearance }: MapMarker): string {
  return `${id}:${JSON.stringify(appearance)}`;
}

/** Google Maps reads `anchor`, and Apple Maps reads `centerOffset`. */
function getAnchorProps(frame: MarkerFrame): Pick<MapMarkerProps, 'anchor' | 'centerOffset'> {
  return {
    anchor: { x: 0.5, y: frame.anchorY },
    centerOffset: { x: 0, y: (0.5 - frame.anchorY) * frame.height },
  };
}

export function NativeMarker({ marker, zIndex, handlers }: NativeMarkerProps): ReactElement {
  const { id, appearance } = marker;
  return (
    <Marker
      {...getAnchorProps(getMarkerFrame(appearance))}
      identifier={id}
      coordinate={toLatLng(marker.position)}
      zIndex={zIndex}
      draggable={marker.isDraggable}
      accessible
      accessibilityRole="button"
      accessibilityLabel={marker.accessibilityLabel}
      onPress={() => handlers.onMarkerPress?.(id)}
      onDrag={(event) => handlers.onMarkerDrag?.(id, fromLatLng(event.nativeEvent.coordinate))}
      onDragEnd={(event) =>
        handlers.onMarkerDragEnd?.(id, fromLatLng(event.nativeEvent.coordinate))
      }
    >
      <MarkerView appearance={appearance} />
    </Marker>
  );
}

interface NativeUserPositionProps {
  userPosition: MapUserPosition;
  cameraHeadingDeg: number;
  zIndex: number;
}

export function NativeUserPosition({
  userPosition: { position, headingDeg },
  cameraHeadingDeg,
  zIndex,
}: NativeUserPositionProps): ReactElement {
  // Apple Maps ignores `flat` and `rotation`, so there the view rotates instead of the marker.
  const viewRotationDeg = Platform.OS === 'ios' ? (headingDeg ?? 0) - cameraHeadingDeg : 0;
  return (
    <Marker
      key={headingDeg === null ? 'dot' : 'arrow'}
      {...getAnchorProps(USER_POSITION_FRAME)}
      coordinate={toLatLng(position)}
      zIndex={zIndex}
      flat
      rotation={headingDeg ?? 0}
      accessibilityLabel={USER_POSITION_LABEL}
    >
      <UserPositionView rotationDeg={headingDeg === null ? null : viewRotationDeg} />
    </Marker>
  );
}
