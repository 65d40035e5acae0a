import type { ReactNode } from 'react';

import type { RootScreenProps } from '../../../shared/navigator';
import { DisplayNameStep } from '../components/DisplayNameStep';

export function DisplayNameScreen({ navigation }: RootScreenProps<'DisplayName'>): ReactNode {
  return <DisplayNameStep title="Your name" onSaved={() => navigation.goBack()} />;
}
