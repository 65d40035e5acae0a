import { HStack, Image, type ImageProps, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  activityBackgroundTint,
  font,
  foregroundStyle,
  lineLimit,
  padding,
} from '@expo/ui/swift-ui/modifiers';
import {
  createLiveActivity,
  type LiveActivityEnvironment,
  type LiveActivityLayout,
} from 'expo-widgets';

export interface NextTurnActivityProps {
  systemName: NonNullable<ImageProps['systemName']>;
  distanceText: string;
  instructionText: string;
  footerText: string;
  backgroundColor: string;
  textColor: string;
}

/** Compiled to a string for the widget extension's runtime: it can use only its arguments. */
function NextTurnActivity(
  props: NextTurnActivityProps,
  environment: LiveActivityEnvironment,
): LiveActivityLayout {
  'widget';
  const content: NextTurnActivityProps = environment.isStale
    ? {
        ...props,
        systemName: 'location.slash',
        distanceText: '',
        instructionText: 'Open Fernmile to continue',
      }
    : props;
  const color = foregroundStyle(content.textColor);
  const smallSymbol = <Image systemName={content.systemName} color={content.textColor} size={16} />;
  const row = (
    <HStack spacing={16}>
      <Image systemName={content.systemName} color={content.textColor} size={40} />
      <VStack alignment="leading" spacing={2}>
        {content.distanceText === '' ? null : (
          <Text modifiers={[color, font({ size: 28, weight: 'bold' })]}>
            {content.distanceText}
          </Text>
        )}
        <Text modifiers={[color, font({ size: 18, weight: 'semibold' }), lineLimit(2)]}>
          {content.instructionText}
        </Text>
        <Text modifiers={[color, font({ size: 14 }), lineLimit(1)]}>{content.footerText}</Text>
      </VStack>
      <Spacer />
    </HStack>
  );

  return {
    banner: (
      <VStack modifiers={[padding({ all: 16 }), activityBackgroundTint(content.backgroundColor)]}>
        {row}
      </VStack>
    ),
    expandedBottom: row,
    compactLeading: smallSymbol,
    compactTrailing: <Text modifiers={[color]}>{content.distanceText}</Text>,
    minimal: smallSymbol,
  };
}

export const nextTurnActivity = createLiveActivity('NextTurnActivity', NextTurnActivity);
