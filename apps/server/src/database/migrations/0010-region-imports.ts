import type { MigrationContext } from '../migrator';

export async function up({ queryInterface, transaction }: MigrationContext): Promise<void> {
  await queryInterface.sequelize.query('CREATE TABLE region_imports (id uuid PRIMARY KEY)', {
    transaction,
  });
}
