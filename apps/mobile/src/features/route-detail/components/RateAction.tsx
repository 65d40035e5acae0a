import { MIN_SCORE_COUNT, type Route } from '@fernmile/contracts';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { getErrorMessage } from '../../../shared/api';
import {
  AppButton,
  AppText,
  Icon,
  ModalSheet,
  Notice,
  RoundAction,
  Touchable,
} from '../../../shared/components';
import { spacing } from '../../../shared/design';
import { formatCount } from '../../../shared/format';
import { useMemberAction } from '../../account';
import { useRateRoute } from '../hooks/useRouteMutations';

const STAR_VALUES = [1, 2, 3, 4, 5];

export function RateAction({
  route,
  shareToken,
}: {
  route: Route;
  shareToken?: string;
}): ReactNode {
  const runAsMember = useMemberAction();
  const rating = useRateRoute({ routeId: route.id, shareToken });
  const [isOpen, setIsOpen] = useState(false);
  const [chosenStars, setChosenStars] = useState<number | null>(null);
  const shownStars = chosenStars ?? route.viewerStars ?? 0;

  function openSheet(): void {
    rating.reset();
    setChosenStars(null);
    setIsOpen(true);
  }

  return (
    <>
      {route.viewerStars === null ? (
        <RoundAction
          icon="star-outline"
          label="Rate"
          onPress={() => runAsMember('Sign in to rate routes', openSheet)}
        />
      ) : (
        <RoundAction
          icon="star"
          tone="selection"
          label={`You gave ${route.viewerStars}`}
          accessibilityLabel={`You gave ${formatCount(route.viewerStars, 'star')}. Change rating`}
          onPress={openSheet}
        />
      )}
      <ModalSheet isVisible={isOpen} title="Rate this route" onDismiss={() => setIsOpen(false)}>
        <View role="radiogroup" aria-label="Your rating" style={styles.stars}>
          {STAR_VALUES.map((stars) => (
            <Touchable
              key={stars}
              role="radio"
              aria-label={formatCount(stars, 'star')}
              aria-checked={stars === shownStars}
              onPress={() => setChosenStars(stars)}
            >
              <Icon name={stars <= shownStars ? 'star' : 'star-outline'} size={48} color="star" />
            </Touchable>
          ))}
        </View>
        <AppText color="textMuted" isCentered>
          {formatCount(route.scoreCount, 'rating')} so far.
          {route.scoreAvg === null && ` The score shows from ${MIN_SCORE_COUNT} ratings.`}
        </AppText>
        {rating.isError && <Notice tone="error" message={getErrorMessage(rating.error)} />}
        <AppButton
          label="Save rating"
          isLarge
          isDisabled={shownStars === 0}
          isPending={rating.isPending}
          onPress={() => rating.mutate(shownStars, { onSuccess: () => setIsOpen(false) })}
        />
      </ModalSheet>
    </>
  );
}

const styles = StyleSheet.create({
  stars: { flexDirection: 'row', justifyContent: 'center', gap: spacing.sm },
});
