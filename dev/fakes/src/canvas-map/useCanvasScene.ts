import {
  createCenteredScene,
  getViewCamera,
  getViewport,
  type MapScene,
  useMapSize,
  useStablePadding,
} from '@fernmile/mobile/src/shared/map';
import type { MapCamera, MapPadding, MapViewProps } from '@fernmile/mobile/src/shared/ports';
import { useCallback, useImperativeHandle, useMemo, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** A box is fitted again on each change of size or padding. */
type CanvasView = MapViewProps['initialView'] | MapCamera;

interface CanvasScene {
  scene: MapScene;
  padding: MapPadding;
  setScene: (scene: MapScene) => void;
  handleLayout: (event: LayoutChangeEvent) => void;
}

function getCamera(scene: MapScene, padding: MapPadding): MapCamera {
  return { ...scene.camera, center: getViewport(scene, padding).center };
}

/** Holds the camera, and implements the map's imperative handle. */
export function useCanvasScene(props: MapViewProps): CanvasScene {
  const padding = useStablePadding(props.padding);
  const { size, hasLayout, handleLayout } = useMapSize();
  const [view, setView] = useState<CanvasView>(props.initialView);
  const createScene = useCallback(
    (sceneView: CanvasView) =>
      createCenteredScene(size, getViewCamera(sceneView, size, padding), padding),
    [size, padding],
  );
  const scene = useMemo(() => createScene(view), [createScene, view]);

  useImperativeHandle(
    props.ref,
    () => {
      function updateCamera(getNextCamera: (camera: MapCamera) => MapCamera): void {
        setView((currentView) => getNextCamera(getCamera(createScene(currentView), padding)));
      }

      return {
        moveCamera: ({ center, zoom, headingDeg }) =>
          updateCamera((camera) => ({
            center: center ?? camera.center,
            zoom: zoom ?? camera.zoom,
            headingDeg: headingDeg ?? camera.headingDeg,
          })),
        changeZoom: (deltaZoom) =>
          updateCamera((camera) => ({ ...camera, zoom: camera.zoom + deltaZoom })),
        fitBounds: (bbox) =>
          setView(hasLayout ? getCamera(createScene({ bbox }), padding) : { bbox }),
      };
    },
    [createScene, padding, hasLayout],
  );

  return {
    scene,
    padding,
    setScene: (nextScene) => setView(getCamera(nextScene, padding)),
    handleLayout,
  };
}
