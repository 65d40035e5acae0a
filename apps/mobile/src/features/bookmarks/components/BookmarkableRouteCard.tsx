import type { RouteSummary } from '@fernmile/contracts';
import { memo, type ReactNode } from 'react';

import { RouteCard } from '../../../shared/components';
import { useRootNavigation } from '../../../shared/navigator';
import { BookmarkButton } from './BookmarkButton';

interface BookmarkableRouteCardProps {
  route: RouteSummary;
  shareToken?: string;
}

/** A route card that opens Route Detail and has a bookmark button. */
export const BookmarkableRouteCard = memo(function BookmarkableRouteCard({
  route,
  shareToken,
}: BookmarkableRouteCardProps): ReactNode {
  const navigation = useRootNavigation();
  const reference = { routeId: route.id, shareToken };
  return (
    <RouteCard
      route={route}
      onPress={() => navigation.navigate('RouteDetail', reference)}
      accessory={<BookmarkButton {...reference} routeTitle={route.title} />}
    />
  );
});
