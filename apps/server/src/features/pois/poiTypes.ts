import { type Poi, POI_CATEGORIES, type PoiCategory } from '@fernmile/contracts';
import type { OsmTags } from '@fernmile/routing-engine';

/** How much a kind of POI matters to someone on a route. */
interface Importance {
  score: number;
  /** Greatest distance from the line. */
  radiusM: number;
  /** Least distance along the line between two POIs of one subtype. */
  spacingM: number;
}

const HIGH: Importance = { score: 3, radiusM: 200, spacingM: 200 };
const MEDIUM: Importance = { score: 2, radiusM: 100, spacingM: 750 };
const LOW: Importance = { score: 1, radiusM: 50, spacingM: 2500 };

/**
 * `osmTags` lists `key=value` alternatives. `defaultName` names an unnamed element; without it, an
 * unnamed element is no POI.
 */
type PoiTypeRow = [subtype: string, importance: Importance, osmTags: string, defaultName?: string];

const ROWS_BY_CATEGORY: Record<PoiCategory, PoiTypeRow[]> = {
  nature: [
    ['viewpoint', HIGH, 'tourism=viewpoint', 'Viewpoint'],
    ['peak', HIGH, 'natural=peak natural=volcano natural=hill'],
    ['waterfall', HIGH, 'waterway=waterfall natural=waterfall', 'Waterfall'],
    ['nature_reserve', HIGH, 'leisure=nature_reserve'],
    ['beach', HIGH, 'natural=beach', 'Beach'],
    ['lake', MEDIUM, 'water=lake water=reservoir water=pond'],
    ['mountain_pass', MEDIUM, 'mountain_pass=yes natural=saddle'],
    ['cave', MEDIUM, 'natural=cave_entrance', 'Cave'],
    ['park', MEDIUM, 'leisure=park leisure=garden'],
    ['bird_hide', MEDIUM, 'leisure=bird_hide', 'Bird hide'],
    ['spring', LOW, 'natural=spring natural=hot_spring', 'Spring'],
    ['rock', LOW, 'natural=rock natural=stone natural=arch'],
  ],
  culture: [
    ['castle', HIGH, 'historic=castle historic=manor'],
    ['fort', HIGH, 'historic=fort'],
    ['museum', HIGH, 'tourism=museum'],
    ['monastery', HIGH, 'amenity=monastery historic=monastery'],
    ['mill', HIGH, 'man_made=windmill man_made=watermill'],
    ['lighthouse', HIGH, 'man_made=lighthouse', 'Lighthouse'],
    ['ruins', MEDIUM, 'historic=ruins historic=archaeological_site'],
    ['monument', MEDIUM, 'historic=monument historic=city_gate historic=tower historic=building'],
    ['place_of_worship', MEDIUM, 'amenity=place_of_worship'],
    ['theater', LOW, 'amenity=theatre amenity=arts_centre'],
    ['memorial', LOW, 'historic=memorial historic=wayside_shrine historic=wayside_cross'],
    ['artwork', LOW, 'tourism=artwork tourism=gallery'],
  ],
  recreation: [
    ['zoo', HIGH, 'tourism=zoo tourism=aquarium'],
    ['theme_park', HIGH, 'tourism=theme_park'],
    ['attraction', MEDIUM, 'tourism=attraction'],
    [
      'tourist_information',
      MEDIUM,
      'information=office information=visitor_centre',
      'Tourist information',
    ],
    [
      'swimming',
      MEDIUM,
      'leisure=swimming_area leisure=water_park leisure=bathing_place',
      'Swimming spot',
    ],
    ['picnic_site', MEDIUM, 'tourism=picnic_site', 'Picnic site'],
    ['barbecue', LOW, 'amenity=bbq leisure=firepit', 'Barbecue spot'],
    ['playground', LOW, 'leisure=playground', 'Playground'],
    ['bench', LOW, 'amenity=bench leisure=picnic_table', 'Bench'],
  ],
  transport: [
    ['train_station', HIGH, 'railway=station railway=halt'],
    ['ferry_terminal', HIGH, 'amenity=ferry_terminal', 'Ferry terminal'],
    ['lift_station', MEDIUM, 'aerialway=station'],
    ['bus_station', MEDIUM, 'amenity=bus_station', 'Bus station'],
    ['marina', MEDIUM, 'leisure=marina', 'Marina'],
    ['boat_launch', LOW, 'leisure=slipway canoe=put_in waterway=access_point', 'Boat launch'],
    ['tram_stop', LOW, 'railway=tram_stop'],
    ['bus_stop', LOW, 'highway=bus_stop', 'Bus stop'],
    ['parking', LOW, 'amenity=parking', 'Parking'],
  ],
  hospitality: [
    ['mountain_hut', HIGH, 'tourism=alpine_hut tourism=wilderness_hut', 'Mountain hut'],
    ['cafe', MEDIUM, 'amenity=cafe amenity=ice_cream'],
    ['restaurant', MEDIUM, 'amenity=restaurant'],
    ['pub', MEDIUM, 'amenity=pub amenity=biergarten'],
    ['campsite', MEDIUM, 'tourism=camp_site tourism=caravan_site', 'Campsite'],
    ['hotel', LOW, 'tourism=hotel tourism=motel'],
    ['guest_house', LOW, 'tourism=guest_house tourism=hostel'],
    ['fast_food', LOW, 'amenity=fast_food'],
  ],
  services: [
    ['drinking_water', MEDIUM, 'amenity=drinking_water amenity=water_point', 'Drinking water'],
    ['toilets', MEDIUM, 'amenity=toilets', 'Toilets'],
    ['bicycle_repair', MEDIUM, 'shop=bicycle amenity=bicycle_repair_station', 'Bicycle repair'],
    ['groceries', MEDIUM, 'shop=supermarket shop=convenience'],
    ['bakery', MEDIUM, 'shop=bakery'],
    ['hospital', MEDIUM, 'amenity=hospital'],
    ['pharmacy', LOW, 'amenity=pharmacy', 'Pharmacy'],
    [
      'shelter',
      LOW,
      'shelter_type=weather_shelter shelter_type=basic_hut shelter_type=picnic_shelter',
      'Shelter',
    ],
    ['bicycle_rental', LOW, 'amenity=bicycle_rental', 'Bicycle rental'],
    ['boat_rental', LOW, 'amenity=boat_rental', 'Boat rental'],
    ['fuel', LOW, 'amenity=fuel', 'Fuel station'],
  ],
};

export interface PoiType {
  subtype: string;
  category: PoiCategory;
  importance: Importance;
  defaultName?: string;
}

const typesBySubtype = new Map<string, PoiType>();
const typesByOsmTag = new Map<string, PoiType>();
for (const category of POI_CATEGORIES) {
  for (const [subtype, importance, osmTags, defaultName] of ROWS_BY_CATEGORY[category]) {
    const poiType = { subtype, category, importance, defaultName };
    typesBySubtype.set(subtype, poiType);
    for (const osmTag of osmTags.split(' ')) typesByOsmTag.set(osmTag, poiType);
  }
}
const osmKeys = new Set([...typesByOsmTag.keys()].map((osmTag) => osmTag.split('=')[0]));

export function findPoiType(subtype: string): PoiType | undefined {
  return typesBySubtype.get(subtype);
}

/** A named place that people make a trip for. */
export function isSight({ subtype, category, name }: Poi): boolean {
  const poiType = findPoiType(subtype);
  return poiType?.importance === HIGH && category !== 'transport' && name !== poiType.defaultName;
}

/** The most important type that the tags describe. */
export function classifyPoi(tags: OsmTags): PoiType | undefined {
  let bestType: PoiType | undefined;
  for (const key in tags) {
    const poiType = osmKeys.has(key) ? typesByOsmTag.get(`${key}=${tags[key]}`) : undefined;
    if (!poiType || !(tags.name?.trim() || poiType.defaultName)) continue;
    if (poiType.importance.score > (bestType?.importance.score ?? 0)) bestType = poiType;
  }
  // A private castle is still a sight; private toilets are of no use.
  const isClosed = tags.access === 'private' || tags.access === 'no';
  return isClosed && bestType?.category !== 'culture' ? undefined : bestType;
}
