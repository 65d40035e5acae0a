import {
  createSrtmElevationSource,
  importRegion,
  NO_ELEVATION,
  removeRegion,
} from '../../apps/server/src/features/region-import';
import { getTestDataPath } from '../../bench/support/inputs';
import { SAMPLE_REGIONS } from '../../dev/server/src/seed/sampleRegions';
import { SYNTHETIC_ELEVATION } from '../../dev/server/src/seed/syntheticElevation';

const reportProgress = () => undefined;

/** `overrides` are `ImportOptions`. */
export function importExtract(context, filePath, overrides = {}) {
  return importRegion(context, {
    filePath,
    name: 'Test region',
    elevationSource: NO_ELEVATION,
    markVerified: false,
    reportProgress,
    ...overrides,
  });
}

/** Imports `monaco` or `victoria` with synthetic elevation. */
export function importSampleRegion(context, sampleName = 'monaco', overrides = {}) {
  const { name, filePath } = SAMPLE_REGIONS[sampleName];
  return importExtract(context, filePath, {
    name,
    elevationSource: SYNTHETIC_ELEVATION,
    ...overrides,
  });
}

/** Imports `osm/NAME.osm.pbf` from `TEST_DATA_DIRECTORY`, with the elevation tiles that it has. */
export function importRealRegion(context, name, overrides = {}) {
  const elevationSource = createSrtmElevationSource(getTestDataPath('elevation'));
  return importExtract(context, getTestDataPath('osm', `${name}.osm.pbf`), {
    name,
    elevationSource,
    ...overrides,
  });
}

export function removeTestRegion(context, name) {
  return removeRegion(context, { name, reportProgress });
}

export async function removeAllRegions(context) {
  for (const { name } of await context.database.models.Region.findAll())
    await removeTestRegion(context, name);
}
