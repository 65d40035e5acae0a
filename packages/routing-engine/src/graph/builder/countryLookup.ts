import { driveSide, iso1A2Code } from '@rapideditor/country-coder';

import type { OsmPosition } from '../../osmFeatures';
import type { Country } from '../../tags/wayAttributes';

/** About 1 km, which is also the precision of the library's borders. */
const CELLS_PER_DEGREE = 100;

export function createCountryLookup(): (position: OsmPosition) => Country {
  const countriesByCell = new Map<number, Country>();
  return ([lon, lat]) => {
    const column = Math.round(lon * CELLS_PER_DEGREE);
    const row = Math.round(lat * CELLS_PER_DEGREE);
    const cell = row * 360 * CELLS_PER_DEGREE + column;
    let country = countriesByCell.get(cell);
    if (!country) {
      const center: OsmPosition = [column / CELLS_PER_DEGREE, row / CELLS_PER_DEGREE];
      country = {
        countryCode: iso1A2Code(center) ?? '',
        drivesOnLeft: driveSide(center) === 'left',
      };
      countriesByCell.set(cell, country);
    }
    return country;
  };
}
