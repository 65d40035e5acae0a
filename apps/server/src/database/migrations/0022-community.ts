import type { MigrationContext } from '../migrator';

export async function up({ queryInterface, transaction }: MigrationContext): Promise<void> {
  await queryInterface.sequelize.query(
    `
    CREATE TABLE ratings (
      route_id uuid NOT NULL REFERENCES routes ON DELETE CASCADE,
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      stars smallint NOT NULL CHECK (stars BETWEEN 1 AND 5),
      PRIMARY KEY (route_id, user_id)
    );
    CREATE INDEX ratings_user ON ratings (user_id);

    -- A trigger, so that the score also follows the ratings that an account deletion cascades to.
    CREATE FUNCTION update_route_score() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
      UPDATE routes
      SET score_sum = score_sum + coalesce(NEW.stars, 0) - coalesce(OLD.stars, 0),
          score_count = score_count + num_nonnulls(NEW.stars) - num_nonnulls(OLD.stars)
      WHERE id = coalesce(NEW.route_id, OLD.route_id);
      RETURN NULL;
    END
    $$;
    CREATE TRIGGER update_route_score AFTER INSERT OR UPDATE OR DELETE ON ratings
    FOR EACH ROW EXECUTE FUNCTION update_route_score();

    CREATE TABLE bookmarks (
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      -- No foreign key: the bookmark of a deleted route remains as a tombstone.
      route_id uuid NOT NULL,
      share_token text REFERENCES share_links ON DELETE SET NULL,
      created_at timestamptz NOT NULL,
      PRIMARY KEY (route_id, user_id)
    );
    CREATE INDEX bookmarks_user ON bookmarks (user_id, created_at DESC, route_id DESC);
    CREATE INDEX bookmarks_share_token ON bookmarks (share_token) WHERE share_token IS NOT NULL;

    CREATE TABLE follows (
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      maker_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      created_at timestamptz NOT NULL,
      PRIMARY KEY (user_id, maker_id)
    );
    CREATE INDEX follows_maker ON follows (maker_id);

    CREATE TABLE blocks (
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      maker_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      created_at timestamptz NOT NULL,
      PRIMARY KEY (user_id, maker_id)
    );
    CREATE INDEX blocks_maker ON blocks (maker_id);

    CREATE TABLE reports (
      route_id uuid NOT NULL REFERENCES routes ON DELETE CASCADE,
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      reason text NOT NULL,
      comment text NOT NULL,
      share_token text REFERENCES share_links ON DELETE SET NULL,
      created_at timestamptz NOT NULL,
      PRIMARY KEY (route_id, user_id)
    );
    CREATE INDEX reports_user ON reports (user_id);
    CREATE INDEX reports_share_token ON reports (share_token) WHERE share_token IS NOT NULL;
    `,
    { transaction },
  );
}
