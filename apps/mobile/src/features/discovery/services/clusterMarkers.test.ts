import { mergeOverlappingClusters } from './clusterMarkers';

const PIN = { lat: 47.14, lon: 9.52, routeCount: 1, routeId: 'a', activity: 'walk' };
/** About 750 m east of the pin. */
const CLUSTER = { lat: 47.14, lon: 9.53, routeCount: 4 };

describe('mergeOverlappingClusters', () => {
  it('adds a covered pin to the count of the cluster over it', () => {
    expect(mergeOverlappingClusters([PIN, CLUSTER], 11)).toEqual([{ ...CLUSTER, routeCount: 5 }]);
  });

  it('keeps markers that do not touch', () => {
    expect(mergeOverlappingClusters([PIN, CLUSTER], 14)).toEqual([CLUSTER, PIN]);
  });
});
