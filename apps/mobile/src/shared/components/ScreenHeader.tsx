import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, spacing } from '../design';
import { useRootNavigation } from '../navigator';
import { AppIconButton } from './AppIconButton';
import { AppText } from './AppText';

interface ScreenHeaderProps {
  title: string;
  /** `tab` is filled green; `back` adds a back arrow to that; `close` is a plain page sheet header. */
  variant: 'tab' | 'back' | 'close';
  /** Buttons at the right edge. */
  children?: ReactNode;
}

export function ScreenHeader({ title, variant, children }: ScreenHeaderProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useRootNavigation();
  const isFocused = useIsFocused();
  const isFilled = variant !== 'close';
  return (
    <View style={[isFilled ? styles.filledHeader : styles.plainHeader, { paddingTop: insets.top }]}>
      {isFilled && isFocused && <StatusBar barStyle="light-content" />}
      <View style={styles.row}>
        {variant === 'back' && (
          <AppIconButton
            icon="arrow-left"
            accessibilityLabel="Back"
            color="onHeader"
            onPress={() => navigation.goBack()}
            style={styles.backButton}
          />
        )}
        <AppText
          variant={variant === 'back' ? 'title' : 'headline'}
          color={isFilled ? 'onHeader' : 'text'}
          role="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          style={styles.title}
        >
          {title}
        </AppText>
        {children}
        {variant === 'close' && (
          <AppIconButton
            icon="close"
            accessibilityLabel="Close"
            fillColor="surfaceMuted"
            onPress={() => navigation.goBack()}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  filledHeader: { backgroundColor: palette.header },
  plainHeader: {
    backgroundColor: palette.surface,
    borderBottomWidth: 1,
    borderBottomColor: palette.divider,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 60,
    paddingHorizontal: spacing.gutter,
  },
  backButton: { marginLeft: -spacing.md },
  title: { flex: 1 },
}));
