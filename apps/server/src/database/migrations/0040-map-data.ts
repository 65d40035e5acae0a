import type { MigrationContext } from '../migrator';

const LAYERS = ['extent', 'ground', 'water', 'waterway', 'contour', 'building', 'road', 'label'];

export async function up({ queryInterface, transaction }: MigrationContext): Promise<void> {
  const layerIndexes = LAYERS.map(
    (layer) =>
      `CREATE INDEX map_features_${layer} ON map_features USING gist (geometry) WHERE layer = '${layer}';`,
  );
  await queryInterface.sequelize.query(
    `
    CREATE TABLE map_features (
      region_id integer NOT NULL REFERENCES regions ON DELETE CASCADE,
      sort_key real NOT NULL,
      min_zoom smallint NOT NULL,
      layer text NOT NULL,
      kind text NOT NULL,
      variant text,
      name text,
      geometry geometry(Geometry, 3857) NOT NULL
    );
    -- Every render reads large polygons again, so they are stored without compression.
    ALTER TABLE map_features ALTER geometry SET STORAGE EXTERNAL;
    CREATE INDEX map_features_region ON map_features (region_id);
    ${layerIndexes.join('\n')}

    CREATE TABLE map_tiles (
      zoom integer,
      y integer,
      x integer,
      region_id integer REFERENCES regions ON DELETE CASCADE,
      estimated_bytes integer NOT NULL,
      PRIMARY KEY (zoom, y, x, region_id)
    );
    CREATE INDEX map_tiles_region ON map_tiles (region_id);
    `,
    { transaction },
  );
}
