import {
  useCallback,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useMemo,
  useState,
} from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { MapCamera, MapPadding, MapViewport, MapViewProps } from '../ports';
import { createCenteredScene, getViewCamera, getViewport, type MapScene } from './mapProjection';
import { useMapSize, useStablePadding } from './useMapLayout';

/** A box is fitted again on each change of size or padding. */
type RequestedView = MapViewProps['initialView'] | MapCamera;

interface ComputedScene {
  scene: MapScene;
  /** For a gesture. The viewport is reported at `endMove`. */
  moveScene: (scene: MapScene) => void;
  endMove: () => void;
  handleLayout: (event: LayoutChangeEvent) => void;
}

function getCamera(scene: MapScene, padding: MapPadding): MapCamera {
  return { ...scene.camera, center: getViewport(scene, padding).center };
}

/** The camera of a map that has no native view: implements its handle and reports its viewport. */
export function useComputedScene(props: MapViewProps): ComputedScene {
  const padding = useStablePadding(props.padding);
  const { size, hasLayout, handleLayout } = useMapSize();
  const [view, setView] = useState<RequestedView>(props.initialView);
  const createScene = useCallback(
    (sceneView: RequestedView) =>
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

  const [isMoving, setIsMoving] = useState(false);
  const reportViewport = useEffectEvent((viewport: MapViewport) =>
    props.onViewportChange?.(viewport),
  );
  useEffect(() => {
    if (!isMoving) reportViewport(getViewport(scene, padding));
  }, [scene, padding, isMoving]);

  function moveScene(nextScene: MapScene): void {
    setIsMoving(true);
    setView(getCamera(nextScene, padding));
  }

  return { scene, moveScene, endMove: () => setIsMoving(false), handleLayout };
}
