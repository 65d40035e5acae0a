import type { Route } from '@fernmile/contracts';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppButton, AppText, Badge, SectionCard } from '../../../shared/components';
import { ROUTE_TAG_ICONS } from '../../../shared/design';
import { ROUTE_TAG_LABELS } from '../../../shared/format';

const COLLAPSED_LINE_COUNT = 4;
const MAX_UNCOLLAPSED_LENGTH = 300;

export function DescriptionSection({ route }: { route: Route }): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsible = route.description.length > MAX_UNCOLLAPSED_LENGTH;
  return (
    <SectionCard title="About this route">
      <View style={styles.tags}>
        <Badge
          label={route.isLoop ? 'Loop' : 'Point to point'}
          icon={route.isLoop ? 'autorenew' : 'ray-start-arrow'}
        />
        {route.tags.map((tag) => (
          <Badge key={tag} label={ROUTE_TAG_LABELS[tag]} icon={ROUTE_TAG_ICONS[tag]} />
        ))}
      </View>
      {route.description !== '' && (
        <AppText
          selectable={!isCollapsible || isExpanded}
          numberOfLines={isCollapsible && !isExpanded ? COLLAPSED_LINE_COUNT : undefined}
        >
          {route.description}
        </AppText>
      )}
      {isCollapsible && (
        <AppButton
          label={isExpanded ? 'Show less' : 'Read more'}
          variant="text"
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </SectionCard>
  );
}

const styles = StyleSheet.create({ tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 } });
