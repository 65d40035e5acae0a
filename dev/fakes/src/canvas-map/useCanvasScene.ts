import {
  createAnchoredScene,
  getContentCenter,
  getFittedCamera,
  getViewport,
  type MapScene,
  type MapSize,
  NO_PADDING,
} from '@fernmile/mobile/src/shared/map';
import type { MapCamera, MapPadding, MapViewProps } from '@fernmile/mobile/src/shared/ports';
import { useImperativeHandle, useMemo, useState } from 'react';
import { type LayoutChangeEvent, useWindowDimensions } from 'react-native';

/** A requested view follows the size and padding, until it is fixed as `sceneCamera`. */
type CanvasView = MapViewProps['initialView'] | MapCamera | { sceneCamera: MapCamera };

interface CanvasScene {
  scene: MapScene;
  padding: MapPadding;
  setScene: (scene: MapScene) => void;
  handleLayout: (event: LayoutChangeEvent) => void;
}

function resolveScene(view: CanvasView, size: MapSize, padding: MapPadding): MapScene {
  if ('sceneCamera' in view) return { ...size, camera: view.sceneCamera };
  const camera =
    'bbox' in view ? getFittedCamera(view.bbox, size, padding) : { headingDeg: 0, ...view };
  return createAnchoredScene(size, camera, getContentCenter(size, padding));
}

/** Holds the camera, and implements the map's imperative handle. */
export function useCanvasScene(props: MapViewProps): CanvasScene {
  const { top, right, bottom, left } = props.padding ?? NO_PADDING;
  const padding = useMemo(() => ({ top, right, bottom, left }), [top, right, bottom, left]);
  // Jest emits no layout events, so the window's size applies until the first one.
  const windowSize = useWindowDimensions();
  const [layoutSize, setLayoutSize] = useState<MapSize | null>(null);
  const { width, height } = layoutSize ?? windowSize;
  const [view, setView] = useState<CanvasView>(props.initialView);
  const scene = useMemo(
    () => resolveScene(view, { width, height }, padding),
    [view, width, height, padding],
  );

  useImperativeHandle(
    props.ref,
    () => {
      const size = { width, height };

      function requestView(getView: (currentCamera: MapCamera) => CanvasView): void {
        setView((currentView) => {
          const currentScene = resolveScene(currentView, size, padding);
          const { center } = getViewport(currentScene, padding);
          const requestedView = getView({ ...currentScene.camera, center });
          if (layoutSize === null) return requestedView;
          return { sceneCamera: resolveScene(requestedView, size, padding).camera };
        });
      }

      return {
        moveCamera: ({ center, zoom, headingDeg }) =>
          requestView((camera) => ({
            center: center ?? camera.center,
            zoom: zoom ?? camera.zoom,
            headingDeg: headingDeg ?? camera.headingDeg,
          })),
        fitBounds: (bbox) => requestView(() => ({ bbox })),
        changeZoom: (deltaZoom) =>
          requestView((camera) => ({ ...camera, zoom: camera.zoom + deltaZoom })),
      };
    },
    [width, height, padding, layoutSize],
  );

  return {
    scene,
    padding,
    setScene: ({ camera }) => setView({ sceneCamera: camera }),
    handleLayout: ({ nativeEvent: { layout } }) => {
      // A browser reports an empty layout while another screen covers this one.
      if (layout.width > 0 && layout.height > 0) setLayoutSize(layout);
    },
  };
}
