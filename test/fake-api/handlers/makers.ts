import { pageQuerySchema } from '@fernmile/contracts';

import { listPublicRoutes } from '../routeAccess';
import { ApiError, getPage } from '../router';
import { omitRows, selectRows } from '../state';

function getMaker({ state, user }, makerId) {
  const maker = state.users.get(makerId);
  if (!maker) throw new ApiError('not_found', `No maker has id ${makerId}`);
  return {
    id: makerId,
    displayName: maker.displayName,
    routeCount: selectRows(listPublicRoutes(state), { ownerId: makerId }).length,
    followerCount: selectRows(state.follows, { makerId }).length,
    isFollowed: selectRows(state.follows, { makerId, userId: user?.id }).length > 0,
    isBlocked: selectRows(state.blocks, { makerId, userId: user?.id }).length > 0,
  };
}

/** `tableName` is `follows` or `blocks`. */
function createRelationEndpoints(tableName) {
  return [
    {
      method: 'POST',
      path: `/${tableName}/:makerId`,
      requiresUser: true,
      handleRequest(request) {
        const { state, user, params } = request;
        const relation = { userId: user.id, makerId: getMaker(request, params.makerId).id };
        if (relation.makerId === user.id)
          throw new ApiError('invalid_request', 'Expected another maker');
        state.follows = omitRows(state.follows, relation);
        state.blocks = omitRows(state.blocks, relation);
        state[tableName].unshift(relation);
      },
    },
    {
      method: 'DELETE',
      path: `/${tableName}/:makerId`,
      requiresUser: true,
      handleRequest({ state, user, params }) {
        state[tableName] = omitRows(state[tableName], { userId: user.id, makerId: params.makerId });
      },
    },
    {
      method: 'GET',
      path: `/${tableName}`,
      requiresUser: true,
      query: pageQuerySchema,
      handleRequest(request) {
        const relations = selectRows(request.state[tableName], { userId: request.user.id });
        const makers = relations.map(({ makerId }) => getMaker(request, makerId));
        return getPage(makers, request.query);
      },
    },
  ];
}

export const makerEndpoints = [
  {
    method: 'GET',
    path: '/makers/:id',
    handleRequest: (request) => getMaker(request, request.params.id),
  },
  ...createRelationEndpoints('follows'),
  ...createRelationEndpoints('blocks'),
];
