/** Hill shading multiplies the land cover by a color between these. */
export const LIGHT_RGB = [255, 255, 252];
export const FLAT_SHADE_RGB = [246, 246, 246];
export const FLAT_SHADE_COLOR = `rgb(${FLAT_SHADE_RGB.join(',')})`;
export const SHADOW_RGB = [168, 178, 192];

/** Pale, and free of the strong green and blue in which the app draws routes. */
export const GROUND_COLORS = {
  land: '#fdfcf4',
  farmland: '#fcfaea',
  grass: '#f0f8dc',
  orchard: '#e9f5d2',
  park: '#dff3d0',
  heath: '#f1f0d8',
  scrub: '#e2f0cc',
  forest: '#d0e9c2',
  wetland: '#ddf1e6',
  sand: '#fff4cf',
  rock: '#f1eeeb',
  glacier: '#f2fbff',
  residential: '#f7f1e9',
  industrial: '#f1eeef',
};

export const COLORS = {
  water: '#b3d9ec',
  waterway: '#8cc3e0',
  waterText: '#2f6d94',
  building: '#dcd3c9',
  contour: '#9a7648',
  contourText: '#85643a',
  cliff: '#857c72',
  rail: '#a9a8ad',
  lift: '#5f5f66',
  motorway: '#f7c6a0',
  motorwayCasing: '#d3a17a',
  primary: '#fbd9a0',
  primaryCasing: '#cfab72',
  secondary: '#fdf0bc',
  secondaryCasing: '#c4b583',
  street: '#ffffff',
  streetCasing: '#bfb8ad',
  pedestrian: '#f3f1f4',
  closedRoad: '#ebe7e0',
  track: '#947444',
  path: '#c0432f',
  alpinePath: '#40363a',
  footway: '#c4806f',
  cycleway: '#8a6fc4',
  bridleway: '#7d8a2e',
  restricted: '#b5aea5',
  text: '#33312e',
  mutedText: '#5f5a53',
  parkText: '#47703f',
  peak: '#5c4426',
  facility: '#7d7468',
  hut: '#a63a28',
  transport: '#55729b',
  halo: 'rgba(252, 251, 246, 0.88)',
};
