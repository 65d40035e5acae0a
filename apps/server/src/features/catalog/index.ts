export { findRegionRelationIds, storeCatalogCandidates } from './candidate.service';
export { type CatalogChanges, synchronizeCatalog } from './catalog.service';
export { RouteRelationCollector } from './RouteRelationCollector';
