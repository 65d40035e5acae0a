import type { MigrationContext } from '../migrator';

export async function up({ queryInterface, transaction }: MigrationContext): Promise<void> {
  await queryInterface.sequelize.query(
    `
    CREATE TABLE route_archives (
      id uuid PRIMARY KEY,
      route_id uuid NOT NULL REFERENCES routes ON DELETE CASCADE,
      content_key text NOT NULL,
      route_version timestamptz NOT NULL,
      coverage_mode text NOT NULL,
      state text NOT NULL,
      progress_percent integer NOT NULL,
      bytes integer NOT NULL,
      tile_count integer NOT NULL,
      failure_code text,
      attempt_count integer NOT NULL,
      attempt_id uuid,
      heartbeat_at timestamptz NOT NULL,
      requested_at timestamptz NOT NULL,
      UNIQUE (route_id, content_key)
    );
    CREATE INDEX route_archives_state ON route_archives (state, requested_at);

    CREATE TABLE downloads (
      user_id uuid REFERENCES users ON DELETE CASCADE,
      route_id uuid REFERENCES routes ON DELETE CASCADE,
      archive_id uuid NOT NULL REFERENCES route_archives ON DELETE CASCADE,
      share_token text REFERENCES share_links ON DELETE CASCADE,
      created_at timestamptz NOT NULL,
      PRIMARY KEY (user_id, route_id)
    );
    CREATE INDEX downloads_route ON downloads (route_id);
    CREATE INDEX downloads_archive ON downloads (archive_id);
    CREATE INDEX downloads_share_token ON downloads (share_token) WHERE share_token IS NOT NULL;

    -- Triggers add the jobs, so that each commits with its cause, a cascading delete included.
    CREATE FUNCTION add_package_archive_job() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
      PERFORM graphile_worker.add_job(
        'package_archive', json_build_object('archiveId', NEW.id),
        run_at := now() + NEW.attempt_count * interval '1 second',
        -- The smallest archive runs first. The column is a smallint.
        priority := least(NEW.tile_count, 32767),
        job_key := NEW.id::text, job_key_mode := 'preserve_run_at'
      );
      RETURN NULL;
    END $$;
    CREATE TRIGGER archive_queued AFTER INSERT OR UPDATE OF state ON route_archives
      FOR EACH ROW WHEN (NEW.state = 'queued') EXECUTE FUNCTION add_package_archive_job();

    -- The argument names the column that holds the archive's id.
    CREATE FUNCTION add_delete_archive_job() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
      PERFORM graphile_worker.add_job(
        'delete_unused_archive', json_build_object('archiveId', to_jsonb(OLD) -> TG_ARGV[0]),
        priority := -1
      );
      RETURN NULL;
    END $$;
    CREATE TRIGGER archive_released AFTER DELETE OR UPDATE OF archive_id ON downloads
      FOR EACH ROW EXECUTE FUNCTION add_delete_archive_job('archive_id');
    CREATE TRIGGER archive_invalidated AFTER UPDATE OF state ON route_archives
      FOR EACH ROW WHEN (NEW.state IN ('failed', 'expired'))
      EXECUTE FUNCTION add_delete_archive_job('id');
    `,
    { transaction },
  );
}
