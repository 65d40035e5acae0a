import type { MigrationContext } from '../migrator';

const OTHER_FILTERS =
  'score, verified, is_loop, has_reduced_traffic, has_unpaved, has_cobblestones';

/** Without them the planner expects one cluster per route, and sorts the routes of a wide view. */
const CELL_STATISTICS = [22, 23, 24, 25, 26, 27, 28, 29, 30].map(
  (shift) =>
    `CREATE STATISTICS route_listings_cells_${shift} (ndistinct)
       ON (x >> ${shift}), (y >> ${shift}) FROM route_listings;`,
);

/** A narrow copy of every public route, and its words. Triggers keep both equal to `routes`. */
export async function up({ queryInterface, transaction }: MigrationContext): Promise<void> {
  await queryInterface.sequelize.query(
    `
    CREATE TABLE route_listings (
      route_id uuid PRIMARY KEY REFERENCES routes ON DELETE CASCADE,
      owner_id uuid NOT NULL,
      -- The start on a Web Mercator grid of 2^30 by 2^30 units.
      x integer NOT NULL GENERATED ALWAYS AS (
        least(floor((start_lon / 360 + 0.5) * 2 ^ 30), 2 ^ 30 - 1)
      ) STORED,
      y integer NOT NULL GENERATED ALWAYS AS (
        least(greatest(floor((0.5 - asinh(tan(radians(start_lat))) / (2 * pi())) * 2 ^ 30), 0),
              2 ^ 30 - 1)
      ) STORED,
      distance_m integer NOT NULL,
      rank integer NOT NULL,
      score double precision NOT NULL,
      start_lon double precision NOT NULL,
      start_lat double precision NOT NULL,
      bounds box NOT NULL,
      verified boolean NOT NULL,
      is_loop boolean NOT NULL,
      has_reduced_traffic boolean NOT NULL,
      has_unpaved boolean NOT NULL,
      has_cobblestones boolean NOT NULL,
      activity text COLLATE "C" NOT NULL
    ) WITH (autovacuum_vacuum_scale_factor = 0.02);

    -- In these three, every filter column is a key, so only matching rows are read from the table.
    CREATE INDEX route_listings_view ON route_listings (activity, x, y, distance_m, ${OTHER_FILTERS});
    CREATE INDEX route_listings_rank ON route_listings
      (rank, route_id, x, y, distance_m, activity, ${OTHER_FILTERS});
    CREATE INDEX route_listings_distance ON route_listings
      (distance_m, route_id, x, y, activity, ${OTHER_FILTERS});

    CREATE INDEX route_listings_activity_distance ON route_listings (activity, distance_m, x, y);
    CREATE INDEX route_listings_y ON route_listings (y, x);
    CREATE INDEX route_listings_bounds ON route_listings USING gist (bounds);
    CREATE INDEX route_listings_owner ON route_listings (owner_id);
    CREATE INDEX route_listings_start ON route_listings
      USING gist ((ST_Point(start_lon, start_lat)::geography));

    ${CELL_STATISTICS.join('\n')}

    CREATE TABLE route_keywords (
      route_id uuid PRIMARY KEY REFERENCES route_listings ON DELETE CASCADE,
      -- Repeats the listing's, so that matches are sorted without reading their listings.
      rank integer NOT NULL,
      words tsvector NOT NULL
    );
    CREATE INDEX route_keywords_rank ON route_keywords (rank, route_id);
    -- Every search reads the whole pending list, so it is limited to 256 kB.
    CREATE INDEX route_keywords_words ON route_keywords USING gin (words)
      WITH (gin_pending_list_limit = 256);

    CREATE INDEX users_name_words ON users USING gin (array_to_tsvector(name_tokens))
      WITH (fastupdate = off);

    -- A changed start, activity or text is a deletion and an insertion, never an update, so that
    -- the triggers that maintain counts handle those two operations only.
    CREATE FUNCTION update_route_listings() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
      DELETE FROM route_listings listing USING changed_routes route
      WHERE listing.route_id = route.id
        AND (route.visibility <> 'public' OR route.is_unpublished
          OR (listing.activity, listing.start_lon, listing.start_lat)
            <> (route.activity, route.start_lon, route.start_lat));

      INSERT INTO route_listings (
        route_id, owner_id, activity, start_lon, start_lat, bounds, distance_m, verified, is_loop,
        has_reduced_traffic, has_unpaved, has_cobblestones, score, rank
      )
      SELECT id, owner_id, activity, start_lon, start_lat, box(line), distance_m, verified, is_loop,
        'reduced_traffic' = ANY (tags), 'unpaved' = ANY (tags), 'cobblestones' = ANY (tags),
        CASE WHEN score_count >= 3 THEN score_sum::float8 / score_count ELSE 0 END,
        -- The mean after adding three ratings of 3 stars. The last digit puts verified routes first.
        CASE WHEN score_count >= 3 THEN round(1000.0 * (score_sum + 9) / (score_count + 3))
          ELSE 3000 END * 10 + verified::integer
      FROM changed_routes
      WHERE visibility = 'public' AND NOT is_unpublished
      ON CONFLICT (route_id) DO UPDATE SET
        owner_id = excluded.owner_id, bounds = excluded.bounds, distance_m = excluded.distance_m,
        verified = excluded.verified, is_loop = excluded.is_loop,
        has_reduced_traffic = excluded.has_reduced_traffic, has_unpaved = excluded.has_unpaved,
        has_cobblestones = excluded.has_cobblestones, score = excluded.score, rank = excluded.rank;

      DELETE FROM route_keywords USING changed_routes
      WHERE route_id = id AND words <> array_to_tsvector(title_tokens || description_tokens);

      INSERT INTO route_keywords (route_id, rank, words)
      SELECT id, (SELECT rank FROM route_listings WHERE route_id = id),
        array_to_tsvector(title_tokens || description_tokens)
      FROM changed_routes
      WHERE visibility = 'public' AND NOT is_unpublished
      ON CONFLICT (route_id) DO UPDATE SET rank = excluded.rank
        WHERE route_keywords.rank <> excluded.rank;

      RETURN NULL;
    END $$;

    CREATE TRIGGER list_inserted_routes AFTER INSERT ON routes
      REFERENCING NEW TABLE AS changed_routes EXECUTE FUNCTION update_route_listings();
    CREATE TRIGGER list_updated_routes AFTER UPDATE ON routes
      REFERENCING NEW TABLE AS changed_routes EXECUTE FUNCTION update_route_listings();
    `,
    { transaction },
  );
}
