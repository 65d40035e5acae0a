import type { RoadClass } from './roadClass';
import type { TravelMode } from './travelMode';

/** From the most to the least permissive. */
export const ACCESS_LEVELS = [
  'yes',
  /** Only to reach a point on the way. */
  'destination',
  /** Legal only where there is no alternative, such as a road with a compulsory side path. */
  'discouraged',
  /** On foot, pushing the bicycle, leading the horse or carrying the canoe. */
  'dismount',
  /** Not forbidden, but passable only where a signposted route confirms it. */
  'unconfirmed',
  'no',
] as const;
export type Access = (typeof ACCESS_LEVELS)[number];

/** A mode that is absent has no access. */
export type AccessByMode = Partial<Record<TravelMode, Access>>;

const MOTORIZED: AccessByMode = { motorcycle: 'yes', motorcar: 'yes' };
const NON_MOTORIZED: AccessByMode = { foot: 'yes', bicycle: 'yes', horse: 'yes' };
const PUBLIC_ROAD: AccessByMode = { ...MOTORIZED, ...NON_MOTORIZED };
const PEDESTRIAN: AccessByMode = { foot: 'yes', bicycle: 'dismount' };

const WORLDWIDE_ACCESS: Record<RoadClass, AccessByMode> = {
  motorway: MOTORIZED,
  trunk: PUBLIC_ROAD,
  primary: PUBLIC_ROAD,
  secondary: PUBLIC_ROAD,
  tertiary: PUBLIC_ROAD,
  unclassified: PUBLIC_ROAD,
  residential: PUBLIC_ROAD,
  living_street: PUBLIC_ROAD,
  service: PUBLIC_ROAD,
  driveway: { ...NON_MOTORIZED, motorcycle: 'destination', motorcar: 'destination' },
  track: { ...NON_MOTORIZED, motorcycle: 'destination', motorcar: 'destination' },
  cycleway: { bicycle: 'yes' },
  pedestrian: PEDESTRIAN,
  footway: PEDESTRIAN,
  path: NON_MOTORIZED,
  bridleway: { horse: 'yes' },
  steps: PEDESTRIAN,
  via_ferrata: {},
  ferry: { foot: 'yes', bicycle: 'yes' },
  waterway: { boat: 'yes', canoe: 'yes' },
  stream: { canoe: 'unconfirmed' },
  other: {},
};

interface CountryException {
  /** ISO 3166-1 alpha-2 codes. */
  countryCodes: readonly string[];
  access: AccessByMode;
}

const COUNTRY_EXCEPTIONS: Partial<Record<RoadClass, readonly CountryException[]>> = {
  trunk: [
    {
      countryCodes: ['AT', 'BE', 'CH', 'DK', 'FR', 'HU', 'LI', 'NL', 'SK'],
      access: { foot: 'no', bicycle: 'no', horse: 'no' },
    },
  ],
  track: [{ countryCodes: ['DK'], access: { motorcycle: 'no', motorcar: 'no' } }],
  cycleway: [
    {
      countryCodes: 'AU BE BY CA CH DK FI GB GR HU IE IS LI LU NL NO NZ PH SE TH TR US'.split(' '),
      access: { foot: 'yes' },
    },
  ],
  pedestrian: [{ countryCodes: ['BE', 'FI', 'FR', 'IT', 'NO', 'SE'], access: { bicycle: 'yes' } }],
  footway: [{ countryCodes: ['IS', 'NO'], access: { bicycle: 'yes' } }],
  path: [
    { countryCodes: ['AT'], access: { bicycle: 'dismount', horse: 'no' } },
    { countryCodes: ['DK'], access: { horse: 'no' } },
  ],
  bridleway: [
    { countryCodes: ['GB', 'IE', 'US'], access: { foot: 'yes', bicycle: 'yes' } },
    { countryCodes: ['NL', 'NO', 'SE'], access: { foot: 'yes' } },
  ],
};

/** Access to a way that has no access tags. */
export function getDefaultAccess(
  roadClass: RoadClass,
  mode: TravelMode,
  countryCode: string,
): Access {
  const exception = COUNTRY_EXCEPTIONS[roadClass]?.find(({ countryCodes }) =>
    countryCodes.includes(countryCode),
  );
  return exception?.access[mode] ?? WORLDWIDE_ACCESS[roadClass][mode] ?? 'no';
}
