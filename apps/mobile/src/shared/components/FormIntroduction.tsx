import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type IconName, spacing } from '../design';
import { AppText } from './AppText';
import { IconTile } from './IconTile';

interface FormIntroductionProps {
  icon: IconName;
  title: string;
  explanation: string;
}

export function FormIntroduction({ icon, title, explanation }: FormIntroductionProps): ReactNode {
  return (
    <View style={styles.row}>
      <IconTile icon={icon} size={56} />
      <View style={styles.text}>
        <AppText variant="title" role="heading">
          {title}
        </AppText>
        <AppText color="textMuted">{explanation}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.lg, marginTop: spacing.sm },
  text: { flex: 1, gap: spacing.xs },
});
