export { findRegionRelationIds, storeCatalogCandidates } from './candidate.service';
export { type CatalogChanges, synchronizeCatalog } from './catalog.service';
export { assembleCatalogRoutes, type RejectedRelation } from './catalogRoutes';
export { RouteRelationCollector } from './RouteRelationCollector';
