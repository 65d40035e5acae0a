import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, type IconName, spacing } from '../design';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface TabStripProps<Name extends string> {
  tabs: readonly { name: Name; label: string; icon: IconName }[];
  selectedName: Name;
  onSelect: (name: Name) => void;
}

/** Equal-width tabs above a list, with the selected one underlined. */
export function TabStrip<Name extends string>({
  tabs,
  selectedName,
  onSelect,
}: TabStripProps<Name>): ReactNode {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.strip}>
      {tabs.map(({ name, label, icon }) => {
        const isSelected = name === selectedName;
        const color = isSelected ? 'action' : 'textMuted';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-label={label}
            aria-selected={isSelected}
            onPress={() => onSelect(name)}
            style={[styles.tab, isSelected && styles.selectedTab]}
          >
            <Icon name={icon} size={20} color={color} />
            <AppText variant="label" color={color} maxFontSizeMultiplier={1.25}>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  strip: {
    flexDirection: 'row',
    backgroundColor: palette.surface,
    borderBottomWidth: 1,
    borderBottomColor: palette.divider,
  },
  tab: {
    flex: 1,
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingTop: 3,
    borderBottomWidth: 3,
    borderBottomColor: 'transparent',
  },
  selectedTab: { borderBottomColor: palette.action },
}));
