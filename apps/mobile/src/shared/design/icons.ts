import type MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type {
  Activity,
  HazardType,
  InstructionType,
  PoiCategory,
  RouteTag,
  Visibility,
} from '@fernmile/contracts';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

export const ACTIVITY_ICONS: Record<Activity, IconName> = {
  walk: 'walk',
  cycle: 'bike',
  mtb: 'terrain',
  race_bike: 'bike-fast',
  gravel: 'bicycle',
  motorcycle: 'motorbike',
  antique_car: 'car-convertible',
  horse: 'horse-human',
  rollerblade: 'rollerblade',
  boat: 'sail-boat',
  canoe: 'rowing',
  kayak: 'kayaking',
};

export const INSTRUCTION_ICONS: Record<InstructionType, IconName> = {
  start: 'flag-outline',
  left: 'arrow-left-top',
  right: 'arrow-right-top',
  slight_left: 'arrow-top-left',
  slight_right: 'arrow-top-right',
  straight: 'arrow-up',
  u_turn: 'arrow-u-down-left',
  arrive: 'flag-checkered',
};

export const POI_CATEGORY_ICONS: Record<PoiCategory, IconName> = {
  nature: 'pine-tree',
  culture: 'castle',
  recreation: 'binoculars',
  transport: 'train-car',
  hospitality: 'silverware-fork-knife',
  services: 'information-outline',
};

export const HAZARD_ICONS: Record<HazardType, IconName> = {
  ferry: 'ferry',
  ford: 'waves',
  steps: 'stairs',
  dismount: 'walk',
  demanding_path: 'hiking',
  lock: 'gate',
  portage: 'transfer-right',
  closure: 'clock-alert-outline',
};

export const ROUTE_TAG_ICONS: Record<RouteTag, IconName> = {
  reduced_traffic: 'car-off',
  unpaved: 'grain',
  cobblestones: 'wall',
};

export const VISIBILITY_ICONS: Record<Visibility, IconName> = {
  private: 'lock-outline',
  shared: 'link-variant',
  public: 'earth',
};
