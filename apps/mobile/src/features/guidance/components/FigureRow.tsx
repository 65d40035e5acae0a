import type { ReactNode } from 'react';
import { Text, View } from 'react-native';

import { AppText } from '../../../shared/components';
import { createThemedStyles, spacing } from '../../../shared/design';
import { useMaxFontScale } from '../hooks/useIsShortScreen';

const UNIT_PATTERN = /(\s[a-z/]+\s?)/;

/** Figures to read at arm's length. The units are small, so that three fit the narrowest phone. */
export function FigureRow({
  figures,
}: {
  figures: readonly { value: string; caption: string }[];
}): ReactNode {
  const styles = useStyles();
  const maxFontScale = useMaxFontScale();
  return (
    <View style={styles.row}>
      {figures.map(({ value, caption }, figureIndex) => (
        <View
          key={figureIndex}
          accessible
          role="group"
          aria-label={`${caption}: ${value}`}
          style={[styles.figure, figureIndex > 0 && styles.dividedFigure]}
        >
          <AppText
            variant="display"
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={maxFontScale}
            style={styles.value}
          >
            {value.split(UNIT_PATTERN).map((part, partIndex) =>
              UNIT_PATTERN.test(part) ? (
                <Text key={partIndex} style={styles.unit}>
                  {part}
                </Text>
              ) : (
                part
              ),
            )}
          </AppText>
          <AppText
            color="textMuted"
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={maxFontScale}
          >
            {caption}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  row: { flexDirection: 'row', marginHorizontal: -spacing.md },
  figure: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '29%',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  dividedFigure: { borderLeftWidth: 1, borderLeftColor: palette.divider },
  value: { fontVariant: ['tabular-nums'] },
  unit: { fontSize: 14, fontWeight: '600' },
}));
