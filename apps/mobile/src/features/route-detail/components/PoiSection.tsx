import { type Poi, POI_CATEGORIES, type PoiCategory } from '@fernmile/contracts';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { AppButton, AppText, SectionCard, Touchable } from '../../../shared/components';
import { createThemedStyles, POI_CATEGORY_COLORS, radii, spacing } from '../../../shared/design';
import { formatDistance, formatPoiSubtype, POI_CATEGORY_LABELS } from '../../../shared/format';
import { usePreference } from '../../../shared/hooks';
import { PoiCategoryTile } from './PoiCategoryTile';

const COLLAPSED_ROW_COUNT = 3;
const TILE_SIZE = 32;

interface PoiListProps {
  pois: Poi[];
  onSelect: (poi: Poi) => void;
}

function PoiRow({ poi, onPress }: { poi: Poi; onPress: () => void }): ReactNode {
  const styles = useStyles();
  const units = usePreference('units');
  const subtypeLabel = formatPoiSubtype(poi.subtype);
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <View style={styles.timeline}>
        <View style={styles.timelineLine} />
        <View
          style={[styles.timelineDot, { backgroundColor: POI_CATEGORY_COLORS[poi.category] }]}
        />
      </View>
      <View style={styles.rowText}>
        <AppText>{poi.name}</AppText>
        {subtypeLabel !== poi.name && (
          <AppText variant="caption" color="textMuted">
            {subtypeLabel}
          </AppText>
        )}
      </View>
      <AppText color="textMuted">at {formatDistance(poi.distanceAlongM, units)}</AppText>
    </Touchable>
  );
}

function PoiGroup({
  category,
  pois,
  onSelect,
}: PoiListProps & { category: PoiCategory }): ReactNode {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  if (pois.length === 0) return null;
  // The button is as tall as one row.
  const isCollapsed = !isExpanded && pois.length > COLLAPSED_ROW_COUNT + 1;
  const shownPois = isCollapsed ? pois.slice(0, COLLAPSED_ROW_COUNT) : pois;
  return (
    <View>
      <View style={styles.row}>
        <PoiCategoryTile category={category} size={TILE_SIZE} />
        <AppText variant="label" role="heading" style={styles.rowText}>
          {POI_CATEGORY_LABELS[category]}
        </AppText>
      </View>
      {shownPois.map((poi) => (
        <PoiRow key={poi.id} poi={poi} onPress={() => onSelect(poi)} />
      ))}
      {shownPois.length < pois.length && (
        <AppButton
          label={`Show ${pois.length - shownPois.length} more`}
          variant="text"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </View>
  );
}

export function PoiSection({ pois, onSelect }: PoiListProps): ReactNode {
  if (pois.length === 0) return null;
  return (
    <SectionCard title="Along the way">
      {POI_CATEGORIES.map((category) => (
        <PoiGroup
          key={category}
          category={category}
          pois={pois.filter((poi) => poi.category === category)}
          onSelect={onSelect}
        />
      ))}
    </SectionCard>
  );
}

const useStyles = createThemedStyles((palette) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  rowText: { flex: 1, paddingVertical: 6 },
  timeline: {
    width: TILE_SIZE,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
  timelineLine: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 2,
    backgroundColor: palette.divider,
  },
  timelineDot: { width: 10, height: 10, borderRadius: radii.pill },
}));
