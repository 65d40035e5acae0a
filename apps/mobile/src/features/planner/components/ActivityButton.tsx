import type { Activity } from '@fernmile/contracts';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActivityGrid, AppText, Icon, ModalSheet, Touchable } from '../../../shared/components';
import { ACTIVITY_ICONS, spacing } from '../../../shared/design';
import { ACTIVITY_LABELS } from '../../../shared/format';

interface ActivityButtonProps {
  activities: readonly Activity[];
  activity: Activity;
  onSelect: (activity: Activity) => void;
}

export function ActivityButton({ activities, activity, onSelect }: ActivityButtonProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={`Activity: ${ACTIVITY_LABELS[activity]}`}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <View style={styles.icons}>
          <Icon name={ACTIVITY_ICONS[activity]} size={24} color="action" />
          <Icon name="chevron-down" size={18} color="action" />
        </View>
        <AppText variant="caption" color="action" numberOfLines={1} allowFontScaling={false}>
          {ACTIVITY_LABELS[activity]}
        </AppText>
      </Touchable>
      <ModalSheet isVisible={isOpen} title="Activity" onDismiss={() => setIsOpen(false)}>
        <ActivityGrid
          activities={activities}
          selectedActivity={activity}
          onSelect={(selectedActivity) => {
            setIsOpen(false);
            onSelect(selectedActivity);
          }}
        />
      </ModalSheet>
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 72,
    maxWidth: 104,
    paddingHorizontal: spacing.xs,
  },
  icons: { flexDirection: 'row', alignItems: 'center' },
});
