import {
  createSrtmElevationSource,
  importRegion,
} from '../../apps/server/src/features/region-import';
import { getTestDataPath } from '../../bench/support/inputs';
import { SAMPLE_REGIONS } from '../../dev/server/src/seed/sampleRegions';
import { SYNTHETIC_ELEVATION } from '../../dev/server/src/seed/syntheticElevation';

const IMPORT_DEFAULTS = { markVerified: false, reportProgress: () => undefined };

/** Imports `monaco` or `victoria` with synthetic elevation. `overrides` are `ImportOptions`. */
export function importSampleRegion(context, sampleName = 'monaco', overrides = {}) {
  return importRegion(context, {
    ...IMPORT_DEFAULTS,
    ...SAMPLE_REGIONS[sampleName],
    elevationSource: SYNTHETIC_ELEVATION,
    ...overrides,
  });
}

/** Imports `osm/NAME.osm.pbf` from `TEST_DATA_DIRECTORY`, with the elevation tiles that it has. */
export function importRealRegion(context, name, overrides = {}) {
  return importRegion(context, {
    ...IMPORT_DEFAULTS,
    name,
    filePath: getTestDataPath('osm', `${name}.osm.pbf`),
    elevationSource: createSrtmElevationSource(getTestDataPath('elevation')),
    ...overrides,
  });
}
