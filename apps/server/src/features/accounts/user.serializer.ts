import type { User } from '@fernmile/contracts';

import type { UserRecord } from '../../database/models/user.model';

/** For the account's holder only, because it includes the email address. */
export function serializeUser(user: UserRecord): User {
  return {
    id: user.id,
    displayName: user.displayName,
    email: user.email ?? '',
    units: user.units,
    isModerator: user.isModerator,
    createdAt: user.createdAt.toISOString(),
  };
}
