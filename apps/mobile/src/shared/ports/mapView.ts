import type { BoundingBox, Position } from '@fernmile/geometry';
import type { ComponentType, Ref } from 'react';

import type { IconName } from '../design/icons';

export interface MapLine {
  id: string;
  positions: readonly Position[];
  color: string;
  width: number;
  /** Color of a wider line beneath this one. */
  casingColor?: string;
  isDashed?: boolean;
  isPressable?: boolean;
}

export type MarkerAppearance =
  | { kind: 'cluster'; count: number }
  | { kind: 'pin'; icon: IconName; color: string }
  | { kind: 'dot'; icon?: IconName; color: string }
  | { kind: 'waypoint'; label: string; color: string };

export interface MapMarker {
  id: string;
  position: Position;
  appearance: MarkerAppearance;
  accessibilityLabel: string;
  /** On a phone, the drag starts with a long press. */
  isDraggable?: boolean;
}

export interface MapUserPosition {
  position: Position;
  /** Draws an arrow; `null` draws a dot. */
  headingDeg: number | null;
}

/** A layer of 256 px tiles over the provider's map. */
export type TileSource =
  | { kind: 'remote'; /** Contains `{z}`, `{x}` and `{y}`. */ urlTemplate: string }
  | {
      kind: 'local';
      /** File store path of the directory that holds `{z}/{x}/{y}`. */
      directoryPath: string;
      hidesProviderMap: boolean;
    };

export interface MapCamera {
  center: Position;
  /** Web Mercator zoom level for 256 dp tiles. */
  zoom: number;
  headingDeg: number;
}

export interface MapViewport {
  /** The area inside the padding. */
  bbox: BoundingBox;
  center: Position;
  zoom: number;
}

export interface MapPadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

/** A call before the map is ready takes effect when it is. */
export interface MapViewHandle {
  /** An omitted field keeps its value. */
  moveCamera(camera: Partial<MapCamera>): void;
  fitBounds(bbox: BoundingBox): void;
  changeZoom(deltaZoom: number): void;
}

/** The map fills its parent. */
export interface MapViewProps {
  ref?: Ref<MapViewHandle>;
  /** Read once, at mount. */
  initialView: { center: Position; zoom: number } | { bbox: BoundingBox };
  /**
   * Edges that other views cover. The camera centers and fits within the remainder, so a change
   * of padding shifts the map.
   */
  padding?: MapPadding;
  lines?: readonly MapLine[];
  markers?: readonly MapMarker[];
  userPosition?: MapUserPosition | null;
  tileSource?: TileSource | null;
  /** Defaults to true. */
  isInteractive?: boolean;
  accessibilityLabel: string;
  testID?: string;
  /** Fires after the first layout and after every move, programmatic ones included. */
  onViewportChange?: (viewport: MapViewport) => void;
  /** Fires only for the user's touches, and repeatedly during a gesture. */
  onUserGesture?: () => void;
  onPress?: (position: Position) => void;
  onLinePress?: (lineId: string, position: Position) => void;
  onMarkerPress?: (markerId: string) => void;
  onMarkerDrag?: (markerId: string, position: Position) => void;
  onMarkerDragEnd?: (markerId: string, position: Position) => void;
}

export type MapViewComponent = ComponentType<MapViewProps>;
