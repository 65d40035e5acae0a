import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { getErrorMessage } from '../../../shared/api';
import {
  AppButton,
  FormIntroduction,
  FormScreen,
  Notice,
  QueryStatus,
} from '../../../shared/components';
import { ACTIVITY_ICONS } from '../../../shared/design';
import type { RootScreenProps } from '../../../shared/navigator';
import { useDependencies } from '../../../shared/ports';
import { EndpointDisclosure, useRouteData } from '../../routes';
import { ActiveLinkPanel } from '../components/ActiveLinkPanel';
import { useShareLink, useShareLinkChange } from '../hooks/useShareLink';

export function ShareScreen({ route: { params } }: RootScreenProps<'Share'>): ReactNode {
  const { shareSheet } = useDependencies();
  const { route, query: routeQuery } = useRouteData(params);
  const linkQuery = useShareLink(params.routeId);
  const creation = useShareLinkChange(params.routeId);
  const sharing = useMutation({ mutationFn: (message: string) => shareSheet.shareText(message) });

  if (!route || !linkQuery.data) {
    return (
      <FormScreen title="Share">
        <QueryStatus query={route ? linkQuery : routeQuery} />
      </FormScreen>
    );
  }

  const { link } = linkQuery.data;
  const error = link ? sharing.error : creation.error;
  return (
    <FormScreen
      title="Share"
      footer={
        <>
          {error && <Notice tone="error" message={getErrorMessage(error)} />}
          {link ? (
            <AppButton
              label="Send link"
              icon="share-variant"
              isLarge
              onPress={() => sharing.mutate(`${route.title} on Fernmile: ${link.url}`)}
            />
          ) : (
            <AppButton
              label="Create link"
              icon="link-variant"
              isLarge
              isPending={creation.isPending}
              onPress={() => creation.mutate('create')}
            />
          )}
        </>
      }
    >
      <FormIntroduction
        icon={ACTIVITY_ICONS[route.activity]}
        title={route.title}
        explanation="Anyone with the link can view and navigate this route, with or without an account. You can revoke the link at any time."
      />
      {link && <ActiveLinkPanel route={route} link={link} />}
      {!link && route.visibility !== 'public' && <EndpointDisclosure geometry={route.geometry} />}
    </FormScreen>
  );
}
