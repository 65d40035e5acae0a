export type { ImportContext, ProgressReporter } from './importContext';
export { importRegion, removeRegion } from './regionImport.service';
export { createSrtmElevationSource, NO_ELEVATION } from './srtm';
