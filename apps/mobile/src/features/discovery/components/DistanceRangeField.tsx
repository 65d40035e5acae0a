import { RangeSlider } from '@react-native-assets/slider';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppIconButton, AppText } from '../../../shared/components';
import { createThemedStyles, radii, sizes, spacing, usePalette } from '../../../shared/design';
import { usePreference } from '../../../shared/hooks';
import {
  findNearestStopIndex,
  formatDistanceStop,
  listDistanceStopsKm,
} from '../services/distanceStops';

const THUMB_SIZE = 24;
const MAX_FONT_SCALE = 1.3;

interface StepperProps {
  label: string;
  valueText: string;
  index: number;
  minIndex: number;
  maxIndex: number;
  onChange: (index: number) => void;
}

function Stepper({
  label,
  valueText,
  index,
  minIndex,
  maxIndex,
  onChange,
}: StepperProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.stepper}>
      <AppIconButton
        icon="minus"
        accessibilityLabel={`Decrease ${label.toLowerCase()} distance`}
        isDisabled={index <= minIndex}
        onPress={() => onChange(index - 1)}
      />
      <View accessible aria-live="polite" style={styles.stepperValue}>
        <AppText variant="caption" color="textMuted" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {label}
        </AppText>
        <AppText variant="subtitle" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {valueText}
        </AppText>
      </View>
      <AppIconButton
        icon="plus"
        accessibilityLabel={`Increase ${label.toLowerCase()} distance`}
        isDisabled={index >= maxIndex}
        onPress={() => onChange(index + 1)}
      />
    </View>
  );
}

interface DistanceRangeFieldProps {
  rangeKm: [minKm: number, maxKm: number];
  onChange: (rangeKm: [minKm: number, maxKm: number]) => void;
}

export function DistanceRangeField({ rangeKm, onChange }: DistanceRangeFieldProps): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const units = usePreference('units');
  const stopsKm = listDistanceStopsKm(units);
  const lastIndex = stopsKm.length - 1;
  const [lowIndex, highIndex] = rangeKm.map((distanceKm) =>
    findNearestStopIndex(stopsKm, distanceKm),
  );
  const selectStops = ([low, high]: [number, number]): void =>
    onChange([stopsKm[low], stopsKm[high]]);

  return (
    <>
      {/* Screen readers use the steppers, since the slider's values are indexes. */}
      <View aria-hidden>
        <RangeSlider
          testID="distance-slider"
          range={[lowIndex, highIndex]}
          minimumValue={0}
          maximumValue={lastIndex}
          step={1}
          minimumRange={1}
          onValueChange={selectStops}
          thumbSize={THUMB_SIZE}
          thumbTintColor={palette.action}
          inboundColor={palette.action}
          outboundColor={palette.outline}
          style={styles.slider}
        />
      </View>
      <View style={styles.steppers}>
        <Stepper
          label="Minimum"
          valueText={formatDistanceStop(rangeKm[0], units)}
          index={lowIndex}
          minIndex={0}
          maxIndex={highIndex - 1}
          onChange={(index) => selectStops([index, highIndex])}
        />
        <Stepper
          label="Maximum"
          valueText={formatDistanceStop(rangeKm[1], units)}
          index={highIndex}
          minIndex={lowIndex + 1}
          maxIndex={lastIndex}
          onChange={(index) => selectStops([lowIndex, index])}
        />
      </View>
    </>
  );
}

const useStyles = createThemedStyles((palette) => ({
  slider: { flexGrow: 0, height: sizes.touchTarget, marginHorizontal: THUMB_SIZE / 2 },
  steppers: { flexDirection: 'row', gap: spacing.sm },
  stepper: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: palette.surfaceMuted,
  },
  // The buttons' icons are narrower than their targets, which leaves room for large text.
  stepperValue: {
    flex: 1,
    alignItems: 'center',
    marginHorizontal: -spacing.md,
    pointerEvents: 'none',
  },
}));
