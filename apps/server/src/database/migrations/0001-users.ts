import type { MigrationContext } from '../migrator';

export async function up({ queryInterface, transaction }: MigrationContext): Promise<void> {
  await queryInterface.sequelize.query(
    `
    CREATE TABLE users (
      id uuid PRIMARY KEY,
      email text UNIQUE,
      display_name text NOT NULL,
      name_tokens text[] NOT NULL,
      units text NOT NULL DEFAULT 'km',
      is_moderator boolean NOT NULL DEFAULT false,
      created_at timestamptz NOT NULL
    );

    INSERT INTO users (id, display_name, name_tokens, created_at)
    VALUES ('00000000-0000-4000-8000-000000000001', 'OpenStreetMap contributors',
            '{openstreetmap,contributors}', now());
    `,
    { transaction },
  );
}
