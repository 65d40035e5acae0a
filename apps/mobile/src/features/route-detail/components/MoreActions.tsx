import type { Route } from '@fernmile/contracts';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { ListRow, ModalSheet, RoundAction } from '../../../shared/components';
import type { IconName } from '../../../shared/design';
import { useCurrentUser } from '../../../shared/hooks';
import { useRootNavigation } from '../../../shared/navigator';
import { useMemberAction } from '../../account';
import { ExportSheet } from '../../route-files';
import { useCopyRoute, useModerateRoute } from '../hooks/useRouteMutations';

interface MenuItem {
  isShown: boolean;
  icon: IconName;
  title: string;
  runAction: () => void;
}

export function MoreActions({
  route,
  shareToken,
}: {
  route: Route;
  shareToken?: string;
}): ReactNode {
  const navigation = useRootNavigation();
  const runAsMember = useMemberAction();
  const user = useCurrentUser();
  const copy = useCopyRoute(route.id);
  const reference = { routeId: route.id, shareToken };
  const moderation = useModerateRoute(reference);
  const [openSheet, setOpenSheet] = useState<'menu' | 'export' | null>(null);
  const isOwner = user?.id === route.ownerId;
  const isPublic = route.visibility === 'public';
  const isModerator = user?.isModerator === true;

  function copyRoute(): void {
    copy.mutate(undefined, {
      onSuccess: ({ id }) => navigation.push('RouteDetail', { routeId: id }),
    });
  }

  const menuItems: MenuItem[] = [
    {
      isShown: isOwner,
      icon: 'pencil-outline',
      title: 'Edit details',
      runAction: () => navigation.navigate('RouteEditor', { routeId: route.id }),
    },
    {
      isShown: isOwner,
      icon: 'map-marker-path',
      title: 'Edit line',
      runAction: () => navigation.popTo('Tabs', { screen: 'Plan', params: { routeId: route.id } }),
    },
    {
      isShown: true,
      icon: 'swap-vertical',
      title: 'Navigate in reverse',
      runAction: () => navigation.navigate('Navigation', { ...reference, isReversed: true }),
    },
    {
      isShown: true,
      icon: 'export-variant',
      title: 'Export GPX or TCX',
      runAction: () => setOpenSheet('export'),
    },
    {
      isShown: isPublic || isOwner,
      icon: 'content-copy',
      title: 'Copy to my routes',
      runAction: () => runAsMember('Sign in to copy routes', copyRoute),
    },
    {
      isShown: !isOwner,
      icon: 'flag-outline',
      title: 'Report route',
      runAction: () =>
        runAsMember('Sign in to report a route', () =>
          navigation.navigate('ReportRoute', reference),
        ),
    },
    {
      isShown: isModerator && isPublic,
      icon: 'check-decagram-outline',
      title: route.verified ? 'Remove Verified mark' : 'Mark as verified',
      runAction: () => moderation.mutate({ verified: !route.verified }),
    },
    {
      isShown: isModerator && route.visibility !== 'private',
      icon: 'eye-off-outline',
      title: route.isUnpublished ? 'Publish again' : 'Unpublish',
      runAction: () => moderation.mutate({ isUnpublished: !route.isUnpublished }),
    },
  ];

  return (
    <>
      <RoundAction icon="dots-horizontal" label="More" onPress={() => setOpenSheet('menu')} />
      <ModalSheet
        isVisible={openSheet === 'menu'}
        title="More actions"
        onDismiss={() => setOpenSheet(null)}
      >
        <View>
          {menuItems
            .filter((item) => item.isShown)
            .map(({ icon, title, runAction }) => (
              <ListRow
                key={title}
                icon={icon}
                title={title}
                onPress={() => {
                  setOpenSheet(null);
                  runAction();
                }}
              />
            ))}
        </View>
      </ModalSheet>
      <ExportSheet
        isVisible={openSheet === 'export'}
        route={route}
        shareToken={shareToken}
        onDismiss={() => setOpenSheet(null)}
      />
    </>
  );
}
