import type { ModelStatic, Sequelize } from 'sequelize';

import {
  type CatalogCandidateRecord,
  type CatalogEntryRecord,
  defineCatalogCandidateModel,
  defineCatalogEntryModel,
} from './catalog.model';
import { defineRegionModel, type RegionRecord } from './region.model';
import { defineRegionImportModel, type RegionImportRecord } from './regionImport.model';
import { defineRegionPoiModel, type RegionPoiRecord } from './regionPoi.model';

export interface RegionModels {
  Region: ModelStatic<RegionRecord>;
  RegionImport: ModelStatic<RegionImportRecord>;
  RegionPoi: ModelStatic<RegionPoiRecord>;
  CatalogCandidate: ModelStatic<CatalogCandidateRecord>;
  CatalogEntry: ModelStatic<CatalogEntryRecord>;
}

export function defineRegionModels(sequelize: Sequelize): RegionModels {
  return {
    Region: defineRegionModel(sequelize),
    RegionImport: defineRegionImportModel(sequelize),
    RegionPoi: defineRegionPoiModel(sequelize),
    CatalogCandidate: defineCatalogCandidateModel(sequelize),
    CatalogEntry: defineCatalogEntryModel(sequelize),
  };
}
