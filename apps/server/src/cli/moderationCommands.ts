import type { Command } from 'commander';

import type { Database } from '../database';
import { grantModerator } from '../features/accounts';
import { listReports } from '../features/community';
import { cleanText } from '../shared/plainText';
import { runWithContext } from './commandContext';

async function printReports(database: Database): Promise<void> {
  const reports = await listReports(database);
  if (reports.length === 0) console.log('No open reports.');
  for (const report of reports) {
    const details = [
      `route id: ${report.routeId}${report.isUnpublished ? ' (unpublished)' : ''}`,
      `title: ${report.routeTitle}`,
      `maker: ${report.makerName}`,
      report.comment && `comment: ${report.comment}`,
      `link: fernmile://${report.shareToken ? `s/${report.shareToken}` : `routes/${report.routeId}`}`,
    ];
    console.log(`${report.reportedAt.toISOString()}  ${report.reason}`);
    // Members wrote this text, so its control characters must not reach the terminal.
    for (const detail of details) if (detail) console.log(`  ${cleanText(detail)}`);
  }
}

export function registerModerationCommands(program: Command): void {
  program
    .command('grant-moderator')
    .description('let an account verify and unpublish routes')
    .argument('<email>', 'email address of the account')
    .action(async (email: string) => {
      await runWithContext(({ database }) => grantModerator(database, email));
      console.log(`${email} is a moderator.`);
    });
  program
    .command('list-reports')
    .description("list members' open reports of routes")
    .action(() => runWithContext(({ database }) => printReports(database)));
}
