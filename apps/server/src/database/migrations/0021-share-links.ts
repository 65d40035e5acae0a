import type { MigrationContext } from '../migrator';

export async function up({ queryInterface, transaction }: MigrationContext): Promise<void> {
  await queryInterface.sequelize.query(
    `
    CREATE TABLE share_links (
      token text PRIMARY KEY,
      route_id uuid NOT NULL UNIQUE REFERENCES routes ON DELETE CASCADE,
      created_at timestamptz NOT NULL
    );

    CREATE TABLE used_share_tokens (
      token_hash text PRIMARY KEY
    );
    `,
    { transaction },
  );
}
