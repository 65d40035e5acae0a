import { useMemo, useState } from 'react';
import { type LayoutChangeEvent, useWindowDimensions } from 'react-native';

import type { MapPadding } from '../ports';
import { type MapSize, NO_PADDING } from './mapProjection';

interface MapSizeState {
  /** The window's size until the first layout. Its identity changes only with its values. */
  size: MapSize;
  hasLayout: boolean;
  handleLayout: (event: LayoutChangeEvent) => void;
}

export function useMapSize(): MapSizeState {
  const windowSize = useWindowDimensions();
  const [layoutSize, setLayoutSize] = useState<MapSize | null>(null);
  const { width, height } = layoutSize ?? windowSize;
  const size = useMemo(() => ({ width, height }), [width, height]);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A hidden screen can report an empty layout.
    if (layout.width > 0 && layout.height > 0) setLayoutSize(layout);
  }

  return { size, hasLayout: layoutSize !== null, handleLayout };
}

/** The result's identity changes only with its values. */
export function useStablePadding({ top, right, bottom, left } = NO_PADDING): MapPadding {
  return useMemo(() => ({ top, right, bottom, left }), [top, right, bottom, left]);
}
