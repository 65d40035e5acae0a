import type { PlaceType } from '@fernmile/contracts';

import type { IconName } from '../../../shared/design';

interface PlaceTypeAppearance {
  label: string;
  icon: IconName;
  isArea?: boolean;
}

export const PLACE_TYPE_APPEARANCES: Record<PlaceType, PlaceTypeAppearance> = {
  country: { label: 'Country', icon: 'earth', isArea: true },
  region: { label: 'Region', icon: 'map-outline', isArea: true },
  city: { label: 'City', icon: 'city-variant-outline', isArea: true },
  town: { label: 'Town', icon: 'home-city-outline', isArea: true },
  village: { label: 'Village', icon: 'home-group', isArea: true },
  neighborhood: { label: 'District', icon: 'home-group', isArea: true },
  locality: { label: 'Place', icon: 'map-marker-outline' },
  street: { label: 'Street', icon: 'road-variant' },
  address: { label: 'Address', icon: 'home-outline' },
  peak: { label: 'Mountain', icon: 'image-filter-hdr' },
  lake: { label: 'Lake', icon: 'waves' },
  park: { label: 'Nature', icon: 'pine-tree' },
  landmark: { label: 'Landmark', icon: 'star-outline' },
  station: { label: 'Station', icon: 'train' },
};
