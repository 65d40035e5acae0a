import type { MigrationContext } from '../migrator';

export async function up({ queryInterface, transaction }: MigrationContext): Promise<void> {
  await queryInterface.sequelize.query(
    `
    CREATE TABLE routes (
      id uuid PRIMARY KEY,
      owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      title text NOT NULL,
      title_tokens text[] NOT NULL,
      description text NOT NULL,
      description_tokens text[] NOT NULL,
      activity text NOT NULL,
      preference text NOT NULL,
      visibility text NOT NULL,
      source text NOT NULL,
      verified boolean NOT NULL DEFAULT false,
      is_unpublished boolean NOT NULL DEFAULT false,
      distance_m integer NOT NULL,
      duration_s integer NOT NULL,
      ascent_m integer,
      descent_m integer,
      is_loop boolean NOT NULL,
      tags text[] NOT NULL,
      score_sum integer NOT NULL DEFAULT 0,
      score_count integer NOT NULL DEFAULT 0,
      start_lon double precision NOT NULL,
      start_lat double precision NOT NULL,
      bbox double precision[] NOT NULL,
      line geometry(MultiLineString, 4326) NOT NULL,
      created_at timestamptz NOT NULL,
      updated_at timestamptz NOT NULL
    );
    CREATE INDEX routes_owner ON routes (owner_id, created_at DESC, id DESC);

    CREATE TABLE route_contents (
      route_id uuid PRIMARY KEY REFERENCES routes ON DELETE CASCADE,
      geometry json NOT NULL,
      waypoints json NOT NULL,
      instructions json NOT NULL,
      pois json NOT NULL,
      hazards json NOT NULL,
      surfaces json NOT NULL,
      one_way_sections json NOT NULL
    );
    `,
    { transaction },
  );
}
