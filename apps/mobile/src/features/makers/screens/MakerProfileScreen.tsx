import type { ReactNode } from 'react';

import { QueryStatus, ScreenHeader } from '../../../shared/components';
import { useCurrentUser } from '../../../shared/hooks';
import type { RootScreenProps } from '../../../shared/navigator';
import { BlockMakerButton } from '../components/BlockMakerButton';
import { MakerBand } from '../components/MakerBand';
import { MakerRouteList } from '../components/MakerRouteList';
import { useMaker } from '../hooks/useMakers';

export function MakerProfileScreen({
  route: { params },
}: RootScreenProps<'MakerProfile'>): ReactNode {
  const query = useMaker(params.makerId);
  const isOwnProfile = useCurrentUser()?.id === params.makerId;
  const maker = query.data;
  return (
    <>
      <ScreenHeader title="Route maker" variant="back">
        {maker && !isOwnProfile && !maker.isBlocked && <BlockMakerButton maker={maker} />}
      </ScreenHeader>
      {maker && <MakerBand maker={maker} />}
      {maker ? <MakerRouteList maker={maker} /> : <QueryStatus query={query} />}
    </>
  );
}
