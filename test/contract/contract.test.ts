import { afterAll, describe } from 'vitest';

import { defineAccountCases } from './accountCases';
import { defineBookmarkCases } from './bookmarkCases';
import { defineDiscoveryCases } from './discoveryCases';
import { defineDownloadCases } from './downloadCases';
import { createFakeImplementation, createServerImplementation } from './implementations';
import { defineMakerCases } from './makerCases';
import { defineModerationCases } from './moderationCases';
import { defineRatingCases } from './ratingCases';
import { defineRouteCreationCases } from './routeCreationCases';
import { defineRouteFileCases } from './routeFileCases';
import { defineRouteUpdateCases } from './routeUpdateCases';
import { defineSharingCases } from './sharingCases';
import { defineVisibilityCases } from './visibilityCases';

// The same cases run against both implementations, so that the fake cannot drift from the server.
describe.each([
  ['fake API', createFakeImplementation()],
  ['server', await createServerImplementation()],
])('%s', (_name, api) => {
  afterAll(() => api.close());

  describe('accounts', () => defineAccountCases(api));
  describe('route creation', () => defineRouteCreationCases(api));
  describe('route update', () => defineRouteUpdateCases(api));
  describe('route files', () => defineRouteFileCases(api));
  describe('ratings', () => defineRatingCases(api));
  describe('bookmarks', () => defineBookmarkCases(api));
  describe('sharing', () => defineSharingCases(api));
  describe('makers', () => defineMakerCases(api));
  describe('moderation', () => defineModerationCases(api));
  describe('visibility', () => defineVisibilityCases(api));
  describe('discovery', () => defineDiscoveryCases(api));
  describe('downloads', () => defineDownloadCases(api));
});
