import type { MigrationContext } from '../migrator';

/**
 * Numbers of public routes per map cell and per word.
 *
 * A count is the sum of all rows with its key. A writer merges its change with the rows that it can
 * lock at once and leaves the others, so writers never wait for each other and cannot deadlock, even
 * while a region import holds its transaction open.
 */
export async function up({ queryInterface, transaction }: MigrationContext): Promise<void> {
  await queryInterface.sequelize.query(
    `
    -- Level n divides the world into 2^n by 2^n cells. The activity 'all' holds the totals.
    CREATE TABLE route_cell_counts (
      id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
      level integer NOT NULL,
      cell_x integer NOT NULL,
      cell_y integer NOT NULL,
      route_count integer NOT NULL,
      x_sum bigint NOT NULL,
      y_sum bigint NOT NULL,
      activity text COLLATE "C" NOT NULL
    ) WITH (autovacuum_vacuum_scale_factor = 0.02);
    CREATE INDEX route_cell_counts_cell ON route_cell_counts (level, cell_x, activity, cell_y);

    CREATE FUNCTION update_route_cell_counts() RETURNS trigger LANGUAGE plpgsql SET jit = off AS $$
    DECLARE
      delta integer := CASE TG_OP WHEN 'INSERT' THEN 1 ELSE -1 END;
    BEGIN
      WITH changes AS (
        SELECT level, x >> (30 - level) AS cell_x, y >> (30 - level) AS cell_y,
          counted_activity AS activity,
          delta * count(*) AS route_count, delta * sum(x) AS x_sum, delta * sum(y) AS y_sum
        FROM changed_listings, generate_series(2, 13) AS level,
          unnest(ARRAY[activity, 'all']) AS counted_activity
        GROUP BY 1, 2, 3, 4
      ), merged AS (
        DELETE FROM route_cell_counts WHERE id = ANY (ARRAY(
          SELECT unlocked.id FROM changes, LATERAL (
            SELECT id FROM route_cell_counts
            WHERE (level, cell_x, cell_y, activity)
              = (changes.level, changes.cell_x, changes.cell_y, changes.activity)
            FOR UPDATE SKIP LOCKED
          ) unlocked
        ))
        RETURNING level, cell_x, cell_y, activity, route_count, x_sum, y_sum
      )
      INSERT INTO route_cell_counts (level, cell_x, cell_y, activity, route_count, x_sum, y_sum)
      SELECT level, cell_x, cell_y, activity, sum(route_count), sum(x_sum), sum(y_sum)
      FROM (TABLE changes UNION ALL TABLE merged) counts
      GROUP BY level, cell_x, activity, cell_y
      HAVING (sum(route_count), sum(x_sum), sum(y_sum)) <> (0, 0, 0);
      RETURN NULL;
    END $$;

    CREATE TRIGGER count_inserted_listings AFTER INSERT ON route_listings
      REFERENCING NEW TABLE AS changed_listings EXECUTE FUNCTION update_route_cell_counts();
    CREATE TRIGGER count_deleted_listings AFTER DELETE ON route_listings
      REFERENCING OLD TABLE AS changed_listings EXECUTE FUNCTION update_route_cell_counts();

    CREATE TABLE route_word_counts (
      id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
      route_count integer NOT NULL,
      word text COLLATE "C" NOT NULL
    ) WITH (autovacuum_vacuum_scale_factor = 0.02);
    CREATE INDEX route_word_counts_word ON route_word_counts (word);

    CREATE FUNCTION update_route_word_counts() RETURNS trigger LANGUAGE plpgsql SET jit = off AS $$
    DECLARE
      delta integer := CASE TG_OP WHEN 'INSERT' THEN 1 ELSE -1 END;
    BEGIN
      WITH changes AS (
        SELECT word COLLATE "C", delta * count(*) AS route_count
        FROM changed_keywords, unnest(tsvector_to_array(words)) AS word
        GROUP BY 1
      ), merged AS (
        DELETE FROM route_word_counts WHERE id = ANY (ARRAY(
          SELECT unlocked.id FROM changes, LATERAL (
            SELECT id FROM route_word_counts WHERE word = changes.word FOR UPDATE SKIP LOCKED
          ) unlocked
        ))
        RETURNING word, route_count
      )
      INSERT INTO route_word_counts (word, route_count)
      SELECT word, sum(route_count)
      FROM (TABLE changes UNION ALL TABLE merged) counts
      GROUP BY word
      HAVING sum(route_count) <> 0;
      RETURN NULL;
    END $$;

    CREATE TRIGGER count_inserted_keywords AFTER INSERT ON route_keywords
      REFERENCING NEW TABLE AS changed_keywords EXECUTE FUNCTION update_route_word_counts();
    CREATE TRIGGER count_deleted_keywords AFTER DELETE ON route_keywords
      REFERENCING OLD TABLE AS changed_keywords EXECUTE FUNCTION update_route_word_counts();
    `,
    { transaction },
  );
}
