import { type BoundingBox, clampNumber } from '@fernmile/geometry';
import type MapView from 'react-native-maps';
import type { Camera } from 'react-native-maps';

import { FIT_MARGIN, MAX_MAP_ZOOM, MIN_MAP_ZOOM } from '../../shared/map';
import type { MapCamera, MapViewHandle, MapViewport } from '../../shared/ports';
import { tryOperation } from '../tryOperation';
import { getFitCoordinates, getZoomFields, toLatLng } from './nativeCamera';

/** Android only. A move that follows the user takes most of the second between two fixes. */
const PAN_DURATION_MS = 900;
const ZOOM_DURATION_MS = 300;
const FIT_PADDING = { top: FIT_MARGIN, right: FIT_MARGIN, bottom: FIT_MARGIN, left: FIT_MARGIN };

type CameraTarget = { bbox: BoundingBox } | Partial<MapCamera>;

interface ControllerOptions {
  initialTarget: CameraTarget;
  initialCamera: MapCamera;
  onHeadingChange: (headingDeg: number) => void;
}

/** Sends camera moves to the native map, which drops those that arrive before it is ready. */
export class NativeCameraController implements MapViewHandle {
  private map: MapView | null = null;
  private mapHeight = 0;
  /** The requested view that the map has not reached yet, or the initial view until a move. */
  private target: CameraTarget | null;
  private isAtInitialView = true;
  /** As last reported. Users cannot rotate the map, so the heading is the last requested one. */
  camera: MapCamera;

  constructor(private readonly options: ControllerOptions) {
    this.target = options.initialTarget;
    this.camera = options.initialCamera;
  }

  /** Called again after each size or padding change, which cancels an animation on Android. */
  attachMap(map: MapView, mapHeight: number): void {
    this.map = map;
    this.mapHeight = mapHeight;
    this.applyTarget({ isAnimated: false });
  }

  moveCamera(camera: Partial<MapCamera>): void {
    // A new animation cancels the previous one, whose zoom would be left halfway.
    const unreachedCamera = this.target && !('bbox' in this.target) ? this.target : {};
    this.requestTarget({
      center: camera.center ?? unreachedCamera.center,
      zoom: camera.zoom ?? unreachedCamera.zoom,
      headingDeg: camera.headingDeg ?? unreachedCamera.headingDeg,
    });
  }

  fitBounds(bbox: BoundingBox): void {
    this.requestTarget({ bbox });
  }

  changeZoom(deltaZoom: number): void {
    const zoom = clampNumber(this.camera.zoom + deltaZoom, MIN_MAP_ZOOM, MAX_MAP_ZOOM);
    const { map } = this;
    if (!map) return this.moveCamera({ zoom });
    const scale = 2 ** (this.camera.zoom - zoom);
    this.cancelTarget();
    void tryOperation(async () => {
      // Scaling the altitude is exact, whereas deriving it from the zoom is an estimate.
      const { altitude = 0 } = await map.getCamera();
      map.setCamera({ zoom, altitude: altitude * scale });
    });
  }

  cancelTarget(): void {
    this.target = null;
    this.isAtInitialView = false;
  }

  handleMoveEnd({ center, zoom }: MapViewport): void {
    this.camera = { ...this.camera, center, zoom };
    if (!this.isAtInitialView) this.target = null;
  }

  private requestTarget(target: CameraTarget): void {
    this.target = target;
    this.isAtInitialView = false;
    const headingDeg = 'bbox' in target ? 0 : (target.headingDeg ?? this.camera.headingDeg);
    this.camera = { ...this.camera, headingDeg };
    this.options.onHeadingChange(headingDeg);
    this.applyTarget({ isAnimated: true });
  }

  private applyTarget({ isAnimated }: { isAnimated: boolean }): void {
    const { map, target } = this;
    if (!map || !target) return;
    if ('bbox' in target) {
      const fitOptions = { edgePadding: FIT_PADDING, animated: isAnimated };
      map.fitToCoordinates(getFitCoordinates(target.bbox), fitOptions);
    } else if (isAnimated) {
      const duration = target.zoom === undefined ? PAN_DURATION_MS : ZOOM_DURATION_MS;
      map.animateCamera(this.getNativeCamera(target), { duration });
    } else {
      map.setCamera(this.getNativeCamera(target));
    }
  }

  /** Omitted fields keep their native values, which preserves the user's own zoom. */
  private getNativeCamera({ center, zoom, headingDeg }: Partial<MapCamera>): Partial<Camera> {
    const zoomFields =
      zoom === undefined
        ? {}
        : getZoomFields({ center: center ?? this.camera.center, zoom }, this.mapHeight);
    return { center: center && toLatLng(center), heading: headingDeg, ...zoomFields };
  }
}
