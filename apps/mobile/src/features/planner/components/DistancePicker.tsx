import { Slider } from '@react-native-assets/slider';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppIconButton, AppText } from '../../../shared/components';
import { sizes, spacing, usePalette } from '../../../shared/design';
import { METERS_PER_UNIT } from '../../../shared/format';
import { usePreference } from '../../../shared/hooks';

const THUMB_SIZE = 24;

interface DistancePickerProps {
  distancesM: number[];
  selectedIndex: number;
  onSelect: (index: number) => void;
  /** Shown at the left of the stepper. */
  children: ReactNode;
}

export function DistancePicker({
  distancesM,
  selectedIndex,
  onSelect,
  children,
}: DistancePickerProps): ReactNode {
  const palette = usePalette();
  const units = usePreference('units');
  const lastIndex = distancesM.length - 1;
  return (
    <View>
      <View style={styles.row}>
        {children}
        <AppIconButton
          icon="minus"
          accessibilityLabel="Shorter"
          fillColor="surfaceMuted"
          isDisabled={selectedIndex === 0}
          onPress={() => onSelect(selectedIndex - 1)}
        />
        <AppText
          variant="headline"
          isCentered
          aria-live="polite"
          maxFontSizeMultiplier={1.3}
          style={styles.distance}
        >
          {Math.round(distancesM[selectedIndex] / METERS_PER_UNIT[units])} {units}
        </AppText>
        <AppIconButton
          icon="plus"
          accessibilityLabel="Longer"
          fillColor="surfaceMuted"
          isDisabled={selectedIndex === lastIndex}
          onPress={() => onSelect(selectedIndex + 1)}
        />
      </View>
      {/* Screen readers use the buttons, since the slider's value is an index. */}
      <View aria-hidden>
        <Slider
          value={selectedIndex}
          minimumValue={0}
          maximumValue={lastIndex}
          step={1}
          onValueChange={onSelect}
          thumbSize={THUMB_SIZE}
          thumbTintColor={palette.action}
          minimumTrackTintColor={palette.action}
          maximumTrackTintColor={palette.outline}
          style={styles.slider}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  distance: { flex: 1, fontVariant: ['tabular-nums'] },
  slider: { flexGrow: 0, height: sizes.touchTarget, marginHorizontal: THUMB_SIZE / 2 },
});
