import type { Region } from '@fernmile/contracts';
import { getDistanceM, intersectsBoundingBox, type LatLon, toPosition } from '@fernmile/geometry';
import type { ReactNode } from 'react';

import type { MapViewport } from '../../../shared/ports';
import { useRegions } from '../../discovery';
import { MIN_PLANNING_ZOOM } from '../hooks/usePlannerCamera';
import { MapCard } from './MapCard';

const OFFERED_REGION_COUNT = 2;

interface CoverageCardProps {
  viewport: MapViewport;
  onShowPosition: (position: LatLon) => void;
}

/** Leads to the nearest regions that have map data, before the user taps where there is none. */
export function CoverageCard({ viewport, onShowPosition }: CoverageCardProps): ReactNode {
  const regions = useRegions() ?? [];
  const isCovered = regions.some(({ bbox }) => intersectsBoundingBox(bbox, viewport.bbox));
  if (regions.length === 0 || (isCovered && viewport.zoom >= MIN_PLANNING_ZOOM)) return null;

  const getRegionDistanceM = ({ center }: Region): number =>
    getDistanceM(viewport.center, toPosition(center));
  const nearestRegions = [...regions]
    .sort((first, second) => getRegionDistanceM(first) - getRegionDistanceM(second))
    .slice(0, OFFERED_REGION_COUNT);
  return (
    <MapCard
      title={isCovered ? 'Zoom in to plan' : 'No planning here yet'}
      message="These are the nearest areas that Fernmile has mapped."
      buttons={nearestRegions.map(({ name, center }) => ({
        label: name,
        variant: 'neutral',
        onPress: () => onShowPosition(center),
      }))}
    />
  );
}
