import { planRequestSchema } from '@fernmile/contracts';

import { planDraft } from '../routeDrafts';

export const planningEndpoints = [
  {
    method: 'POST',
    path: '/routes/plan',
    requiresUser: true,
    body: planRequestSchema,
    handleRequest: ({ state, body }) => planDraft(state, body.waypoints),
  },
];
