import { pageQuerySchema } from '@fernmile/contracts';

import { getPage } from '../router';

export const regionEndpoints = [
  {
    method: 'GET',
    path: '/regions',
    query: pageQuerySchema,
    handleRequest: ({ state, query }) => getPage(state.regions, query),
  },
];
