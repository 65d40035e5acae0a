import { createInjectClient } from './apiClient';

/** Returns `findPlaces(text, otherParameters)`, which resolves to the items of `GET /geocode`. */
export function createPlaceFinder(server) {
  const visitor = createInjectClient(server);
  return async (q, otherParameters = {}) => {
    const { body } = await visitor.get(
      `/geocode?${new URLSearchParams({ q, ...otherParameters })}`,
    );
    return body.items;
  };
}

/** For example "Munich, Bavaria, Germany". */
export function formatPlace({ name, regionName } = {}) {
  return [name, regionName].filter(Boolean).join(', ');
}
