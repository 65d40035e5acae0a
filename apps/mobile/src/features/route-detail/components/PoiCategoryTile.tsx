import type { PoiCategory } from '@fernmile/contracts';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../shared/components';
import { POI_CATEGORY_COLORS, POI_CATEGORY_ICONS } from '../../../shared/design';

export function PoiCategoryTile({
  category,
  size,
}: {
  category: PoiCategory;
  size: number;
}): ReactNode {
  return (
    <View
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius: size / 4,
          backgroundColor: POI_CATEGORY_COLORS[category],
        },
      ]}
    >
      <Icon name={POI_CATEGORY_ICONS[category]} size={Math.round(size * 0.57)} color="onHeader" />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
