import type { MigrationContext } from '../migrator';

export async function up({ queryInterface, transaction }: MigrationContext): Promise<void> {
  await queryInterface.sequelize.query(
    `
    CREATE TABLE sessions (
      token_hash text PRIMARY KEY,
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      last_used_at timestamptz NOT NULL
    );
    CREATE INDEX sessions_user ON sessions (user_id);
    CREATE INDEX sessions_last_use ON sessions (last_used_at);

    CREATE TABLE sign_in_codes (
      email_hash text PRIMARY KEY,
      code_hash text NOT NULL,
      guess_count integer NOT NULL,
      is_used boolean NOT NULL,
      expires_at timestamptz NOT NULL
    );

    -- The columns are those of rate-limiter-flexible. Unlogged, so that counting a request does not
    -- wait for a disk flush; a crash of PostgreSQL resets the counters.
    CREATE UNLOGGED TABLE rate_limit_counters (
      key varchar(255) PRIMARY KEY,
      points integer NOT NULL DEFAULT 0,
      expire bigint
    );
    `,
    { transaction },
  );
}
