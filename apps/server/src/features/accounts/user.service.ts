import { emailSchema, type UpdateUserRequest, type User } from '@fernmile/contracts';

import { type Database, runTransaction } from '../../database';
import { ApiError } from '../../shared/ApiError';
import type { ServerContext } from '../../shared/context';
import { OperatorError } from '../../shared/OperatorError';
import { lockOwnedAndRatedRoutes } from './user.repository';
import { serializeUser } from './user.serializer';

export async function getUser({ database }: ServerContext, userId: string): Promise<User> {
  const user = await database.models.User.findByPk(userId);
  if (!user) throw new ApiError('unauthorized', 'The account was deleted');
  return serializeUser(user);
}

export async function updateUser(
  context: ServerContext,
  userId: string,
  changes: UpdateUserRequest,
): Promise<User> {
  await context.database.models.User.update(changes, { where: { id: userId } });
  return getUser(context, userId);
}

/** Foreign keys cascade to everything that the user created. */
export async function deleteUser({ database }: ServerContext, userId: string): Promise<void> {
  await runTransaction(database, async (transaction) => {
    await lockOwnedAndRatedRoutes(database, userId, transaction);
    await database.models.User.destroy({ where: { id: userId }, transaction });
  });
}

export async function grantModerator(database: Database, emailInput: string): Promise<void> {
  const email = emailSchema.safeParse(emailInput).data;
  const user = email && (await database.models.User.findOne({ where: { email } }));
  if (!user) {
    throw new OperatorError(
      `No account has the email address "${emailInput}". An account is created at its first sign-in.`,
    );
  }
  await user.update({ isModerator: true });
}
