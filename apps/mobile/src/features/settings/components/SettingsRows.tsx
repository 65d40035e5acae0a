import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { AppText, type Choice, ChoiceSheet, Icon, ListRow } from '../../../shared/components';
import { createThemedStyles, type IconName, radii, spacing } from '../../../shared/design';

interface RowProps {
  icon: IconName;
  title: string;
  description?: string;
}

export function SettingsGroup({
  title,
  children,
}: {
  title?: string;
  children: ReactNode;
}): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      {title !== undefined && (
        <AppText variant="label" color="action" role="heading" style={styles.groupTitle}>
          {title}
        </AppText>
      )}
      {children}
    </View>
  );
}

export function LinkRow(rowProps: RowProps & { onPress: () => void }): ReactNode {
  return <ListRow accessory={<Icon name="chevron-right" color="textMuted" />} {...rowProps} />;
}

interface ChoiceRowProps<Value extends string> extends Omit<RowProps, 'description'> {
  choices: readonly Choice<Value>[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

export function ChoiceRow<Value extends string>({
  icon,
  ...sheetProps
}: ChoiceRowProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const selectedChoice = sheetProps.choices.find(
    (choice) => choice.value === sheetProps.selectedValue,
  );
  return (
    <>
      <LinkRow
        icon={icon}
        title={sheetProps.title}
        description={selectedChoice?.label}
        onPress={() => setIsOpen(true)}
      />
      <ChoiceSheet isVisible={isOpen} onDismiss={() => setIsOpen(false)} {...sheetProps} />
    </>
  );
}

const useStyles = createThemedStyles((palette) => ({
  group: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: palette.surface,
  },
  groupTitle: { marginTop: spacing.md, marginBottom: spacing.xs },
}));
