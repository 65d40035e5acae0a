export const PALACE = { lat: 43.7311, lon: 7.4211 };
export const HARBOR = { lat: 43.7358, lon: 7.4213 };
export const CASINO = { lat: 43.7395, lon: 7.4275 };
export const VICTORIA = { lat: -4.6232, lon: 55.4524 };
export const PARIS = { lat: 48.8566, lon: 2.3522 };

/** A walk across the Monaco sample region. */
export function createPlanRequest(overrides = {}) {
  return { activity: 'walk', preference: 'scenic', waypoints: [PALACE, CASINO], ...overrides };
}
