import { Command } from 'commander';

import { migrateDatabase } from '../database';
import { loadWorldGazetteer } from '../features/geocoder';
import { readCommandConfig, runWithContext } from './commandContext';
import { registerModerationCommands } from './moderationCommands';
import { registerRegionCommands } from './regionCommands';

async function runMigrateCommand(): Promise<void> {
  const config = readCommandConfig();
  await migrateDatabase(config.databaseUrl);
  console.log('The schema is up to date. Loading the world gazetteer, if it is missing.');
  await runWithContext(({ database }) => loadWorldGazetteer(database), config);
  console.log('The database is ready.');
}

export function createProgram(): Command {
  const program = new Command('npm run cli --').description('Fernmile operator commands');
  program.showHelpAfterError();
  program
    .command('migrate')
    .description('create the database if it is missing, migrate it and load the world gazetteer')
    .action(runMigrateCommand);
  registerRegionCommands(program);
  registerModerationCommands(program);
  return program;
}
